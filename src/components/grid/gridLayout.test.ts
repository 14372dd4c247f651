import { gridLayoutFor } from './gridLayout';

test.each([
  ['a tablet on its side', 1194, 'large'],
  ['that tablet with the sidebar open', 854, 'medium'],
  ['the smallest upright tablet', 744, 'medium'],
  ['an upright tablet with the sidebar open', 494, 'small'],
  ['a phone', 360, 'small'],
])('%s (%d points) gets %s pads', (_device, width, padSize) => {
  expect(gridLayoutFor(width).padSize).toBe(padSize);
});
