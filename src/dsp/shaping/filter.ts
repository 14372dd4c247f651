import { inControlBlocks, steady, type Curve } from '@/src/dsp/curve';
import { BLOCK_FRAMES, inFrameBlocks } from '@/src/dsp/frameBlocks';
import { isSilent } from '@/src/dsp/silence';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import {
  createSpring,
  isAtRest,
  runBandPass,
  runBandThenLowPass,
  runHighPass,
  runHighPassTwice,
  runLowPass,
  tuneSpring,
  type Spring,
} from './spring';

interface Filter {
  kind: 'lowPass' | 'bandPass' | 'highPass';
  cutoffAt: Curve;
  /** Q, from 0.5 up. Left out, the response is flat up to the cutoff. */
  resonance?: number;
}

const FLAT_RESONANCE = Math.SQRT1_2;
/** How far above a band's centre its low-pass sets in. */
const BAND_TOP_RATIO = 2.5;
/** Long enough for a 20 Hz filter to forget how it started. */
const SETTLING_FRAMES = 8192;

const RUNS = { lowPass: runLowPass, bandPass: runBandPass, highPass: runHighPass };

function runFilter(samples: Float32Array, filter: Filter, spring: Spring): Work<void> {
  const { kind, cutoffAt, resonance = FLAT_RESONANCE } = filter;
  const run = RUNS[kind];
  let tunedHz = 0;
  return inControlBlocks(samples.length, (start, end, seconds) => {
    if (isAtRest(spring) && isSilent(samples, start, end)) return;
    const hz = cutoffAt(seconds);
    if (hz !== tunedHz) tuneSpring(spring, hz, resonance);
    tunedHz = hz;
    run(samples, start, end, spring);
  });
}

export function applyFilter(samples: Float32Array, filter: Filter): Work<void> {
  return runFilter(samples, filter, createSpring());
}

/** Filters a loop as if it had always been playing, by first running over its end. */
export function* filterLoop(loop: Float32Array, filter: Filter): Work<void> {
  const spring = createSpring();
  const ending = loop.slice(-SETTLING_FRAMES);
  const endingSeconds = (loop.length - ending.length) / SAMPLE_RATE_HZ;
  const cutoffAt: Curve = (seconds) => filter.cutoffAt(endingSeconds + seconds);
  yield* runFilter(ending, { ...filter, cutoffAt }, spring);
  yield* runFilter(loop, filter, spring);
}

export function lowPass(samples: Float32Array, hz: number): Work<void> {
  return applyFilter(samples, { kind: 'lowPass', cutoffAt: steady(hz) });
}

export function highPass(samples: Float32Array, hz: number): Work<void> {
  return applyFilter(samples, { kind: 'highPass', cutoffAt: steady(hz) });
}

/** 24 dB an octave, in two stages that each have a resonance. */
export function steepHighPass(
  samples: Float32Array,
  hz: number,
  firstResonance: number,
  secondResonance = FLAT_RESONANCE,
): Work<void> {
  const first = createSpring();
  const second = createSpring();
  tuneSpring(first, hz, firstResonance);
  tuneSpring(second, hz, secondResonance);
  return inFrameBlocks(samples.length, BLOCK_FRAMES, (start, end) =>
    runHighPassTwice(samples, start, end, first, second),
  );
}

/** A band-pass with a steep top. A plain one falls so gently that it leaves a hiss on any noise. */
export function keepBand(samples: Float32Array, centreAt: Curve, resonance: number): Work<void> {
  const band = createSpring();
  const top = createSpring();
  let tunedHz = 0;
  return inControlBlocks(samples.length, (start, end, seconds) => {
    const hz = centreAt(seconds);
    if (hz !== tunedHz) {
      tuneSpring(band, hz, resonance);
      tuneSpring(top, hz * BAND_TOP_RATIO, FLAT_RESONANCE);
    }
    tunedHz = hz;
    runBandThenLowPass(samples, start, end, band, top);
  });
}
