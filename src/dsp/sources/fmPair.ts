import { inControlBlocks, type Curve } from '@/src/dsp/curve';
import type { Work } from '@/src/work/work';

import { PHASE_MASK, PHASE_PER_CYCLE, PHASE_TO_INDEX_BITS, phaseStep } from './phase';
import type { Wavetable } from './wavetable';

interface FmPair {
  sine: Wavetable;
  hzAt: Curve;
  /** The modulator's frequency as a multiple of the carrier's. */
  ratio: number;
  /** The modulation index. */
  radiansAt: Curve;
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
