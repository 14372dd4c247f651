import { average, bestOf, nearest, share, spread } from './statistics';

test('the average of no values is 0', () => {
  expect(average([])).toBe(0);
});

test('spread is the standard deviation of the whole population', () => {
  expect(spread([2, 4, 4, 4, 5, 5, 7, 9])).toBe(2);
});

test('share counts the items that pass', () => {
  expect(share([1, 2, 3, 4], (value) => value > 3)).toBe(0.25);
});

test('of two items that score alike, the first is the best', () => {
  expect(bestOf(['a', 'bb', 'cc'], ({ length }) => length)).toBe('bb');
});

test('the nearest value may lie below the target', () => {
  expect(nearest([60, 64, 67], 65)).toBe(64);
});
