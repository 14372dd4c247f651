import { BLOCK_FRAMES, inFrameBlocks } from '@/src/dsp/frameBlocks';
import { bytesPerFrame, CHANNELS, type BitDepth } from '@/src/dsp/pcm';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { viewOf } from '@/src/dsp/viewOf';
import { clamp } from '@/src/music/numbers';
import { createRandom } from '@/src/music/random';
import type { Work } from '@/src/work/work';

/** Turns the next stretch of a file's audio into its bytes, and leaves the audio as it is. */
type PcmEncoder = (audio: StereoAudio) => Work<Uint8Array>;

/** What becomes of loud samples. Whatever it leaves past full scale is clipped. */
export interface Limiter {
  /** Samples up to this size need not be shown to `limit`. */
  threshold: number;
  limit(sample: number): number;
}

interface PcmOptions {
  bitDepth: BitDepth;
  limiter: Limiter;
  /** Stems need different ones: eight copies of one hiss are 9 dB louder than eight hisses. */
  ditherSeed: number;
}

const FULL_SCALE: Record<BitDepth, number> = { 16: 2 ** 15 - 1, 24: 2 ** 23 - 1 };
/** 16 bits stop a step short, so that the dither cannot carry a sample past full scale. */
const CEILING: Record<BitDepth, number> = { 16: 1 - 1 / FULL_SCALE[16], 24: 1 };
/**
 * Storing an integer drops the fraction and the bits that do not fit. Adding this first makes that
 * round to the nearest, at a fraction of what a call to Math.round costs without a JIT.
 */
const ROUNDING_OFFSET = 2 ** 24 + 0.5;
/** Dither is read from a table, since drawing it costs more than all the rest. Odd, so channels swap. */
const DITHER_SAMPLES = 131_071;

/** A frame is three 16-bit words, not six bytes: without a JIT, each array access is costly. */
function write24({ left, right }: StereoAudio, limiter: Limiter, words: Int16Array): void {
  const { threshold: highest, limit } = limiter;
  const lowest = -highest;
  const fullScale = FULL_SCALE[24];
  const rounding = ROUNDING_OFFSET;
  const frames = left.length;
  for (let frame = 0, word = 0; frame < frames; frame++) {
    let first = left[frame];
    let second = right[frame];
    if (first > highest || first < lowest) first = limit(first);
    if (second > highest || second < lowest) second = limit(second);
    const firstLevel = (rounding + fullScale * first) | 0;
    const secondLevel = (rounding + fullScale * second) | 0;
    words[word++] = firstLevel;
    words[word++] = ((firstLevel >> 16) & 0xff) | ((secondLevel & 0xff) << 8);
    words[word++] = secondLevel >> 8;
  }
}

function write16(
  { left, right }: StereoAudio,
  limiter: Limiter,
  dither: Float64Array,
  words: Int16Array,
): void {
  const { threshold: highest, limit } = limiter;
  const lowest = -highest;
  const fullScale = FULL_SCALE[16];
  const frames = left.length;
  for (let frame = 0, word = 0; frame < frames; frame++, word += 2) {
    let first = left[frame];
    let second = right[frame];
    if (first > highest || first < lowest) first = limit(first);
    if (second > highest || second < lowest) second = limit(second);
    words[word] = fullScale * first + dither[word];
    words[word + 1] = fullScale * second + dither[word + 1];
  }
}

/**
 * Triangular noise of one 16-bit step each way, which turns rounding error into a steady hiss. It
 * includes the rounding offset, and starts again after its end so that no block has to wrap round.
 */
function* drawDither(seed: number): Work<Float64Array> {
  const { next } = createRandom(seed, 'dither');
  const blockSamples = BLOCK_FRAMES * CHANNELS;
  const dither = new Float64Array(DITHER_SAMPLES + blockSamples);
  yield* inFrameBlocks(DITHER_SAMPLES, BLOCK_FRAMES, (start, end) => {
    for (let index = start; index < end; index += 1) {
      dither[index] = next() - next() + ROUNDING_OFFSET;
    }
  });
  return dither.copyWithin(DITHER_SAMPLES, 0, blockSamples);
}

/** An encoder for one exported file. 16 bits are dithered; 24 need none. */
export function createPcmEncoder({ bitDepth, limiter, ditherSeed }: PcmOptions): PcmEncoder {
  const ceiling = CEILING[bitDepth];
  const clipper: Limiter = {
    threshold: Math.min(limiter.threshold, ceiling),
    limit: (sample) => clamp(limiter.limit(sample), -ceiling, ceiling),
  };
  const frameBytes = bytesPerFrame(bitDepth);
  let dither: Float64Array | undefined;
  let encodedFrames = 0;

  return function* encode({ left, right }) {
    if (bitDepth === 16) dither ??= yield* drawDither(ditherSeed);
    const bytes = new Uint8Array(left.length * frameBytes);
    yield* inFrameBlocks(left.length, BLOCK_FRAMES, (start, end) => {
      const block = { left: viewOf(left, start, end), right: viewOf(right, start, end) };
      const words = new Int16Array(bytes.buffer, start * frameBytes);
      if (dither) {
        const from = (encodedFrames * CHANNELS) % DITHER_SAMPLES;
        const ditherAhead = new Float64Array(dither.buffer, from * dither.BYTES_PER_ELEMENT);
        write16(block, clipper, ditherAhead, words);
      } else {
        write24(block, clipper, words);
      }
      encodedFrames += end - start;
    });
    return bytes;
  };
}
