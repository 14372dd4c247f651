import { steady, sway } from '@/src/dsp/curve';
import { runToEnd } from '@/src/work/work';
import { toneLoop } from '@/test/loops';
import { rmsDb } from '@/test/measure/level';
import { seamKinkRatio } from '@/test/measure/seam';

import { applyFilter, filterLoop } from './filter';

test.each([
  ['lowPass', 100, 0],
  ['lowPass', 1000, -3],
  ['lowPass', 4000, -24],
  ['highPass', 250, -24],
  ['highPass', 1000, -3],
  ['highPass', 10_000, 0],
  ['bandPass', 100, -17],
  ['bandPass', 1000, 0],
])('a %s at 1 kHz passes %i Hz at %i dB', (kind, hz, expectedDb) => {
  const { left: filtered, right: original } = toneLoop(9600, hz);
  runToEnd(filterLoop(filtered, { kind, cutoffAt: steady(1000) }));

  expect(rmsDb(filtered) - rmsDb(original)).toBeCloseTo(expectedDb, 0);
});

test('filtering as a loop avoids the click that starting from rest leaves', () => {
  const { left: asLoop, right: fromRest } = toneLoop(48_000, 300);
  const filter = { kind: 'lowPass', cutoffAt: (seconds) => 500 + 200 * sway(1)(seconds) };
  runToEnd(filterLoop(asLoop, filter));
  runToEnd(applyFilter(fromRest, filter));

  expect(seamKinkRatio(asLoop)).toBeLessThan(1.1);
  expect(seamKinkRatio(fromRest)).toBeGreaterThan(10);
});

test('a low filter holds nothing of one sound back for the next, however long the first', () => {
  const afterRest = (firstFrames) => {
    const samples = new Float32Array(24_000).fill(1, 0, firstFrames).fill(1, 20_000);
    runToEnd(applyFilter(samples, { kind: 'highPass', cutoffAt: steady(22) }));
    return samples[20_000];
  };
  const levels = Array.from({ length: 100 }, (_, index) => afterRest(100 + 7 * index));

  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(2e-4);
});
