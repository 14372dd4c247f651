import * as fc from 'fast-check';

import { WAVEFORM_BAR_WIDTH, waveformPath } from './waveformPath';

function barsOf(peaks, width, height) {
  const strokes = [...waveformPath(peaks, width, height).matchAll(/M(\S+) ([^v]+)v([^M]+)/g)];
  return strokes.map(([, x, top, length]) => ({ x: +x, top: +top, length: +length }));
}

test('bars are three points apart', () => {
  expect(barsOf([1, 1], 11, 20).map(({ x }) => x)).toEqual([1, 4, 7, 10]);
});

test('a bar is as tall as its peak', () => {
  expect(barsOf([1, 0.5], 5, 22).map(({ length }) => length)).toEqual([20, 10]);
});

test('one short hit still shows when many peaks share a bar', () => {
  const peaks = Array.from({ length: 192 }, (_, index) => (index === 100 ? 1 : 0));
  const tallest = Math.max(...barsOf(peaks, 30, 22).map(({ length }) => length));
  expect(tallest).toBeGreaterThanOrEqual(10);
});

test('every bar stays inside the box', () => {
  const cap = WAVEFORM_BAR_WIDTH / 2;
  const anyPeaks = fc.array(fc.double({ min: 0, max: 1, noNaN: true }));
  const anySide = fc.integer({ min: 4, max: 400 });
  const property = fc.property(anyPeaks, anySide, anySide, (peaks, width, height) =>
    barsOf(peaks, width, height).every(
      ({ x, top, length }) => x >= cap && x + cap <= width && top >= cap && top + length < height,
    ),
  );
  fc.assert(property, { seed: 1 });
});
