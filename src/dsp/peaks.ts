import type { Work } from '@/src/work/work';

import type { StereoAudio } from './stereoAudio';

export const PEAK_COUNT = 192;

/** Enough to find a peak to within a pixel, and a small share of a long clip's samples. */
const PROBES_PER_PEAK = 160;
const PEAKS_PER_BLOCK = 64;
/** Two decimal places keep the stored file small. */
const HEIGHT_STEPS = 100;

function peakBetween({ left, right }: StereoAudio, startFrame: number, endFrame: number): number {
  const stride = Math.ceil((endFrame - startFrame) / PROBES_PER_PEAK);
  let highestPower = 0;
  for (let frame = startFrame; frame < endFrame; frame += stride) {
    const first = left[frame];
    const second = right[frame];
    const power = first * first + second * second;
    if (power > highestPower) highestPower = power;
  }
  return Math.sqrt(highestPower);
}

/** A clip's outline for drawing: evenly spaced heights, of which the tallest is 1. */
export function* measurePeaks(audio: StereoAudio): Work<number[]> {
  const edgeFrame = (index: number): number => Math.floor((index * audio.left.length) / PEAK_COUNT);
  const peaks: number[] = [];
  for (let index = 0; index < PEAK_COUNT; index += 1) {
    peaks.push(peakBetween(audio, edgeFrame(index), edgeFrame(index + 1)));
    if (peaks.length % PEAKS_PER_BLOCK === 0) yield;
  }
  const tallest = Math.max(...peaks);
  if (tallest === 0) return peaks;
  return peaks.map((peak) => Math.round((peak / tallest) * HEIGHT_STEPS) / HEIGHT_STEPS);
}
