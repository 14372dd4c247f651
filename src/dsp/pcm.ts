/** Samples to and from WAV's interleaved integers. Like WAV, every phone is little-endian. */
import { createRandom } from '@/src/music/random';
import type { Work } from '@/src/work/work';

import { inFrameBlocks } from './frameBlocks';
import type { StereoAudio } from './stereoAudio';

export type BitDepth = 16 | 24;

/** Turns the next stretch of a file's audio into its bytes. Samples past full scale are clipped. */
export type PcmEncoder = (audio: StereoAudio) => Work<Uint8Array>;

export const CHANNELS = 2;
export const PCM_BLOCK_FRAMES = 8192;

const BITS_PER_BYTE = 8;
const FULL_SCALE_16 = 2 ** 15 - 1;
const STEP_16 = 1 / FULL_SCALE_16;
const HALF_WORD_BITS = 16;
const LOW_HALF = 0xffff;
const FULL_SCALE_24 = 2 ** 23 - 1;
/**
 * Storing an integer drops the fraction and the bits that do not fit. Adding this first makes that
 * round to the nearest, at a fraction of what a call to Math.round costs without a JIT.
 */
const ROUNDING_OFFSET = 2 ** 24 + 0.5;
/** Dither is read from a table, since drawing it costs more than all the rest. Odd, so channels swap. */
const DITHER_SAMPLES = 131_071;

export function bytesPerFrame(bitDepth: BitDepth): number {
  return (CHANNELS * bitDepth) / BITS_PER_BYTE;
}

/** A frame is one 32-bit word, left in its low half: without a JIT, each array access is costly. */
export function writePcm16(
  { left, right }: StereoAudio,
  words: Int32Array,
  startFrame: number,
  endFrame: number,
): void {
  for (let frame = startFrame; frame < endFrame; frame += 1) {
    const first = left[frame];
    const second = right[frame];
    const low = (first > 1 ? 1 : first < -1 ? -1 : first) * FULL_SCALE_16 + ROUNDING_OFFSET;
    const high = (second > 1 ? 1 : second < -1 ? -1 : second) * FULL_SCALE_16 + ROUNDING_OFFSET;
    words[frame] = (low & LOW_HALF) | (high << HALF_WORD_BITS);
  }
}

export function readPcm16(
  words: Int32Array,
  { left, right }: StereoAudio,
  startFrame: number,
  endFrame: number,
): void {
  for (let frame = startFrame; frame < endFrame; frame += 1) {
    const word = words[frame];
    // Shifting the low half up and back again gives it its sign.
    left[frame] = ((word << HALF_WORD_BITS) >> HALF_WORD_BITS) * STEP_16;
    right[frame] = (word >> HALF_WORD_BITS) * STEP_16;
  }
}

function writeChannel24(channel: Float32Array, bytes: Uint8Array, firstByte: number): void {
  const frames = channel.length;
  const frameBytes = bytesPerFrame(24);
  for (let frame = 0, byte = firstByte; frame < frames; frame += 1, byte += frameBytes) {
    const sample = channel[frame];
    const level =
      ((sample > 1 ? 1 : sample < -1 ? -1 : sample) * FULL_SCALE_24 + ROUNDING_OFFSET) | 0;
    bytes[byte] = level;
    bytes[byte + 1] = level >> 8;
    bytes[byte + 2] = level >> 16;
  }
}

function* encodePcm24({ left, right }: StereoAudio): Work<Uint8Array> {
  const frameBytes = bytesPerFrame(24);
  const bytes = new Uint8Array(left.length * frameBytes);
  yield* inFrameBlocks(left.length, PCM_BLOCK_FRAMES, (start, end) => {
    writeChannel24(left.subarray(start, end), bytes, start * frameBytes);
    writeChannel24(right.subarray(start, end), bytes, start * frameBytes + frameBytes / CHANNELS);
  });
  return bytes;
}

/**
 * Triangular noise of one 16-bit step each way, which turns rounding error into a steady hiss. It
 * includes the rounding offset, and starts again after its end so that no block has to wrap round.
 */
function* drawDither(seed: number): Work<Float64Array> {
  const { next } = createRandom(seed, 'dither');
  const blockSamples = PCM_BLOCK_FRAMES * CHANNELS;
  const dither = new Float64Array(DITHER_SAMPLES + blockSamples);
  yield* inFrameBlocks(DITHER_SAMPLES, PCM_BLOCK_FRAMES / CHANNELS, (start, end) => {
    for (let index = start; index < end; index += 1) {
      dither[index] = next() - next() + ROUNDING_OFFSET;
    }
  });
  return dither.copyWithin(DITHER_SAMPLES, 0, blockSamples);
}

function writeDithered16(
  channel: Float32Array,
  dither: Float64Array,
  samples: Int16Array,
  firstIndex: number,
): void {
  const frames = channel.length;
  // A step short of full scale, so that the dither cannot carry a sample past it.
  const top = 1 - 1 / FULL_SCALE_16;
  const bottom = -top;
  for (let frame = 0, index = firstIndex; frame < frames; frame += 1, index += CHANNELS) {
    const sample = channel[frame];
    samples[index] =
      (sample > top ? top : sample < bottom ? bottom : sample) * FULL_SCALE_16 + dither[index];
  }
}

function createDitheredEncoder(seed: number): PcmEncoder {
  let drawnDither: Float64Array | undefined;
  let position = 0;

  return function* encode({ left, right }) {
    const dither = (drawnDither ??= yield* drawDither(seed));
    const samples = new Int16Array(left.length * CHANNELS);
    yield* inFrameBlocks(left.length, PCM_BLOCK_FRAMES, (start, end) => {
      const block = samples.subarray(start * CHANNELS, end * CHANNELS);
      writeDithered16(left.subarray(start, end), dither.subarray(position), block, 0);
      writeDithered16(right.subarray(start, end), dither.subarray(position), block, 1);
      position = (position + block.length) % DITHER_SAMPLES;
    });
    return new Uint8Array(samples.buffer);
  };
}

/**
 * An encoder for one exported file. 16 bits are dithered; 24 need none. Files that will be played
 * together need different seeds: eight copies of one hiss are 9 dB louder than eight different ones.
 */
export function createPcmEncoder(bitDepth: BitDepth, ditherSeed = 0): PcmEncoder {
  return bitDepth === 16 ? createDitheredEncoder(ditherSeed) : encodePcm24;
}
