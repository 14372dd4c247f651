import { STEPS_PER_QUARTER, stepsPerBar, type Meter } from './meter';

/** The rate of every clip and of the live graph: the phone's audio library resamples poorly. */
export const SAMPLE_RATE_HZ = 48_000;
export const MS_PER_SECOND = 1000;

export const MIN_BPM = 40;
export const MAX_BPM = 240;

const SECONDS_PER_MINUTE = 60;

/** BPM counts quarter notes in every meter. */
export interface Timing {
  bpm: number;
  meter: Meter;
}

export function secondsPerStep(bpm: number): number {
  return SECONDS_PER_MINUTE / bpm / STEPS_PER_QUARTER;
}

export function secondsPerBar({ bpm, meter }: Timing): number {
  return stepsPerBar(meter) * secondsPerStep(bpm);
}

/** Not a whole number at most tempos. Round a position, never this, or bars drift. */
export function framesPerBar(timing: Timing): number {
  return secondsPerBar(timing) * SAMPLE_RATE_HZ;
}

export function barsToFrames(bars: number, timing: Timing): number {
  return Math.round(bars * framesPerBar(timing));
}
