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
