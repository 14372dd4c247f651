import { inControlBlocks, type Curve } from '@/src/dsp/curve';
import type { Work } from '@/src/work/work';

import { PHASE_MASK, PHASE_PER_CYCLE, PHASE_TO_INDEX_BITS, phaseStep } from './phase';
import type { Wavetable } from './wavetable';

type Three = readonly [number, number, number];

interface Trio {
  table: Wavetable;
  hzAt: Curve;
  ratios: Three;
  startCycles: Three;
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
