import { runToEnd } from '@/src/work/work';
import { peak } from '@/test/measure/level';
import { seamKinkRatio } from '@/test/measure/seam';

import { limitToStereo } from './limiter';

/** A tone with a peak of 0.5, and one spike far above it. */
function limitedSpikeAt(frame) {
  const mid = new Float32Array(48_000).map((_, index) => 0.5 * Math.cos((index * Math.PI) / 240));
  mid[frame] = 2;
  return runToEnd(limitToStereo({ mid, side: new Float32Array(mid.length) }, 1, 0.6));
}

test('no sample passes the ceiling', () => {
  expect(peak(limitedSpikeAt(20_000))).toBeCloseTo(0.6, 5);
});

test('sound away from a peak is left alone', () => {
  expect(peak(limitedSpikeAt(20_000).left.subarray(24_000))).toBeCloseTo(0.5, 5);
});

test('a release at the end of the loop goes on across the seam', () => {
  expect(seamKinkRatio(limitedSpikeAt(47_000), 500)).toBeLessThan(1.1);
});
