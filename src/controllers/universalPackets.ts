import type { MidiBytes } from './midiDriver';
import { channelMessageLength, SYSEX_END, SYSEX_START } from './midiMessages';

// Core MIDI carries MIDI 1.0 as Universal MIDI Packets, which are made of 32-bit words.

const BYTES_PER_WORD = 4;
const NIBBLE_BITS = 4;
const LOW_NIBBLE = 0x0f;

const CHANNEL_PACKET = 2;
const SYSEX_PACKET = 3;
const WORDS_BY_PACKET_TYPE = [1, 1, 1, 2, 2, 4, 1, 1, 2, 2, 2, 3, 3, 4, 4, 4];

const SYSEX_BYTES_PER_PACKET = 6;
const SYSEX_PART = { whole: 0, start: 1, middle: 2, end: 3 };

function packet(type: number, payload: number[]): number[] {
  const wordCount = WORDS_BY_PACKET_TYPE[type];
  const bytes = new Uint8Array(wordCount * BYTES_PER_WORD);
  bytes.set([type << NIBBLE_BITS, ...payload]);
  const view = new DataView(bytes.buffer);
  return Array.from({ length: wordCount }, (_, word) => view.getUint32(word * BYTES_PER_WORD));
}

function sysExPart(isFirst: boolean, isLast: boolean): number {
  if (isFirst) return isLast ? SYSEX_PART.whole : SYSEX_PART.start;
  return isLast ? SYSEX_PART.end : SYSEX_PART.middle;
}

export function messageToWords(message: MidiBytes): number[] {
  if (message[0] !== SYSEX_START) return packet(CHANNEL_PACKET, message);

  const body = message.slice(1, -1);
  const words: number[] = [];
  for (let start = 0; start < body.length; start += SYSEX_BYTES_PER_PACKET) {
    const piece = body.slice(start, start + SYSEX_BYTES_PER_PACKET);
    const part = sysExPart(start === 0, start + piece.length === body.length);
    words.push(...packet(SYSEX_PACKET, [(part << NIBBLE_BITS) | piece.length, ...piece]));
  }
  return words;
}

function sysExBytes([header, ...rest]: number[]): number[] {
  const part = header >> NIBBLE_BITS;
  const start = part === SYSEX_PART.whole || part === SYSEX_PART.start ? [SYSEX_START] : [];
  const end = part === SYSEX_PART.whole || part === SYSEX_PART.end ? [SYSEX_END] : [];
  return [...start, ...rest.slice(0, header & LOW_NIBBLE), ...end];
}

/** Channel messages and SysEx as a byte stream. Other packets are skipped. */
export function wordsToBytes(words: readonly number[]): number[] {
  const view = new DataView(new ArrayBuffer(words.length * BYTES_PER_WORD));
  words.forEach((word, index) => view.setUint32(index * BYTES_PER_WORD, word));
  const unread = [...new Uint8Array(view.buffer)];

  const bytes: number[] = [];
  while (unread.length > 0) {
    const type = unread[0] >> NIBBLE_BITS;
    const payload = unread.splice(0, WORDS_BY_PACKET_TYPE[type] * BYTES_PER_WORD).slice(1);
    if (type === CHANNEL_PACKET) bytes.push(...payload.slice(0, channelMessageLength(payload[0])));
    if (type === SYSEX_PACKET) bytes.push(...sysExBytes(payload));
  }
  return bytes;
}
