import type { Composition } from '@/src/composer/clipContext';
import { STYLE_IDS } from '@/src/composer/styleNames';
import { CATEGORIES, isPitched, type Category } from '@/src/music/categories';
import { buildContext } from '@/test/buildContext';

import type { Compose } from './composeRow';
import { hitsOn, mean, pitchesOf, shareOf } from './noteMeasures';
import { atUsualTempo, inTurn, seedsUpTo } from './sampleRows';

interface Opposites {
  less: string;
  more: string;
  quantity: string;
  measure: (clip: Composition) => number;
  columns: readonly Category[];
}

const OPPOSITES: readonly Opposites[] = [
  {
    less: 'sparse',
    more: 'busy',
    quantity: 'note count',
    measure: ({ notes }) => notes.length,
    columns: CATEGORIES,
  },
  {
    less: 'low',
    more: 'high',
    quantity: 'pitch',
    measure: (clip) => mean(pitchesOf(clip)),
    columns: CATEGORIES.filter(isPitched),
  },
  {
    less: 'straight',
    more: 'syncopated',
    quantity: 'share of notes between eighths',
    measure: ({ notes }) => shareOf(notes, ({ step }) => step % 2 !== 0),
    columns: ['Drums', 'Bass', 'Lead', 'Melody', 'Perc'],
  },
  {
    less: 'staccato',
    more: 'legato',
    quantity: 'note length',
    measure: ({ notes }) => mean(notes.map(({ lengthSteps }) => lengthSteps)),
    columns: ['Bass', 'Lead'],
  },
  {
    less: 'dark',
    more: 'bright',
    quantity: 'brightness',
    measure: ({ sound }) => sound.brightness,
    columns: ['Lead'],
  },
  {
    less: 'dry',
    more: 'wet',
    quantity: 'reverb',
    measure: ({ sound }) => sound.reverb,
    columns: ['Lead'],
  },
];

/** Clips from one prompt, a style after another. */
export function composeAcrossStyles(
  compose: Compose,
  category: Category,
  prompt: string,
  count: number,
): Promise<Composition[]> {
  return inTurn(seedsUpTo(count), (seed) => {
    const style = STYLE_IDS[seed % STYLE_IDS.length];
    return compose(buildContext({ ...atUsualTempo(style), category, prompt }, seed), seed);
  });
}

export function describePrompts(compose: Compose, { clipsPerPrompt = 12 } = {}): void {
  const composeAll = (category: Category, prompt: string): Promise<Composition[]> =>
    composeAcrossStyles(compose, category, prompt, clipsPerPrompt);

  describe.each(OPPOSITES)(
    '"$more" against "$less"',
    ({ less, more, quantity, measure, columns }) => {
      test.each(columns)(`raises the ${quantity} of %s`, async (category) => {
        const lower = mean((await composeAll(category, less)).map(measure));
        const higher = mean((await composeAll(category, more)).map(measure));
        expect(higher).toBeGreaterThan(lower * 1.1);
      });
    },
  );

  describe('a prompt', () => {
    test('that says "no hats" leaves none', async () => {
      const clips = await composeAll('Drums', 'no hats');
      expect(clips.flatMap((clip) => hitsOn(clip, 'closedHat', 'openHat'))).toEqual([]);
    });

    test('that names an instrument gets it', async () => {
      const voices = (await composeAll('Bass', 'acid')).map(({ sound }) => sound.voice);
      expect(new Set(voices)).toEqual(new Set(['acidBass']));
    });

    test('of words that mean nothing gives the clip of a plain tap', async () => {
      expect(await composeAll('Lead', 'purple elephant in F# at 90 bpm')).toEqual(
        await composeAll('Lead', ''),
      );
    });

    test('that changes only the tone leaves the notes alone', async () => {
      const notesOf = async (prompt: string): Promise<unknown> =>
        (await composeAll('Bass', prompt)).map(({ notes }) => notes);
      expect(await notesOf('very dark')).toEqual(await notesOf(''));
    });
  });
}
