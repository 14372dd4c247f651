import type { Category } from '@/src/music/categories';

import {
  AFTERWORDS,
  FILLER_WORDS,
  JOINING_WORDS,
  LISTED_NOUNS,
  ONLY,
  type Modifier,
} from './modifiers';
import { splitIntoPhrases } from './phrases';
import type { Term } from './term';
import { plainText } from './tokens';

/** Something that a prompt names, whether or not it is understood. */
interface Item {
  word: string;
  term?: Term;
  modifier?: Modifier;
  /** It is in one list with the item before it. */
  isListed: boolean;
}

/** A term that a prompt uses, as the vocabulary spells it. */
export interface Mention extends Item {
  term: Term;
}

const SENTENCE_BREAK = /[.;:!?()\n–—。]| - /;
const COMMA = /[,、]/;
const END_OF_A_LIST = /\bn?or\b/;

/** A comma ends a clause, unless it is part of a list such as "no kick, snare or hats". */
function splitIntoClauses(sentence: string): string[] {
  const parts = sentence.split(COMMA);
  const listLength = parts.findIndex((part) => END_OF_A_LIST.test(part)) + 1;
  return [parts.slice(0, listLength).join(' and '), ...parts.slice(listLength)];
}

/** "No reverb or delay" and "no kick and snare" refuse both; "no hats and dark" does not. */
function continuesList(
  previous: Item,
  joiningWord: string | undefined,
  next: Pick<Item, 'word' | 'term'>,
): boolean {
  if (joiningWord !== 'and') return joiningWord !== undefined;
  const pair = [previous, next];
  return (
    pair.every(({ term }) => term?.pieces) || pair.every(({ word }) => LISTED_NOUNS.includes(word))
  );
}

/** "Only" may also come last: "kick and hats only". */
function applyTrailing(modifier: Modifier | undefined, items: Item[]): Item[] {
  if (modifier !== ONLY) return items;
  return items.map((item) => ({ ...item, modifier: item.modifier ?? ONLY }));
}

/** "Kick and hats off" removes both. A quality cannot be switched off, so "washed out" stands. */
function applyAfterword(modifier: Modifier, items: Item[]): Item[] {
  const listStart = items.findLastIndex(({ isListed }) => !isListed);
  return items.map((item, index) => {
    const isThing = item.term?.pieces !== undefined || LISTED_NOUNS.includes(item.word);
    return index >= listStart && isThing ? { ...item, modifier: item.modifier ?? modifier } : item;
  });
}

function scanClause(clause: string, category: Category): Item[] {
  let items: Item[] = [];
  let pending: Modifier | undefined;
  let joiningWord: string | undefined;
  for (const { word, term, modifier } of splitIntoPhrases(clause, category)) {
    const afterword = AFTERWORDS.get(word);
    if (afterword && !joiningWord) {
      items = applyAfterword(afterword, items);
    } else if (modifier) {
      // A refusal outlasts what follows it: "no more hats", "not really dark".
      if (!pending || pending.weight > 0) pending = modifier;
    } else if (JOINING_WORDS.includes(word)) {
      items = applyTrailing(pending, items);
      pending = undefined;
      joiningWord = word;
    } else if (!FILLER_WORDS.includes(word)) {
      const previous = items.at(-1);
      const isListed =
        previous !== undefined && continuesList(previous, joiningWord, { word, term });
      if (isListed) pending ??= previous.modifier;
      items.push({ word, term, modifier: pending, isListed });
      pending = undefined;
      joiningWord = undefined;
    }
  }
  return applyTrailing(pending, items);
}

/** The terms of a prompt that mean something in this column, in the order they were typed. */
export function scanPrompt(prompt: string, category: Category): Mention[] {
  return plainText(prompt)
    .split(SENTENCE_BREAK)
    .flatMap(splitIntoClauses)
    .flatMap((clause) => scanClause(clause, category))
    .filter((item): item is Mention => item.term !== undefined);
}
