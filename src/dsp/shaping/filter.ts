/**
 * A two-pole filter, modelled as a mass on a spring that the input pulls about. Its position is the
 * low-pass, its speed the band-pass and the force on it the high-pass. That takes half the
 * arithmetic of a biquad, and stays stable while the cutoff sweeps.
 */
import { inControlBlocks, steady, type Curve } from '@/src/dsp/curve';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

interface Filter {
  kind: 'lowPass' | 'bandPass' | 'highPass';
  cutoffAt: Curve;
  /** Q, from 0.5 up. Left out, the response is flat up to the cutoff. */
  resonance?: number;
}

export interface Spring {
  stiffness: number;
  /** The share of its speed that the mass keeps from one frame to the next. */
  momentum: number;
  /** Scales the speed to a band-pass with a peak of 1. */
  bandGain: number;
  position: number;
  speed: number;
}

const FLAT_RESONANCE = Math.SQRT1_2;
const HIGHEST_CUTOFF_HZ = 20_000;
const RADIANS_PER_HZ = (2 * Math.PI) / SAMPLE_RATE_HZ;
/** Long enough for a 20 Hz filter to forget how it started. */
const SETTLING_FRAMES = 8192;

export function createSpring(): Spring {
  return { stiffness: 0, momentum: 0, bandGain: 0, position: 0, speed: 0 };
}

export function tuneSpring(spring: Spring, hz: number, resonance: number): void {
  const radians = Math.min(hz, HIGHEST_CUTOFF_HZ) * RADIANS_PER_HZ;
  const damping = 1 / (2 * resonance);
  const radius = Math.exp(-radians * damping);
  const angle = radians * Math.sqrt(1 - damping * damping);
  spring.momentum = radius * radius;
  spring.stiffness = 1 + spring.momentum - 2 * radius * Math.cos(angle);
  spring.bandGain = (1 - spring.momentum) / spring.stiffness;
}

function runLowPass(samples: Float32Array, start: number, end: number, spring: Spring): void {
  const { stiffness, momentum } = spring;
  let { position, speed } = spring;
  for (let frame = start; frame < end; frame++) {
    speed = speed * momentum + (samples[frame] - position) * stiffness;
    samples[frame] = position += speed;
  }
  spring.position = position;
  spring.speed = speed;
}

function runBandPass(samples: Float32Array, start: number, end: number, spring: Spring): void {
  const { stiffness, momentum, bandGain } = spring;
  let { position, speed } = spring;
  for (let frame = start; frame < end; frame++) {
    speed = speed * momentum + (samples[frame] - position) * stiffness;
    position += speed;
    samples[frame] = speed * bandGain;
  }
  spring.position = position;
  spring.speed = speed;
}

function runHighPass(samples: Float32Array, start: number, end: number, spring: Spring): void {
  const { stiffness, momentum } = spring;
  const friction = 1 - momentum;
  // Passes the highest frequency at a gain of 1.
  const gain = (2 + 2 * momentum - stiffness) / (4 * stiffness);
  let { position, speed } = spring;
  for (let frame = start; frame < end; frame++) {
    const force = (samples[frame] - position) * stiffness - speed * friction;
    position += speed += force;
    samples[frame] = force * gain;
  }
  spring.position = position;
  spring.speed = speed;
}

const RUNS = { lowPass: runLowPass, bandPass: runBandPass, highPass: runHighPass };

function runFilter(samples: Float32Array, filter: Filter, spring: Spring): Work<void> {
  const { kind, cutoffAt, resonance = FLAT_RESONANCE } = filter;
  const run = RUNS[kind];
  let tunedHz = 0;
  return inControlBlocks(samples.length, (start, end, seconds) => {
    const hz = cutoffAt(seconds);
    if (hz !== tunedHz) tuneSpring(spring, hz, resonance);
    tunedHz = hz;
    run(samples, start, end, spring);
  });
}

export function applyFilter(samples: Float32Array, filter: Filter): Work<void> {
  return runFilter(samples, filter, createSpring());
}

export function lowPass(samples: Float32Array, hz: number, resonance?: number): Work<void> {
  return applyFilter(samples, { kind: 'lowPass', cutoffAt: steady(hz), resonance });
}

export function highPass(samples: Float32Array, hz: number, resonance?: number): Work<void> {
  return applyFilter(samples, { kind: 'highPass', cutoffAt: steady(hz), resonance });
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
