import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { MAX_BPM, MIN_BPM } from '@/src/music/time';

import { MAX_NAME_CHARACTERS, MAX_PROMPT_CHARACTERS } from './limits';

/** Any more, and a number no longer holds the seed exactly. */
const MAX_SEED_DIGITS = 15;
const BPM_DECIMALS = 2;

/** The longest emoji takes 15 UTF-16 units. Text past this many a character needs no counting. */
const MAX_UNITS_PER_CHARACTER = 16;

function fitsIn(limit: number): (text: string) => boolean {
  return (text) => text.length <= limit * MAX_UNITS_PER_CHARACTER && countGraphemes(text) <= limit;
}

/** Full-width digits, as Chinese and Japanese keyboards type them, become plain ones. */
const typedNumber = z.string().normalize('NFKC').trim();

/** The name of a project, a scene or a clip. */
export const nameInput = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine(fitsIn(MAX_NAME_CHARACTERS), `Use ${MAX_NAME_CHARACTERS} characters or fewer.`);

export const promptInput = z
  .string()
  .trim()
  .refine(fitsIn(MAX_PROMPT_CHARACTERS), `Use ${MAX_PROMPT_CHARACTERS} characters or fewer.`);

const BPM_MESSAGE = `Enter a tempo from ${MIN_BPM} to ${MAX_BPM}.`;

/** Takes "128", "128.5", "128,5" and "128 bpm". */
export const bpmInput = typedNumber
  .regex(/^\d+([.,]\d*)?\s*(bpm)?$/i, BPM_MESSAGE)
  .transform((text) => Number(parseFloat(text.replace(',', '.')).toFixed(BPM_DECIMALS)))
  .pipe(z.number(BPM_MESSAGE).min(MIN_BPM, BPM_MESSAGE).max(MAX_BPM, BPM_MESSAGE));

/** Left empty it gives `undefined`, and a seed is drawn. 0 is a seed like any other. */
export const seedInput = typedNumber
  .regex(/^([-+]?\d+)?$/, 'Enter a whole number, or leave it empty.')
  .transform((text) => (text === '' ? undefined : Number(text)))
  .refine(
    (seed) => Math.abs(seed ?? 0) < 10 ** MAX_SEED_DIGITS,
    `Use ${MAX_SEED_DIGITS} digits or fewer.`,
  );
