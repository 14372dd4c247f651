import { SAMPLE_RATE_HZ } from '@/src/music/time';
import { ExplainedError } from '@/src/notices/explain';
import type { Work } from '@/src/work/work';

import { BLOCK_FRAMES, inFrameBlocks } from './frameBlocks';
import { bytesPerFrame, CHANNELS, readPcm16, writePcm16, type BitDepth } from './pcm';
import { createSilence, type StereoAudio } from './stereoAudio';

/** Every WAV that Padbloom writes is stereo integer PCM. */
export interface WavFormat {
  sampleRateHz: number;
  bitDepth: BitDepth;
}

export const WAV_HEADER_BYTES = 44;

const CLIP_FORMAT: WavFormat = { sampleRateHz: SAMPLE_RATE_HZ, bitDepth: 16 };
/** A chunk's name and size, which its size does not count. */
const CHUNK_HEADING_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const INTEGER_PCM = 1;

function ascii(text: string): number[] {
  return Array.from(text, (letter) => letter.charCodeAt(0));
}

function uint16(value: number): number[] {
  return [value & 0xff, (value >>> 8) & 0xff];
}

function uint32(value: number): number[] {
  return [...uint16(value), ...uint16(value >>> 16)];
}

/** The size of a whole file, header included. */
export function wavBytes(frames: number, bitDepth: BitDepth): number {
  return WAV_HEADER_BYTES + frames * bytesPerFrame(bitDepth);
}

export function wavHeader(frames: number, { sampleRateHz, bitDepth }: WavFormat): Uint8Array {
  const frameBytes = bytesPerFrame(bitDepth);
  return Uint8Array.from([
    ...ascii('RIFF'),
    ...uint32(wavBytes(frames, bitDepth) - CHUNK_HEADING_BYTES),
    ...ascii('WAVE'),
    ...ascii('fmt '),
    ...uint32(FORMAT_CHUNK_BYTES),
    ...uint16(INTEGER_PCM),
    ...uint16(CHANNELS),
    ...uint32(sampleRateHz),
    ...uint32(sampleRateHz * frameBytes),
    ...uint16(frameBytes),
    ...uint16(bitDepth),
    ...ascii('data'),
    ...uint32(frames * frameBytes),
  ]);
}

export function clipWavBytes(frames: number): number {
  return wavBytes(frames, CLIP_FORMAT.bitDepth);
}

/** A take as it is stored: 16 bits at 48 kHz. It has no dither, so that its silences stay silent. */
export function* encodeClipWav(audio: StereoAudio): Work<Uint8Array<ArrayBuffer>> {
  const frames = audio.left.length;
  const bytes = new Uint8Array(clipWavBytes(frames));
  bytes.set(wavHeader(frames, CLIP_FORMAT));
  const words = new Int32Array(bytes.buffer, WAV_HEADER_BYTES);
  yield* inFrameBlocks(frames, BLOCK_FRAMES, (start, end) => writePcm16(audio, words, start, end));
  return bytes;
}

function isWholeClipWav(bytes: Uint8Array, frames: number): boolean {
  if (!Number.isInteger(frames) || frames < 1) return false;
  return wavHeader(frames, CLIP_FORMAT).every((byte, index) => byte === bytes[index]);
}

/** The length of what `encodeClipWav` wrote. Refuses a file that is cut short or in another format. */
export function clipWavFrames(bytes: Uint8Array): number {
  const frames = (bytes.length - WAV_HEADER_BYTES) / bytesPerFrame(CLIP_FORMAT.bitDepth);
  if (!isWholeClipWav(bytes, frames)) throw new ExplainedError('The clip’s audio file is damaged.');
  return frames;
}

export function* decodeClipWav(bytes: Uint8Array): Work<StereoAudio> {
  const frames = clipWavFrames(bytes);
  // A typed array can only start at a multiple of its element's size.
  const aligned =
    bytes.byteOffset % Int32Array.BYTES_PER_ELEMENT === 0 ? bytes : new Uint8Array(bytes);
  const firstSampleByte = aligned.byteOffset + WAV_HEADER_BYTES;
  const words = new Int32Array(aligned.buffer, firstSampleByte, frames);
  const audio = createSilence(frames);
  yield* inFrameBlocks(frames, BLOCK_FRAMES, (start, end) => readPcm16(words, audio, start, end));
  return audio;
}
