import { GRID_COLUMNS, GRID_ROWS } from '@/src/project/limits';

import { CONTROL_CHANGE, NOTE_ON, type MidiMessage } from './midiMessages';
import type { Address, Control, Profile } from './profiles/profile';

export const FIRST_KEYBOARD_NOTE = 36;
export const LAST_KEYBOARD_NOTE = FIRST_KEYBOARD_NOTE + GRID_ROWS * GRID_COLUMNS - 1;

/** A channel filter counts from 1, as keyboards label their channels. */
export const ALL_CHANNELS = 0;
export const MIDI_CHANNELS = 16;

/** Pads that sense velocity send any value above 0. */
function pressedAddress(message: MidiMessage): Address | undefined {
  if (message.type === 'noteOn')
    return { status: NOTE_ON, channel: message.channel, number: message.note };
  if (message.type !== 'controlChange' || message.value === 0) return undefined;
  return { status: CONTROL_CHANGE, channel: message.channel, number: message.control };
}

export function pressedOnController(
  { buttons }: Profile,
  message: MidiMessage,
): Control | undefined {
  const pressed = pressedAddress(message);
  if (!pressed) return undefined;
  return buttons.find(
    ({ address: { status, channel, number } }) =>
      number === pressed.number && channel === pressed.channel && status === pressed.status,
  )?.control;
}

export function pressedOnKeyboard(
  channelFilter: number,
  message: MidiMessage,
): Control | undefined {
  if (message.type !== 'noteOn') return undefined;
  if (channelFilter !== ALL_CHANNELS && channelFilter !== message.channel + 1) return undefined;
  if (message.note < FIRST_KEYBOARD_NOTE || message.note > LAST_KEYBOARD_NOTE) return undefined;
  const index = message.note - FIRST_KEYBOARD_NOTE;
  return { type: 'pad', row: Math.floor(index / GRID_COLUMNS), col: index % GRID_COLUMNS };
}
