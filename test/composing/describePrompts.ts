import type { Composition } from '@/src/composer/clipContext';
import { endOf } from '@/src/composer/rhythm/hits';
import { CATEGORIES, DEFAULT_BARS, isPitched, type Category } from '@/src/music/categories';
import { stepsPerBar } from '@/src/music/meter';
import { average, share } from '@/src/music/statistics';

import type { Compose } from './composeRow';
import { hitsOn, pitchesOf } from './noteMeasures';
import { composeAcrossStyles } from './sampleRows';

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
    measure: (clip) => average(pitchesOf(clip)),
    columns: CATEGORIES.filter(isPitched),
  },
  {
    less: 'straight',
    more: 'syncopated',
    quantity: 'share of notes between eighths',
    measure: ({ notes }) => share(notes, ({ step }) => step % 2 !== 0),
    columns: ['Drums', 'Bass', 'Lead', 'Melody', 'Perc'],
  },
  {
    less: 'staccato',
    more: 'legato',
    quantity: 'note length',
    measure: ({ notes }) => average(notes.map(({ lengthSteps }) => lengthSteps)),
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

export function describePrompts(compose: Compose, { clipsPerPrompt = 12 } = {}): void {
  const composeAll = (category: Category, prompt: string): Promise<Composition[]> =>
    composeAcrossStyles(compose, category, prompt, clipsPerPrompt);

  describe.each(OPPOSITES)(
    '"$more" against "$less"',
    ({ less, more, quantity, measure, columns }) => {
      test.each(columns)(`raises the ${quantity} of %s`, async (category) => {
        const lower = average((await composeAll(category, less)).map(measure));
        const higher = average((await composeAll(category, more)).map(measure));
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

    test.each(['Bass', 'Lead'] as const)(
      'that says "gliding" slides every %s that changes pitch',
      async (category) => {
        const clips = await composeAll(category, 'gliding');
        const moving = clips.filter((clip) => new Set(pitchesOf(clip)).size > 1);
        expect(share(moving, ({ notes }) => notes.some(({ glide }) => glide))).toBe(1);
      },
    );

    test('that says "reverse" swells right up to the top of the loop', async () => {
      const clips = await composeAll('FX', 'reverse');
      const ends = clips.map(({ notes }) => Math.max(...notes.map(endOf)));
      expect(new Set(ends)).toEqual(new Set([DEFAULT_BARS.FX * stepsPerBar('4/4')]));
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
