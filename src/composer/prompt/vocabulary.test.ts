import { composeByRules } from '@/src/composer/composeByRules';
import { STYLE_IDS } from '@/src/composer/styleNames';
import { CATEGORIES } from '@/src/music/categories';
import { DRUM_KITS, EFFECT_VOICES, PITCHED_VOICES } from '@/src/synth/score';
import { buildContext } from '@/test/buildContext';
import { atUsualTempo, seedsUpTo } from '@/test/composing/sampleRows';

import { readPrompt } from './readPrompt';
import { scanPrompt } from './scanPrompt';
import { SUGGESTIONS } from './suggestions';
import { actsIn } from './term';
import { VOCABULARY } from './vocabulary';

function changesAClip(prompt, category) {
  return seedsUpTo(48).some((seed) => {
    const style = STYLE_IDS[seed % STYLE_IDS.length];
    const plain = buildContext({ ...atUsualTempo(style), category });
    const [before, after] = [plain, { ...plain, prompt }].map((context) =>
      composeByRules(context, seed),
    );
    return (
      JSON.stringify([before.notes, before.sound]) !== JSON.stringify([after.notes, after.sound])
    );
  });
}

test('there are more than 120 meanings, before synonyms', () => {
  expect(VOCABULARY.length).toBeGreaterThan(120);
});

test('every term acts in some column', () => {
  expect(
    VOCABULARY.filter((term) => !CATEGORIES.some((category) => actsIn(term, category))),
  ).toEqual([]);
});

test('every voice and every style has a word', () => {
  const named = VOCABULARY.map(({ voice, style }) => voice ?? style);
  expect(named).toEqual(
    expect.arrayContaining([...DRUM_KITS, ...PITCHED_VOICES, ...EFFECT_VOICES, ...STYLE_IDS]),
  );
});

describe.each(CATEGORIES)('in %s', (category) => {
  const terms = VOCABULARY.filter((term) => actsIn(term, category));

  test('no word is hidden by another of the same spelling', () => {
    const hidden = terms.flatMap((term) =>
      term.words.filter((word) => scanPrompt(word, category)[0]?.term !== term),
    );
    expect(hidden).toEqual([]);
  });

  test('every term that is understood changes the notes or the sound', () => {
    const idle = terms.map(({ words }) => words[0]).filter((word) => !changesAClip(word, category));
    expect(idle).toEqual([]);
  });

  test('every suggestion is understood as it is written', () => {
    const readBack = SUGGESTIONS[category].flatMap((word) => readPrompt(word, category).understood);
    expect(readBack).toEqual(SUGGESTIONS[category]);
  });
});
