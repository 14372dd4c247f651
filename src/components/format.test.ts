import {
  formatBars,
  formatBytes,
  formatCount,
  formatDecibels,
  formatDuration,
  joinDetails,
  wholePercent,
} from './format';

test.each([
  [6, '+6.0 dB'],
  [-1.5, '−1.5 dB'],
  [0, '0.0 dB'],
  [-0.04, '0.0 dB'],
])('%d decibels read "%s"', (decibels, text) => {
  expect(formatDecibels(decibels)).toBe(text);
});

test.each([
  [0, '0 B'],
  [48_200, '48 KB'],
  [999_700, '1.0 MB'],
  [6_640_000, '6.6 MB'],
  [12_000_000_000, '12.0 GB'],
])('%d bytes read "%s"', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

test.each([
  [7.74, '7.7 s'],
  [59.97, '1:00'],
  [185, '3:05'],
  [3725, '1:02:05'],
])('%d seconds read "%s"', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test.each([
  [1, 2, '½ bar'],
  [1, 1, '1 bar'],
  [2, 1.5, '1⅓ bars'],
  [4, 1.5, '2⅔ bars'],
  [8, 0.5, '16 bars'],
])('%d bars at %d× read "%s"', (bars, stretch, text) => {
  expect(formatBars(bars / stretch)).toBe(text);
});

test('only a count of one is singular', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'clip'))).toEqual([
    '0 clips',
    '1 clip',
    '2 clips',
  ]);
});

test('a percentage reaches 100 only at the end', () => {
  expect([0, 0.29, 0.999, 1].map(wholePercent)).toEqual([0, 29, 99, 100]);
});

test('missing details leave no stray separator', () => {
  expect(joinDetails('Bass', false, '', undefined, '4 bars')).toBe('Bass · 4 bars');
});
