import {
  channelMessageLength,
  decodeChannelMessage,
  SYSEX_END,
  SYSEX_START,
  type MidiMessage,
} from './midiMessages';

const FIRST_STATUS = 0x80;
const FIRST_REAL_TIME = 0xf8;

/** The longest reply that the app reads is 35 bytes. Anything past this is dropped. */
export const MAX_SYSEX_BYTES = 256;

export type StreamParser = (chunk: readonly number[]) => MidiMessage[];

/** Turns one port's bytes into messages, however they are cut into chunks. */
export function createStreamParser(): StreamParser {
  /** The message so far. Empty while there is no status, when data bytes are dropped. */
  let pending: number[] = [];

  function readStatus(status: number): MidiMessage | null {
    const finished = pending;
    pending = status <= SYSEX_START ? [status] : [];
    const endsSysEx = status === SYSEX_END && finished[0] === SYSEX_START;
    return endsSysEx ? { type: 'sysEx', bytes: [...finished, status] } : null;
  }

  function readData(byte: number): MidiMessage | null {
    if (pending.length === 0) return null;
    const [status] = pending;
    pending.push(byte);
    if (pending.length >= MAX_SYSEX_BYTES) pending = [];
    if (status === SYSEX_START || pending.length < channelMessageLength(status)) return null;

    const message = decodeChannelMessage(pending);
    // Running status: more data may follow without the status being sent again.
    pending = [status];
    return message;
  }

  // Real-time bytes may fall between any two others, and mean nothing to the app.
  return (chunk) =>
    chunk
      .filter((byte) => byte < FIRST_REAL_TIME)
      .flatMap((byte) => (byte >= FIRST_STATUS ? readStatus(byte) : readData(byte)) ?? []);
}
