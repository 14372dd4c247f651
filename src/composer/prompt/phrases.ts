import { groupBy } from '@/src/composer/groupBy';
import type { Category } from '@/src/music/categories';

import { MODIFIERS, type Modifier } from './modifiers';
import { actsIn, type Term } from './term';
import { isSlipFor, plainText, tokenize } from './tokens';
import { VOCABULARY } from './vocabulary';

/** A run of typed words, as the vocabulary spells it. An unknown word has no term or modifier. */
interface Phrase {
  word: string;
  tokens: string[];
  term?: Term;
  modifier?: Modifier;
}

/** Longest first, so that "not too" is found before "not". */
const PHRASES: readonly Phrase[] = [
  ...VOCABULARY.flatMap((term) => term.words.map((word) => ({ word, term }))),
  ...MODIFIERS.flatMap((modifier) => modifier.words.map((word) => ({ word, modifier }))),
]
  .map((phrase) => ({ ...phrase, tokens: tokenize(plainText(phrase.word)) }))
  .sort((first, second) => second.tokens.length - first.tokens.length);

const PHRASES_BY_FIRST_TOKEN = groupBy(PHRASES, ({ tokens }) => tokens[0]);
const TOKENS_BY_INITIAL = groupBy(
  new Set(PHRASES.flatMap(({ tokens }) => tokens)),
  (token) => token[0],
);

function correctSlip(typed: string): string {
  const known = TOKENS_BY_INITIAL.get(typed[0]) ?? [];
  if (known.includes(typed)) return typed;
  return known.find((token) => isSlipFor(typed, token)) ?? typed;
}

/** The longest phrase that starts here. One that means nothing in this column has no term. */
function phraseAt(tokens: string[], start: number, category: Category): Phrase {
  const matches = (PHRASES_BY_FIRST_TOKEN.get(tokens[start]) ?? []).filter((phrase) =>
    phrase.tokens.every((token, offset) => token === tokens[start + offset]),
  );
  const matched = matches[0]?.tokens ?? [tokens[start]];
  const meaningful = matches
    .filter((phrase) => phrase.tokens.length === matched.length)
    .find(({ term }) => !term || actsIn(term, category));
  return meaningful ?? { word: matched.join(' '), tokens: matched };
}

export function splitIntoPhrases(clause: string, category: Category): Phrase[] {
  const tokens = tokenize(clause).map(correctSlip);
  const phrases: Phrase[] = [];
  for (let start = 0; start < tokens.length;) {
    const phrase = phraseAt(tokens, start, category);
    phrases.push(phrase);
    start += phrase.tokens.length;
  }
  return phrases;
}
