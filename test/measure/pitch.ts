import { CENTS_PER_OCTAVE } from '@/src/dsp/cents';

import type { Signal } from './level';
import { powerSpectrum } from './spectrum';

const WINDOW_FRAMES = 32_768;

interface PitchOptions {
  /** Narrow the search to find a fundamental that is weaker than its overtones. */
  lowHz?: number;
  highHz?: number;
  sampleRateHz?: number;
}

/** The frequency of the strongest partial, to well under a cent for a steady tone. */
export function pitchHz(
  signal: Signal,
  { lowHz = 20, highHz = 20_000, sampleRateHz }: PitchOptions = {},
): number {
  const { power, binHz } = powerSpectrum(signal, { windowFrames: WINDOW_FRAMES, sampleRateHz });
  let strongest = Math.ceil(lowHz / binHz);
  for (let bin = strongest; bin * binHz <= highHz; bin += 1) {
    if (power[bin] > power[strongest]) strongest = bin;
  }
  // The top of a parabola through the three bins round the peak.
  const [below, at, above] = [-1, 0, 1].map((offset) => Math.log(power[strongest + offset]));
  return (strongest + (below - above) / (2 * (below - 2 * at + above))) * binHz;
}

/** Positive when `measuredHz` is sharp. */
export function centsBetween(measuredHz: number, expectedHz: number): number {
  return CENTS_PER_OCTAVE * Math.log2(measuredHz / expectedHz);
}
