import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import type { Work } from '@/src/work/work';

/** How long a click takes to die away in the diffuser. */
export const DIFFUSION_SECONDS = 0.5;

/** Primes, from 4 to 25 ms at the half rate, so that no two trains of echoes line up. */
const STAGE_FRAMES = [101, 173, 347, 593] as const;
const FEEDBACK = 0.68;
const BLOCK_FRAMES = 4096;

function runStages(
  samples: Float32Array,
  start: number,
  end: number,
  rings: Float32Array[],
  gain: number,
): void {
  const [ring1, ring2, ring3, ring4] = rings;
  const [frames1, frames2, frames3, frames4] = STAGE_FRAMES;
  const feedback = FEEDBACK;
  for (let frame = start; frame < end; frame++) {
    let sample = samples[frame] * gain;

    let index = frame % frames1;
    let delayed = ring1[index];
    sample = delayed - feedback * (ring1[index] = sample + feedback * delayed);

    index = frame % frames2;
    delayed = ring2[index];
    sample = delayed - feedback * (ring2[index] = sample + feedback * delayed);

    index = frame % frames3;
    delayed = ring3[index];
    sample = delayed - feedback * (ring3[index] = sample + feedback * delayed);

    index = frame % frames4;
    delayed = ring4[index];
    samples[frame] = delayed - feedback * (ring4[index] = sample + feedback * delayed);
  }
}

/** Smears each click into a dense burst, through four all-pass stages run in one pass. */
export function diffuse(samples: Float32Array, gain: number): Work<void> {
  const rings = STAGE_FRAMES.map((frames) => new Float32Array(frames));
  return inFrameBlocks(samples.length, BLOCK_FRAMES, (start, end) =>
    runStages(samples, start, end, rings, gain),
  );
}
