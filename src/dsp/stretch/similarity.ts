/** How alike two passages of the same audio are, judged from a scattering of their samples. */
import type { StereoAudio } from '../stereoAudio';

export interface Passage {
  startFrame: number;
  frames: number;
}

/** Multiples of this spread evenly over a passage, and fall in step with no pitch. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
/** More than a search ever needs. */
const SCATTERED_COUNT = 2048;
const SCATTERED_SHARES = Array.from(
  { length: SCATTERED_COUNT },
  (_, index) => (index * GOLDEN_RATIO) % 1,
);
const CORRELATION_SAMPLES = 64;

export function scatter(index: number, frames: number): number {
  return (frames * SCATTERED_SHARES[index % SCATTERED_COUNT]) | 0;
}

/** From 1 for the same waveform, through 0 for unrelated ones or silence, to −1 for opposites. */
export function correlation(
  { left, right }: StereoAudio,
  { startFrame, frames }: Passage,
  otherStartFrame: number,
): number {
  let product = 0;
  let energy = 0;
  let otherEnergy = 0;
  for (let index = 0; index < CORRELATION_SAMPLES; index++) {
    const channel = index & 1 ? right : left;
    const offset = (frames * SCATTERED_SHARES[index]) | 0;
    const sample = channel[startFrame + offset];
    const other = channel[otherStartFrame + offset];
    product += sample * other;
    energy += sample * sample;
    otherEnergy += other * other;
  }
  return product === 0 ? 0 : product / Math.sqrt(energy * otherEnergy);
}
