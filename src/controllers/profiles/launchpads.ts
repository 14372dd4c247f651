import type { Light } from '../lights';
import type { MidiBytes } from '../midiDriver';
import { sysEx } from '../midiMessages';

import { animatedColour, steadyColour } from './paletteLight';
import { controller, note, padButtons, sceneButtons, type Button, type Profile } from './profile';

const NOVATION = [0x00, 0x20, 0x29];
const LAUNCHPAD_FAMILY = 0x02;
const MODEL = { miniMk3: 0x0d, x: 0x0c, proMk3: 0x0e, mk2: 0x18 };

const PROGRAMMER_MODE = [0x0e, 0x01];
const LIVE_MODE = [0x0e, 0x00];
const MK2_SESSION_LAYOUT = [0x22, 0x00];
const MK2_ALL_LIGHTS_OFF = [0x0e, 0x00];

const FLASH_CHANNEL = 1;
const PULSE_CHANNEL = 2;

// Buttons are numbered like coordinates: tens count rows from the bottom, and units columns.
const ROWS = 8;
const ROW_STEP = 10;
const TOP_LEFT_PAD = 81;
const TOP_SCENE = 89;
const PRO_PLAY = 20;
const PRO_STOP_CLIP = 8;

const PADS = padButtons(ROWS, (row, col) => note(TOP_LEFT_PAD - ROW_STEP * row + col));
const SCENE_CONTROLLERS = sceneButtons(ROWS, (row) => controller(TOP_SCENE - ROW_STEP * row));
const SCENE_NOTES = sceneButtons(ROWS, (row) => note(TOP_SCENE - ROW_STEP * row));

function command(model: number, body: number[]): MidiBytes[] {
  return [sysEx(...NOVATION, LAUNCHPAD_FAMILY, model, ...body)];
}

function light({ address }: Button, { colour, look }: Light): MidiBytes[] {
  if (look === 'pulsing') return [animatedColour(address, colour, PULSE_CHANNEL)];
  if (look !== 'blinking') return [steadyColour(address, colour, look)];
  return [steadyColour(address, colour, 'dim'), animatedColour(address, colour, FLASH_CHANNEL)];
}

const ANY_LAUNCHPAD = { rows: ROWS, animatesItself: true, light };

export const LAUNCHPAD_MINI_MK3: Profile = {
  ...ANY_LAUNCHPAD,
  kind: 'launchpadMini3',
  label: 'Launchpad Mini MK3',
  namePattern: /launchpad mini.*mk3|lpminimk3/i,
  identity: [...NOVATION, 0x13, 0x01],
  portIndex: 1,
  buttons: [...PADS, ...SCENE_CONTROLLERS],
  enter: command(MODEL.miniMk3, PROGRAMMER_MODE),
  leave: command(MODEL.miniMk3, LIVE_MODE),
};

export const LAUNCHPAD_X: Profile = {
  ...LAUNCHPAD_MINI_MK3,
  kind: 'launchpadX',
  label: 'Launchpad X',
  namePattern: /launchpad x|\blpx\b/i,
  identity: [...NOVATION, 0x03, 0x01],
  enter: command(MODEL.x, PROGRAMMER_MODE),
  leave: command(MODEL.x, LIVE_MODE),
};

export const LAUNCHPAD_PRO_MK3: Profile = {
  ...ANY_LAUNCHPAD,
  kind: 'launchpadPro3',
  label: 'Launchpad Pro MK3',
  namePattern: /launchpad pro.*mk3|lppromk3/i,
  identity: [...NOVATION, 0x23, 0x01],
  portIndex: 0,
  buttons: [
    ...PADS,
    ...SCENE_CONTROLLERS,
    { control: { type: 'playOrStop' }, address: controller(PRO_PLAY) },
    { control: { type: 'stopAll' }, address: controller(PRO_STOP_CLIP) },
  ],
  enter: command(MODEL.proMk3, PROGRAMMER_MODE),
  leave: command(MODEL.proMk3, LIVE_MODE),
};

export const LAUNCHPAD_MK2: Profile = {
  ...ANY_LAUNCHPAD,
  kind: 'launchpadMk2',
  label: 'Launchpad MK2',
  namePattern: /launchpad mk2/i,
  identity: [...NOVATION, 0x69, 0x00],
  portIndex: 0,
  buttons: [...PADS, ...SCENE_NOTES],
  enter: command(MODEL.mk2, MK2_SESSION_LAYOUT),
  leave: command(MODEL.mk2, MK2_ALL_LIGHTS_OFF),
};
