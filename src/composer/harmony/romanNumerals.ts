import type { Chord, ChordShape, Progression } from '@/src/music/chords';

const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

/** The key decides whether a third or a seventh is major, so "7" and "maj7" are one shape. */
const SHAPE_BY_SUFFIX: Record<string, ChordShape | undefined> = {
  '': 'triad',
  '5': 'fifth',
  sus2: 'sus2',
  sus4: 'sus4',
  add9: 'add9',
  '7': 'seventh',
  maj7: 'seventh',
  '9': 'ninth',
  maj9: 'ninth',
  '11': 'eleventh',
  '13': 'thirteenth',
};

function readChord(symbol: string): Chord {
  const suffix = symbol.replace(/^[iv]+/i, '');
  const degree = NUMERALS.indexOf(symbol.slice(0, symbol.length - suffix.length).toUpperCase());
  const shape = SHAPE_BY_SUFFIX[suffix];
  if (degree < 0 || !shape) throw new Error(`"${symbol}" is not a chord symbol.`);
  return { degree, shape };
}

/** Reads one chord a bar, as in "i9 iv7 VImaj7 v7". */
export function readProgression(symbols: string): Progression {
  return symbols.split(' ').map(readChord);
}
