import { composeByRules } from '@/src/composer/composeByRules';
import { buildContext } from '@/test/buildContext';
import { seedsUpTo } from '@/test/composing/sampleRows';

test.each(['house', 'uk-garage'])('"gliding" slides even the short notes of %s', (style) => {
  const context = buildContext({ style, category: 'Bass', prompt: 'gliding' });
  const hasNoSlide = (seed) => !composeByRules(context, seed).notes.some(({ glide }) => glide);
  expect(seedsUpTo(12).filter(hasNoSlide)).toEqual([]);
});
