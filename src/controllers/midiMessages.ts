import type { MidiBytes } from './midiDriver';

const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const CHANNEL_PRESSURE = 0xd0;
export const SYSEX_START = 0xf0;
export const SYSEX_END = 0xf7;

const KIND_BITS = 0xf0;
const CHANNEL_BITS = 0x0f;

/** The messages that the app acts on. Channels count from 0. */
export type MidiMessage =
  | { type: 'noteOn' | 'noteOff'; channel: number; note: number }
  | { type: 'controlChange'; channel: number; control: number; value: number }
  | { type: 'sysEx'; bytes: MidiBytes };

export function channelMessageLength(status: number): number {
  const kind = status & KIND_BITS;
  return kind === PROGRAM_CHANGE || kind === CHANNEL_PRESSURE ? 2 : 3;
}

/** Null for pressure, pitch bend and program changes. A note-on at velocity 0 is a note-off. */
export function decodeChannelMessage([status, first, second]: MidiBytes): MidiMessage | null {
  const channel = status & CHANNEL_BITS;
  switch (status & KIND_BITS) {
    case NOTE_ON:
      return { type: second > 0 ? 'noteOn' : 'noteOff', channel, note: first };
    case NOTE_OFF:
      return { type: 'noteOff', channel, note: first };
    case CONTROL_CHANGE:
      return { type: 'controlChange', channel, control: first, value: second };
    default:
      return null;
  }
}

export function sysEx(...body: number[]): MidiBytes {
  return [SYSEX_START, ...body, SYSEX_END];
}
