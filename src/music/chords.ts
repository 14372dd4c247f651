import { DEGREES_PER_SCALE, scalePitchClasses, type Key } from './key';

export const CHORD_SHAPES = [
  'fifth',
  'triad',
  'sus2',
  'sus4',
  'add9',
  'seventh',
  'ninth',
  'eleventh',
  'thirteenth',
] as const;
export type ChordShape = (typeof CHORD_SHAPES)[number];

/** Each shape's tones in scale degrees above its root, so that no chord can leave the key. */
const DEGREES_ABOVE_ROOT: Record<ChordShape, readonly number[]> = {
  fifth: [0, 4],
  triad: [0, 2, 4],
  sus2: [0, 1, 4],
  sus4: [0, 3, 4],
  add9: [0, 2, 4, 8],
  seventh: [0, 2, 4, 6],
  ninth: [0, 2, 4, 6, 8],
  eleventh: [0, 2, 4, 6, 10],
  thirteenth: [0, 2, 6, 8, 12],
};

/** A chord that fits any key: `degree` 0 is built on the tonic, 4 on the dominant. */
export interface Chord {
  degree: number;
  shape: ChordShape;
}

/** One chord a bar, for one, two or four bars. */
export type Progression = Chord[];

export function chordAtBar(progression: Progression, bar: number): Chord {
  return progression[bar % progression.length];
}

/** The chord's tones as scale degrees (0 to 6), root first. */
export function chordDegrees({ degree, shape }: Chord): number[] {
  return DEGREES_ABOVE_ROOT[shape].map((above) => (degree + above) % DEGREES_PER_SCALE);
}

/** The chord's tones as pitch classes, root first. */
export function chordPitchClasses(chord: Chord, key: Key): number[] {
  const scale = scalePitchClasses(key);
  return chordDegrees(chord).map((degree) => scale[degree]);
}
