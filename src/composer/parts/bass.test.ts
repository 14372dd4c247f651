import { composeByRules } from '@/src/composer/composeByRules';
import { buildContext } from '@/test/buildContext';
import { pitchesOf } from '@/test/composing/noteMeasures';
import { seedsUpTo } from '@/test/composing/sampleRows';

test.each(['house', 'uk-garage'])('"gliding" slides even the short notes of %s', (style) => {
  const context = buildContext({ style, category: 'Bass', prompt: 'gliding' });
  const hasNoSlide = (seed) => !composeByRules(context, seed).notes.some(({ glide }) => glide);
  expect(seedsUpTo(12).filter(hasNoSlide)).toEqual([]);
});

test('a rolling line differs enough from seed to seed to be worth three variations', () => {
  const context = buildContext({ style: 'trance', category: 'Bass' });
  const lines = seedsUpTo(30).map((seed) => pitchesOf(composeByRules(context, seed)).join());
  expect(new Set(lines).size).toBeGreaterThanOrEqual(10);
});
