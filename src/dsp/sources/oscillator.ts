import { inControlBlocks, type Curve } from '@/src/dsp/curve';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import { WAVETABLE_BITS, type Wavetable } from './wavetable';

/** Phase is a small integer, which an interpreter adds and wraps faster than a fraction. */
const PHASE_BITS = 29;
const PHASE_PER_CYCLE = 2 ** PHASE_BITS;
const PHASE_MASK = (1 << PHASE_BITS) - 1;
const PHASE_TO_INDEX_BITS = PHASE_BITS - WAVETABLE_BITS;
const PHASE_STEP_PER_HZ = PHASE_PER_CYCLE / SAMPLE_RATE_HZ;

interface Oscillator {
  table: Wavetable;
  hzAt: Curve;
  gainAt: Curve;
}

type Three = readonly [number, number, number];

interface Trio {
  table: Wavetable;
  hzAt: Curve;
  ratios: Three;
  startCycles: Three;
}

interface FmPair {
  sine: Wavetable;
  hzAt: Curve;
  /** The modulator's frequency as a multiple of the carrier's. */
  ratio: number;
  /** The modulation index. */
  radiansAt: Curve;
}

/** An oscillator as it passes from one control block to the next. */
interface Running {
  phase: number;
  gain: number;
}

function phaseStep(hz: number): number {
  return (hz * PHASE_STEP_PER_HZ) | 0;
}

function addBlock(
  samples: Float32Array,
  table: Wavetable,
  start: number,
  end: number,
  running: Running,
  step: number,
  endGain: number,
): void {
  const mask = PHASE_MASK;
  const toIndex = PHASE_TO_INDEX_BITS;
  let { phase, gain } = running;
  const gainStep = (endGain - gain) / (end - start);
  for (let frame = start; frame < end; frame++) {
    samples[frame] += gain * table[phase >> toIndex];
    phase = mask & (phase + step);
    gain += gainStep;
  }
  running.phase = phase;
  running.gain = endGain;
}

export function addOscillator(
  samples: Float32Array,
  { table, hzAt, gainAt }: Oscillator,
): Work<void> {
  const running = { phase: 0, gain: gainAt(0) };
  return inControlBlocks(samples.length, (start, end, seconds) =>
    addBlock(samples, table, start, end, running, phaseStep(hzAt(seconds)), gainAt(seconds)),
  );
}

function addTrioBlock(
  samples: Float32Array,
  { table, ratios }: Trio,
  start: number,
  end: number,
  phases: number[],
  hz: number,
): void {
  const mask = PHASE_MASK;
  const toIndex = PHASE_TO_INDEX_BITS;
  const lowStep = phaseStep(hz * ratios[0]);
  const middleStep = phaseStep(hz * ratios[1]);
  const highStep = phaseStep(hz * ratios[2]);
  let low = phases[0];
  let middle = phases[1];
  let high = phases[2];
  for (let frame = start; frame < end; frame++) {
    samples[frame] += table[low >> toIndex] + table[middle >> toIndex] + table[high >> toIndex];
    low = mask & (low + lowStep);
    middle = mask & (middle + middleStep);
    high = mask & (high + highStep);
  }
  phases[0] = low;
  phases[1] = middle;
  phases[2] = high;
}

/** Three detuned oscillators in one pass, at half the cost of three passes. */
export function addTrio(samples: Float32Array, trio: Trio): Work<void> {
  const phases = trio.startCycles.map((cycles) => (cycles * PHASE_PER_CYCLE) & PHASE_MASK);
  return inControlBlocks(samples.length, (start, end, seconds) =>
    addTrioBlock(samples, trio, start, end, phases, trio.hzAt(seconds)),
  );
}

/** Two-operator FM: one sine bends the phase of another. */
export function addFmPair(
  samples: Float32Array,
  { sine, hzAt, ratio, radiansAt }: FmPair,
): Work<void> {
  const phasePerRadian = PHASE_PER_CYCLE / (2 * Math.PI);
  const state = { carrier: 0, modulator: 0, depth: radiansAt(0) * phasePerRadian };
  return inControlBlocks(samples.length, (start, end, seconds) => {
    let { carrier, modulator, depth } = state;
    const carrierStep = phaseStep(hzAt(seconds));
    const modulatorStep = (carrierStep * ratio) | 0;
    const depthStep = (radiansAt(seconds) * phasePerRadian - depth) / (end - start);
    for (let frame = start; frame < end; frame++) {
      const bent = (carrier + sine[modulator >> PHASE_TO_INDEX_BITS] * depth) & PHASE_MASK;
      samples[frame] += sine[bent >> PHASE_TO_INDEX_BITS];
      carrier = (carrier + carrierStep) & PHASE_MASK;
      modulator = (modulator + modulatorStep) & PHASE_MASK;
      depth += depthStep;
    }
    state.carrier = carrier;
    state.modulator = modulator;
    state.depth = depth;
  });
}
