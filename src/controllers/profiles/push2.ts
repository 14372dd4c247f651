import { GRID_COLUMNS } from '@/src/project/limits';

import { PALETTE, type Light } from '../lights';
import type { MidiBytes } from '../midiDriver';
import { sysEx } from '../midiMessages';

import { animatedColour, steadyColour } from './paletteLight';
import { controller, note, padButtons, sceneButtons, type Button, type Profile } from './profile';

const ABLETON = [0x00, 0x21, 0x1d];
const PUSH_2_UNIT = [0x01, 0x01];

// Send only documented commands: reserved ones can erase the unit's factory calibration.
const LIVE_MODE = [0x0a, 0x00];
const SET_PALETTE_ENTRY = 0x03;
const APPLY_PALETTE = 0x05;

const WHITE_BUTTON_LEVEL = 126;
const DATA_BYTE_RANGE = 128;
const PULSE_HALF_NOTES_CHANNEL = 10;
const BLINK_QUARTER_NOTES_CHANNEL = 14;

const ROWS = 8;
const TOP_LEFT_PAD = 92;
const TOP_SCENE = 43;
const PLAY = 85;
const STOP_CLIP = 29;

function command(...body: number[]): MidiBytes {
  return sysEx(...ABLETON, ...PUSH_2_UNIT, ...body);
}

function setPaletteEntry(index: number, rgb: number[]): MidiBytes {
  const lowThenHigh = (level: number): number[] => [
    level % DATA_BYTE_RANGE,
    Math.floor(level / DATA_BYTE_RANGE),
  ];
  return command(SET_PALETTE_ENTRY, index, ...[...rgb, WHITE_BUTTON_LEVEL].flatMap(lowThenHigh));
}

/** Push's own palette is undocumented, so it is given the Launchpad's colours at the same indices. */
const WRITE_PALETTE = Object.values(PALETTE).flatMap(({ bright, brightRgb, dim, dimRgb }) => [
  setPaletteEntry(bright, brightRgb),
  setPaletteEntry(dim, dimRgb),
]);

function light({ address }: Button, { colour, look }: Light): MidiBytes[] {
  switch (look) {
    case 'pulsing':
      return [
        steadyColour(address, colour, 'off'),
        animatedColour(address, colour, PULSE_HALF_NOTES_CHANNEL),
      ];
    case 'blinking':
      return [
        steadyColour(address, colour, 'dim'),
        animatedColour(address, colour, BLINK_QUARTER_NOTES_CHANNEL),
      ];
    default:
      return [steadyColour(address, colour, look)];
  }
}

export const PUSH_2: Profile = {
  kind: 'push2',
  label: 'Push 2',
  namePattern: /push ?2/i,
  identity: [...ABLETON, 0x67, 0x32],
  portIndex: 0,
  rows: ROWS,
  buttons: [
    ...padButtons(ROWS, (row, col) => note(TOP_LEFT_PAD - GRID_COLUMNS * row + col)),
    ...sceneButtons(ROWS, (row) => controller(TOP_SCENE - row)),
    { control: { type: 'playOrStop' }, address: controller(PLAY) },
    { control: { type: 'stopAll' }, address: controller(STOP_CLIP) },
  ],
  enter: [command(...LIVE_MODE), ...WRITE_PALETTE, command(APPLY_PALETTE)],
  leave: [],
  animatesItself: true,
  light,
};
