import { gridLayoutFor } from './gridLayout';

test.each([
  ['a tablet on its side', 1194, 'large'],
  ['that tablet with the sidebar open', 854, 'medium'],
  ['the smallest upright tablet', 744, 'medium'],
  ['an upright tablet with the sidebar open', 494, 'small'],
  ['a phone', 360, 'small'],
])('%s (%d points) gets %s pads', (_device, width, padSize) => {
  expect(gridLayoutFor(width, 700).padSize).toBe(padSize);
});

test('narrow pads give a name a second line when they are tall enough', () => {
  expect([700, 1060].map((height) => gridLayoutFor(834, height).nameLines)).toEqual([1, 2]);
});
