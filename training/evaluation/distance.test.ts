import { earthMoversDistance } from './distance';

test('the same values, in any order and number, are no distance apart', () => {
  expect(earthMoversDistance([1, 2], [2, 1, 2, 1])).toBe(0);
});

test('values with the same average but another spread are apart', () => {
  expect(earthMoversDistance([2, 2], [1, 3])).toBe(1);
});
