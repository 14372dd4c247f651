import { DESCRIBING_WORDS } from './describingWords';
import { INSTRUMENT_WORDS } from './instrumentWords';
import { RHYTHM_WORDS } from './rhythmWords';
import { STYLE_WORDS } from './styleWords';
import type { Term } from './term';

/** A word may have several terms, so long as no two of them act in one column. */
export const VOCABULARY: readonly Term[] = [
  ...DESCRIBING_WORDS,
  ...INSTRUMENT_WORDS,
  ...RHYTHM_WORDS,
  ...STYLE_WORDS,
];
