/** Samples to and from WAV's interleaved integers. Like WAV, every phone is little-endian. */
import { clamp } from '@/src/music/numbers';

import type { StereoAudio } from './stereoAudio';

export type BitDepth = 16 | 24;

export const CHANNELS = 2;

const BITS_PER_BYTE = 8;
const FULL_SCALE_16 = 2 ** 15 - 1;
const STEP_16 = 1 / FULL_SCALE_16;
const HALF_WORD_BITS = 16;
/**
 * Silence as an unsigned 16-bit level, and a half so that dropping the fraction rounds. Unsigned, a
 * level that does not fit shows in its upper bits, and flipping its top bit makes it signed.
 */
const UNSIGNED_CENTRE = 2 ** 15 + 0.5;
const SIGN_BITS = 0x8000 | (0x8000 << HALF_WORD_BITS);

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
  const fullScale = FULL_SCALE_16;
  const centre = UNSIGNED_CENTRE;
  const halfWord = HALF_WORD_BITS;
  const signBits = SIGN_BITS;
  for (let frame = startFrame; frame < endFrame; frame++) {
    let low = centre + fullScale * left[frame];
    let high = centre + fullScale * right[frame];
    if ((low | high) >> halfWord) {
      low = clamp(low, centre - fullScale, centre + fullScale);
      high = clamp(high, centre - fullScale, centre + fullScale);
    }
    words[frame] = signBits ^ (low | (high << halfWord));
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
