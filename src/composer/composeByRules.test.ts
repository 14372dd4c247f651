import * as fc from 'fast-check';

import { CATEGORIES, CLIP_LENGTHS_BARS, isPitched } from '@/src/music/categories';
import { METERS } from '@/src/music/meter';
import { buildContext } from '@/test/buildContext';
import { describeBassAndKick } from '@/test/composing/describeBassAndKick';
import { describePrompts } from '@/test/composing/describePrompts';
import { describeRows, isInKey, isPlayable } from '@/test/composing/describeRows';
import { describeStyleMarks } from '@/test/composing/describeStyleMarks';
import { countRepeats, describeVariety, MOST_REPEATS } from '@/test/composing/describeVariety';
import { sampleFields } from '@/test/composing/sampleRows';

import { composeByRules } from './composeByRules';
import { LONGEST_NAME } from './naming/nameClip';
import { MODIFIERS } from './prompt/modifiers';
import { VOCABULARY } from './prompt/vocabulary';

describeRows(composeByRules);
describeBassAndKick(composeByRules);
describeStyleMarks(composeByRules);
describeVariety(composeByRules);
describePrompts(composeByRules);

describe.each(METERS)('in half time, which plays half as many written bars of %s', (meter) => {
  test.each([
    ['trap', 'Bass'],
    ['boom-bap', 'Bass'],
    ['uk-garage', 'Bass'],
    ['boom-bap', 'Melody'],
    ['lo-fi', 'Melody'],
  ])('fifty seeds of %s still give forty different %s clips', async (style, category) => {
    const context = buildContext({ style, category, meter, bpm: 240 });
    expect(await countRepeats(composeByRules, context)).toBeLessThanOrEqual(MOST_REPEATS);
  });
});

describe('with any prompt, length, style, meter, key and tempo', () => {
  const word = fc.constantFrom(...VOCABULARY.flatMap(({ words }) => words));
  const modifier = fc.constantFrom('', '', ...MODIFIERS.map(({ words }) => words[0]));
  const clips = fc
    .record({
      seed: fc.nat(),
      category: fc.constantFrom(...CATEGORIES),
      bars: fc.constantFrom(...CLIP_LENGTHS_BARS),
      words: fc.array(fc.tuple(modifier, word), { maxLength: 12 }),
    })
    .map(({ seed, category, bars, words }) => {
      const prompt = words.flat().join(' ');
      const context = buildContext({ ...sampleFields(seed), category, bars, prompt }, seed);
      return { context, ...composeByRules(context, seed) };
    });
  const check = (holds) => fc.assert(fc.property(clips, holds), { seed: 1, numRuns: 400 });

  test('a clip has notes, and they start inside its loop', () => {
    check(isPlayable);
  });

  test('pitched notes are in the key', () => {
    check((clip) => !isPitched(clip.context.category) || isInKey(clip));
  });

  test('the name fits on a pad', () => {
    check(({ name }) => name.length >= 3 && name.length <= LONGEST_NAME);
  });
});
