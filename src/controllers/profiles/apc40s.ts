import { GRID_COLUMNS } from '@/src/project/limits';

import type { Light } from '../lights';
import type { MidiBytes } from '../midiDriver';
import { sysEx } from '../midiMessages';

import { steadyColour, type SteadyLook } from './paletteLight';
import { note, padButtons, sceneButtons, setValue, type Button, type Profile } from './profile';

const AKAI = 0x47;
const ANY_UNIT = 0x7f;
const MODEL = { original: 0x73, mkII: 0x29 };
const SET_MODE = [0x60, 0x00, 0x04];
const MODE = { powerOn: 0x40, hostLights: 0x41 };
const HOST_VERSION = [1, 0, 0];

const ROWS = 5;
const ORIGINAL_TOP_ROW = 53;
const MKII_TOP_LEFT_PAD = 32;
const NOTES = { clipStop: 52, stopAll: 81, topScene: 82, play: 91, stop: 92, up: 94, down: 95 };

/** The original's pads have these three colours and no dim level. */
const ORIGINAL_COLOURS = { off: 0, green: 1, red: 3, yellow: 5 };
const SINGLE_COLOUR = { off: 0, on: 1 };

const SHARED_BUTTONS: Button[] = [
  ...sceneButtons(ROWS, (row) => note(NOTES.topScene + row)),
  ...Array.from({ length: GRID_COLUMNS }, (_, col): Button => ({
    control: { type: 'stopColumn', col },
    address: note(NOTES.clipStop, col),
  })),
  { control: { type: 'stopAll' }, address: note(NOTES.stopAll) },
  { control: { type: 'moveRows', by: -1 }, address: note(NOTES.up) },
  { control: { type: 'moveRows', by: 1 }, address: note(NOTES.down) },
];

function setMode(model: number, mode: number): MidiBytes[] {
  return [sysEx(AKAI, ANY_UNIT, model, ...SET_MODE, mode, ...HOST_VERSION)];
}

/** Nobody has confirmed that an APC40 animates without a MIDI clock, so the app swaps the colours. */
const FRAMES: Record<Light['look'], SteadyLook[]> = {
  off: ['off'],
  dim: ['dim'],
  bright: ['bright'],
  pulsing: ['dim', 'dim', 'off', 'off'],
  blinking: ['bright', 'dim'],
};

function lookAt({ look }: Light, tick: number): SteadyLook {
  return FRAMES[look][tick % FRAMES[look].length];
}

function lightSingleColour({ address }: Button, look: SteadyLook): MidiBytes[] {
  return [setValue(address, look === 'bright' ? SINGLE_COLOUR.on : SINGLE_COLOUR.off)];
}

function lightOriginal(button: Button, light: Light, tick: number): MidiBytes[] {
  const look = lookAt(light, tick);
  if (button.control.type !== 'pad') return lightSingleColour(button, look);
  const { off, yellow, green, red } = ORIGINAL_COLOURS;
  const values = { off, dim: yellow, bright: light.colour === 'red' ? red : green };
  return [setValue(button.address, values[look])];
}

function lightMkII(button: Button, light: Light, tick: number): MidiBytes[] {
  const look = lookAt(light, tick);
  const hasPalette = button.control.type === 'pad' || button.control.type === 'scene';
  return hasPalette
    ? [steadyColour(button.address, light.colour, look)]
    : lightSingleColour(button, look);
}

const ANY_APC40 = { kind: 'apc40', portIndex: 0, rows: ROWS, animatesItself: false } as const;

export const APC40: Profile = {
  ...ANY_APC40,
  label: 'APC40',
  namePattern: /apc ?40(?! ?mk)/i,
  identity: [AKAI, MODEL.original],
  buttons: [
    ...padButtons(ROWS, (row, col) => note(ORIGINAL_TOP_ROW + row, col)),
    ...SHARED_BUTTONS,
    { control: { type: 'play' }, address: note(NOTES.play) },
    { control: { type: 'stop' }, address: note(NOTES.stop) },
  ],
  enter: setMode(MODEL.original, MODE.hostLights),
  leave: setMode(MODEL.original, MODE.powerOn),
  light: lightOriginal,
};

export const APC40_MKII: Profile = {
  ...ANY_APC40,
  label: 'APC40 mkII',
  namePattern: /apc ?40 ?mk ?(ii|2)/i,
  identity: [AKAI, MODEL.mkII],
  buttons: [
    ...padButtons(ROWS, (row, col) => note(MKII_TOP_LEFT_PAD - GRID_COLUMNS * row + col)),
    ...SHARED_BUTTONS,
    { control: { type: 'playOrStop' }, address: note(NOTES.play) },
  ],
  enter: setMode(MODEL.mkII, MODE.hostLights),
  leave: setMode(MODEL.mkII, MODE.powerOn),
  light: lightMkII,
};
