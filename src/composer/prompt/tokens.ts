const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
/** Letters of other scripts are kept, as unknown words, so that a "no" before them stops there. */
const TOKEN = /[a-z0-9]+|[\p{L}/]/gu;

/** Below these lengths a slip is as likely to be another word, as "cap" is for "clap". */
const SHORTEST_WORD = { toSwapOrDouble: 4, toMissALetter: 6 };

export function plainText(text: string): string {
  return text.normalize('NFKD').replace(ACCENTS_AND_APOSTROPHES, '').toLowerCase();
}

function singular(token: string): string {
  // "Keys" are an instrument, and a key is not.
  if (token === 'keys') return token;
  if (/(ss|sh|ch|x)es$/.test(token)) return token.slice(0, -2);
  return /..[^s]s$/.test(token) ? token.slice(0, -1) : token;
}

/** The words of a plain text, without their plurals. */
export function tokenize(plain: string): string[] {
  return (plain.replace(/&/g, ' and ').match(TOKEN) ?? []).map(singular);
}

/**
 * Whether one letter is missing, doubled or swapped with the next. A wrong letter or a missing last
 * one does not count, or "strong" would be read as "string" and "eight" as "eighth".
 */
export function isSlipFor(typed: string, word: string): boolean {
  if (typed[0] !== word[0] || word.length < SHORTEST_WORD.toSwapOrDouble) return false;
  let at = 1;
  while (at < word.length && typed[at] === word[at]) at += 1;
  const start = word.slice(0, at);
  const doubled = start + word.slice(at - 1);
  const swapped = start + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2);
  const missing = start + word.slice(at + 1);
  if (typed === doubled || typed === swapped) return true;
  return typed === missing && at < typed.length && word.length >= SHORTEST_WORD.toMissALetter;
}
