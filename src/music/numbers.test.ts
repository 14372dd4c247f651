import { clamp, wrap } from './numbers';

test('clamp keeps a value between its limits', () => {
  expect([-5, 3, 12].map((value) => clamp(value, 0, 10))).toEqual([0, 3, 10]);
});

test('wrap brings a position from either side into the loop', () => {
  expect([-1, -16, 16, 17.5].map((position) => wrap(position, 16))).toEqual([15, 0, 0, 1.5]);
});
