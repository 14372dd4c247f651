import { createRandom } from './random';

const draw = (count, next) => Array.from({ length: count }, () => next());

test('one seed always gives one sequence, and 0 is a seed', () => {
  expect(draw(5, createRandom(0).next)).toEqual(draw(5, createRandom(0).next));
});

test('each purpose has a sequence of its own', () => {
  expect(draw(5, createRandom(1, 'rhythm').next)).not.toEqual(
    draw(5, createRandom(1, 'voice').next),
  );
});

test('neighbouring seeds spread their first draws evenly', () => {
  const firstDraws = Array.from({ length: 2000 }, (_, seed) => createRandom(seed).chance(0.25));
  expect(firstDraws.filter(Boolean).length / 2000).toBeCloseTo(0.25, 1);
});

test('integer reaches both of its limits and nothing beyond', () => {
  const random = createRandom(1);
  expect(new Set(draw(100, () => random.integer(2, 4)))).toEqual(new Set([2, 3, 4]));
});

test('between stays inside its range', () => {
  const random = createRandom(1);
  expect(draw(100, () => random.between(-1, 1)).filter((value) => Math.abs(value) > 1)).toEqual([]);
});

test('pick can give any item', () => {
  const random = createRandom(1);
  expect(new Set(draw(100, () => random.pick(['a', 'b', 'c'])))).toEqual(new Set(['a', 'b', 'c']));
});
