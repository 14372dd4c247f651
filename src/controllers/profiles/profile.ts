import { GRID_COLUMNS } from '@/src/project/limits';

import type { Light } from '../lights';
import type { MidiBytes } from '../midiDriver';
import { CONTROL_CHANGE, NOTE_ON } from '../midiMessages';

export const CONTROLLER_KINDS = [
  'launchpadMini3',
  'launchpadX',
  'launchpadPro3',
  'launchpadMk2',
  'apc40',
  'push2',
  'generic',
] as const;

/** What a button does. Row 0 is the top row of the hardware. */
export type Control =
  | { type: 'pad'; row: number; col: number }
  | { type: 'scene'; row: number }
  | { type: 'stopColumn'; col: number }
  | { type: 'moveRows'; by: 1 | -1 }
  | { type: 'stopAll' | 'play' | 'stop' | 'playOrStop' };

/** A button sends its presses, and takes its light, at one note or controller number. */
export interface Address {
  status: typeof NOTE_ON | typeof CONTROL_CHANGE;
  channel: number;
  number: number;
}

export interface Button {
  control: Control;
  address: Address;
}

/** Everything that is particular to one model of grid controller. */
export interface Profile {
  kind: (typeof CONTROLLER_KINDS)[number];
  label: string;
  namePattern: RegExp;
  /** The maker and model bytes of its reply to a device inquiry. */
  identity: number[];
  portIndex: number;
  rows: number;
  buttons: Button[];
  enter: MidiBytes[];
  leave: MidiBytes[];
  /** False where the app has to animate the lights itself, from `tick`. */
  animatesItself: boolean;
  light(button: Button, light: Light, tick: number): MidiBytes[];
}

export function note(number: number, channel = 0): Address {
  return { status: NOTE_ON, channel, number };
}

export function controller(number: number): Address {
  return { status: CONTROL_CHANGE, channel: 0, number };
}

export function setValue(address: Address, value: number, channel = address.channel): MidiBytes {
  return [address.status | channel, address.number, value];
}

export function padButtons(
  rows: number,
  addressOf: (row: number, col: number) => Address,
): Button[] {
  return Array.from({ length: rows * GRID_COLUMNS }, (_, index) => {
    const [row, col] = [Math.floor(index / GRID_COLUMNS), index % GRID_COLUMNS];
    return { control: { type: 'pad', row, col }, address: addressOf(row, col) };
  });
}

export function sceneButtons(rows: number, addressOf: (row: number) => Address): Button[] {
  return Array.from({ length: rows }, (_, row) => ({
    control: { type: 'scene', row },
    address: addressOf(row),
  }));
}
