import { RomanNumeral } from 'tonal';

import type { Chord, ChordShape, Progression } from '@/src/music/chords';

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
  const numeral = RomanNumeral.get(symbol);
  const shape = SHAPE_BY_SUFFIX[numeral.chordType];
  if (numeral.empty || !shape) throw new Error(`"${symbol}" is not a chord symbol.`);
  return { degree: numeral.step, shape };
}

/** Reads one chord a bar, as in "i9 iv7 VImaj7 v7". */
export function readProgression(symbols: string): Progression {
  return symbols.split(' ').map(readChord);
}
