import { inControlBlocks, type Curve } from '@/src/dsp/curve';
import type { Work } from '@/src/work/work';

import { PHASE_MASK, PHASE_TO_INDEX_BITS, phaseStep } from './phase';
import type { Wavetable } from './wavetable';

export interface Oscillator {
  table: Wavetable;
  hzAt: Curve;
  gainAt: Curve;
  /** When it has died away. Left out, it plays to the end. */
  lengthSeconds?: number;
}

/** An oscillator as it enters a control block, and how it changes in each frame of it. */
interface Running extends Required<Oscillator> {
  frames: number;
  phase: number;
  step: number;
  gain: number;
  slope: number;
}

const OSCILLATORS_PER_PASS = 4;

function addOne(samples: Float32Array, start: number, end: number, running: Running): void {
  const mask = PHASE_MASK;
  const toIndex = PHASE_TO_INDEX_BITS;
  let { table, phase, step, gain, slope } = running;
  for (let frame = start; frame < end; frame++) {
    samples[frame] += gain * table[phase >> toIndex];
    phase = mask & (phase + step);
    gain += slope;
  }
}

/** Reads and writes the samples once for four oscillators, which saves nearly a third of their cost. */
function addFour(
  samples: Float32Array,
  start: number,
  end: number,
  bank: Running[],
  first: number,
): void {
  const mask = PHASE_MASK;
  const toIndex = PHASE_TO_INDEX_BITS;
  let { table: table1, phase: phase1, step: step1, gain: gain1, slope: slope1 } = bank[first];
  let { table: table2, phase: phase2, step: step2, gain: gain2, slope: slope2 } = bank[first + 1];
  let { table: table3, phase: phase3, step: step3, gain: gain3, slope: slope3 } = bank[first + 2];
  let { table: table4, phase: phase4, step: step4, gain: gain4, slope: slope4 } = bank[first + 3];
  for (let frame = start; frame < end; frame++) {
    samples[frame] +=
      gain1 * table1[phase1 >> toIndex] +
      gain2 * table2[phase2 >> toIndex] +
      gain3 * table3[phase3 >> toIndex] +
      gain4 * table4[phase4 >> toIndex];
    phase1 = mask & (phase1 + step1);
    phase2 = mask & (phase2 + step2);
    phase3 = mask & (phase3 + step3);
    phase4 = mask & (phase4 + step4);
    gain1 += slope1;
    gain2 += slope2;
    gain3 += slope3;
    gain4 += slope4;
  }
}

/** Moves an oscillator past the block before, and aims it at the end of the next. */
function enterBlock(running: Running, frames: number, endSeconds: number): void {
  running.phase = PHASE_MASK & (running.phase + running.step * running.frames);
  running.gain += running.slope * running.frames;
  running.step = phaseStep(running.hzAt(endSeconds));
  running.slope = (running.gainAt(endSeconds) - running.gain) / frames;
  running.frames = frames;
}

function startRunning({ table, hzAt, gainAt, lengthSeconds = Infinity }: Oscillator): Running {
  return {
    table,
    hzAt,
    gainAt,
    lengthSeconds,
    frames: 0,
    phase: 0,
    step: 0,
    gain: gainAt(0),
    slope: 0,
  };
}

export function addOscillators(
  samples: Float32Array,
  oscillators: readonly Oscillator[],
): Work<void> {
  let bank = oscillators.map(startRunning);
  return inControlBlocks(samples.length, (start, end, seconds) => {
    let hasOneEnded = false;
    for (let index = 0; index < bank.length; index++) {
      enterBlock(bank[index], end - start, seconds);
      hasOneEnded ||= bank[index].lengthSeconds <= seconds;
    }
    let next = 0;
    for (; next + OSCILLATORS_PER_PASS <= bank.length; next += OSCILLATORS_PER_PASS) {
      addFour(samples, start, end, bank, next);
    }
    for (; next < bank.length; next++) addOne(samples, start, end, bank[next]);
    if (hasOneEnded) bank = bank.filter(({ lengthSeconds }) => lengthSeconds > seconds);
  });
}

export function addOscillator(samples: Float32Array, oscillator: Oscillator): Work<void> {
  return addOscillators(samples, [oscillator]);
}
