import { seedsUpTo } from '@/test/composing/sampleRows';

import { drawRowFeel } from './rowFeel';

test('rows of one style in one project share their chords, swing and kit', () => {
  expect(drawRowFeel('lo-fi', 7)).toEqual(drawRowFeel('lo-fi', 7));
});

test('other projects get other chords', () => {
  const progressions = seedsUpTo(20).map((seed) =>
    JSON.stringify(drawRowFeel('house', seed).chords.minor),
  );
  expect(new Set(progressions).size).toBeGreaterThan(3);
});

test("the swing stays within the style's range", () => {
  const swings = seedsUpTo(50).map((seed) => drawRowFeel('uk-garage', seed).swing);
  expect([Math.min(...swings), Math.max(...swings)]).toEqual([0.58, 0.65]);
});
