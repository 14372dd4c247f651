import { decibelsToGain } from '@/src/dsp/decibels';
import { SAMPLE_RATE_HZ } from '@/src/music/time';

import { monoOf, peak, type Signal } from './level';

interface OnsetOptions {
  /** How far below the signal's peak a sample still counts as sound. */
  thresholdDb?: number;
  /** How long the signal must stay under that before a sound counts as a new one. */
  gapFrames?: number;
}

/** The first frame of each sound that follows a gap. */
export function onsetFrames(
  signal: Signal,
  { thresholdDb = -20, gapFrames = 1200 }: OnsetOptions = {},
): number[] {
  const samples = monoOf(signal);
  const threshold = peak(samples) * decibelsToGain(thresholdDb);
  const onsets: number[] = [];
  let lastLoudFrame = -Infinity;
  for (let frame = 0; frame < samples.length; frame += 1) {
    if (Math.abs(samples[frame]) <= threshold) continue;
    if (frame - lastLoudFrame > gapFrames) onsets.push(frame);
    lastLoudFrame = frame;
  }
  return onsets;
}

/** The time after which all that is left of the signal's energy is `dropDb` below the whole. */
export function decaySeconds(signal: Signal, dropDb = 30): number {
  const samples = monoOf(signal);
  const total = samples.reduce((energy, sample) => energy + sample * sample, 0);
  const tailEnergy = total * decibelsToGain(-dropDb) ** 2;
  let frame = samples.length;
  for (let energy = 0; energy < tailEnergy; energy += samples[frame] ** 2) frame -= 1;
  return frame / SAMPLE_RATE_HZ;
}
