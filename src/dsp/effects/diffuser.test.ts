import { BLOCK_FRAMES } from '@/src/dsp/frameBlocks';
import { peak, rms } from '@/test/measure/level';

import { createDiffuser } from './diffuser';

/** It lies across the end of the first block. */
const click = new Float32Array(5 * BLOCK_FRAMES).fill(1, BLOCK_FRAMES - 20, BLOCK_FRAMES + 20);

function diffused(samples) {
  const diffuse = createDiffuser(1);
  const output = new Float32Array(samples.length);
  for (let frame = 0; frame < samples.length; frame += BLOCK_FRAMES) {
    output.set(diffuse(samples.subarray(frame, frame + BLOCK_FRAMES)), frame);
  }
  return output;
}

test('a click keeps its energy', () => {
  expect(rms(diffused(click)) / rms(click)).toBeCloseTo(1, 3);
});

test('a click is smeared to under half its height', () => {
  expect(peak(diffused(click))).toBeLessThan(0.5);
});
