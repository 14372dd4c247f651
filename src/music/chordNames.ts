import { Chord as TonalChord, Mode } from 'tonal';

import type { Chord, ChordShape, Progression } from './chords';
import { scaleNoteNames, type Key } from './key';

/** A degree's quality goes by the seventh chord that the key builds on it. */
type Quality = 'maj7' | '7' | 'm7' | 'm7b5';

const SUFFIXES: Record<ChordShape, Record<Quality, string>> = {
  fifth: { maj7: '5', 7: '5', m7: '5', m7b5: '(♭5)' },
  triad: { maj7: '', 7: '', m7: 'm', m7b5: 'dim' },
  sus2: { maj7: 'sus2', 7: 'sus2', m7: 'sus2', m7b5: 'sus2♭5' },
  sus4: { maj7: 'sus4', 7: 'sus4', m7: 'sus4', m7b5: 'sus4♭5' },
  add9: { maj7: 'add9', 7: 'add9', m7: 'm(add9)', m7b5: 'dim(add9)' },
  seventh: { maj7: 'maj7', 7: '7', m7: 'm7', m7b5: 'm7♭5' },
  ninth: { maj7: 'maj9', 7: '9', m7: 'm9', m7b5: 'm9♭5' },
  eleventh: { maj7: 'maj11', 7: '11', m7: 'm11', m7b5: 'm11♭5' },
  thirteenth: { maj7: 'maj13', 7: '13', m7: 'm13', m7b5: 'm13♭5' },
};

function qualityOf(degree: number, { root, mode }: Key): Quality {
  const [usualSymbol] = TonalChord.get(Mode.seventhChords(mode, root)[degree]).aliases;
  return usualSymbol as Quality;
}

/** The chord as a lead sheet prints it: the seventh on the sixth degree of A minor is "Fmaj7". */
export function chordName({ degree, shape }: Chord, key: Key): string {
  return scaleNoteNames(key)[degree] + SUFFIXES[shape][qualityOf(degree, key)];
}

/** "Am7 Dm7 Fmaj7 Em7". A chord that lasts several bars is named once. */
export function progressionName(progression: Progression, key: Key): string {
  return progression
    .map((chord) => chordName(chord, key))
    .filter((name, bar, names) => name !== names[bar - 1])
    .join(' ');
}
