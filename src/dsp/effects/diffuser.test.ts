import { runToEnd } from '@/src/work/work';
import { peak, rms } from '@/test/measure/level';

import { diffuse } from './diffuser';

const click = new Float32Array(24_000).fill(1, 5000, 5040);

test('a click keeps its energy', () => {
  expect(rms(runToEnd(diffuse(click, 1))) / rms(click)).toBeCloseTo(1, 3);
});

test('a click is smeared to under half its height', () => {
  expect(peak(runToEnd(diffuse(click, 1)))).toBeLessThan(0.5);
});
