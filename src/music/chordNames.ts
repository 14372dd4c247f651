import type { Chord, ChordShape, Progression } from './chords';
import {
  DEGREES_PER_SCALE,
  SEMITONES_PER_OCTAVE,
  scaleNoteNames,
  scalePitchClasses,
  type Key,
} from './key';
import { wrap } from './numbers';

type Quality = 'major' | 'dominant' | 'minor' | 'diminished';

const SUFFIXES: Record<ChordShape, Record<Quality, string>> = {
  fifth: { major: '5', dominant: '5', minor: '5', diminished: '(♭5)' },
  triad: { major: '', dominant: '', minor: 'm', diminished: 'dim' },
  sus2: { major: 'sus2', dominant: 'sus2', minor: 'sus2', diminished: 'sus2♭5' },
  sus4: { major: 'sus4', dominant: 'sus4', minor: 'sus4', diminished: 'sus4♭5' },
  add9: { major: 'add9', dominant: 'add9', minor: 'm(add9)', diminished: 'dim(add9)' },
  seventh: { major: 'maj7', dominant: '7', minor: 'm7', diminished: 'm7♭5' },
  ninth: { major: 'maj9', dominant: '9', minor: 'm9', diminished: 'm9♭5' },
  eleventh: { major: 'maj11', dominant: '11', minor: 'm11', diminished: 'm11♭5' },
  thirteenth: { major: 'maj13', dominant: '13', minor: 'm13', diminished: 'm13♭5' },
};

const MINOR_THIRD_SEMITONES = 3;
const DIMINISHED_FIFTH_SEMITONES = 6;
const MINOR_SEVENTH_SEMITONES = 10;

function qualityOf(degree: number, key: Key): Quality {
  const scale = scalePitchClasses(key);
  const [third, fifth, seventh] = [2, 4, 6].map((above) =>
    wrap(scale[(degree + above) % DEGREES_PER_SCALE] - scale[degree], SEMITONES_PER_OCTAVE),
  );
  if (fifth === DIMINISHED_FIFTH_SEMITONES) return 'diminished';
  if (third === MINOR_THIRD_SEMITONES) return 'minor';
  return seventh === MINOR_SEVENTH_SEMITONES ? 'dominant' : 'major';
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
