import type { Category } from '@/src/music/categories';

import { FILLER_WORDS, MODIFIERS, ONLY, type Modifier } from './modifiers';
import { actsIn, type Term } from './term';
import { VOCABULARY } from './vocabulary';

/** A term that a prompt uses, as the vocabulary spells it. */
export interface Mention {
  word: string;
  term: Term;
  modifier?: Modifier;
}

interface Phrase {
  word: string;
  tokens: string[];
  term?: Term;
  modifier?: Modifier;
}

const CLAUSE_BREAK = /[,.;:!?()\n]| - /;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;

function singular(token: string): string {
  if (/(ss|sh|ch|x)es$/.test(token)) return token.slice(0, -2);
  return /..[^s]s$/.test(token) ? token.slice(0, -1) : token;
}

function tokenize(text: string): string[] {
  const plain = text.normalize('NFKD').replace(ACCENTS_AND_APOSTROPHES, '').toLowerCase();
  return (plain.replace(/&/g, ' and ').match(/[a-z0-9]+/g) ?? []).map(singular);
}

/** Every phrase under its first token, longest first, so that "not too" is found before "not". */
function indexPhrases(): ReadonlyMap<string, readonly Phrase[]> {
  const phrases: Phrase[] = [
    ...VOCABULARY.flatMap((term) => term.words.map((word) => ({ word, term }))),
    ...MODIFIERS.flatMap((modifier) => modifier.words.map((word) => ({ word, modifier }))),
  ].map((phrase) => ({ ...phrase, tokens: tokenize(phrase.word) }));
  const index = new Map<string, Phrase[]>();
  for (const phrase of phrases.sort(
    (first, second) => second.tokens.length - first.tokens.length,
  )) {
    index.set(phrase.tokens[0], [...(index.get(phrase.tokens[0]) ?? []), phrase]);
  }
  return index;
}

const PHRASES_BY_FIRST_TOKEN = indexPhrases();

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

function splitIntoPhrases(clause: string, category: Category): Phrase[] {
  const tokens = tokenize(clause);
  const phrases: Phrase[] = [];
  for (let start = 0; start < tokens.length;) {
    const phrase = phraseAt(tokens, start, category);
    phrases.push(phrase);
    start += phrase.tokens.length;
  }
  return phrases;
}

/** "No reverb or delay" and "no kick and snare" refuse both; "no hats and dark" does not. */
function continuesList(previous: Mention, joiningWord: string, term: Term): boolean {
  if (joiningWord === 'or' || joiningWord === 'nor') return true;
  return joiningWord === 'and' && Boolean(previous.term.pieces && term.pieces);
}

function scanClause(clause: string, category: Category): Mention[] {
  const phrases = splitIntoPhrases(clause, category);
  const mentions: Mention[] = [];
  let pending: Modifier | undefined;
  for (const [index, { word, term, modifier }] of phrases.entries()) {
    if (modifier) {
      // A refusal outlasts what follows it: "no more hats", "not really dark".
      if (!pending || pending.weight > 0) pending = modifier;
    } else if (term) {
      const previous = mentions.at(-1);
      if (previous && continuesList(previous, phrases[index - 1].word, term)) {
        pending ??= previous.modifier;
      }
      mentions.push({ word, term, modifier: pending });
      pending = undefined;
    } else if (!FILLER_WORDS.includes(word)) {
      pending = undefined;
    }
  }
  // "Only" may also come last: "kick and hats only".
  if (pending !== ONLY) return mentions;
  return mentions.map((mention) => ({ ...mention, modifier: mention.modifier ?? ONLY }));
}

/** The terms of a prompt that mean something in this column, in the order they were typed. */
export function scanPrompt(prompt: string, category: Category): Mention[] {
  return prompt.split(CLAUSE_BREAK).flatMap((clause) => scanClause(clause, category));
}
