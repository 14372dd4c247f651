import { Note, Scale } from 'tonal';

/** In pitch class order, so that a root's index is its pitch class. */
export const KEY_ROOTS = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'] as const;
export type KeyRoot = (typeof KEY_ROOTS)[number];

export const KEY_MODES = ['major', 'minor'] as const;
export type KeyMode = (typeof KEY_MODES)[number];

export const SEMITONES_PER_OCTAVE = 12;
export const DEGREES_PER_SCALE = 7;

export interface Key {
  root: KeyRoot;
  mode: KeyMode;
}

/** Keys that musicians write with a flat: E♭ major, never D♯ major. */
const ROOTS_WRITTEN_FLAT: Record<KeyMode, readonly KeyRoot[]> = {
  major: ['C#', 'D#', 'G#', 'A#'],
  minor: ['D#', 'A#'],
};

function scaleNotes({ root, mode }: Key): string[] {
  const tonic = ROOTS_WRITTEN_FLAT[mode].includes(root) ? Note.enharmonic(root) : root;
  return Scale.get(`${tonic} ${mode}`).notes;
}

/** The pitch class (C is 0) of each scale degree, tonic first. Minor is natural minor. */
export function scalePitchClasses(key: Key): number[] {
  return scaleNotes(key).map((name) => Note.get(name).chroma);
}

/** The name of each scale degree as it is printed: F major gives F, G, A, B♭, C, D, E. */
export function scaleNoteNames(key: Key): string[] {
  return scaleNotes(key).map((name) => name.replace('#', '♯').replace('b', '♭'));
}

export function keyName(key: Key): string {
  return `${scaleNoteNames(key)[0]} ${key.mode}`;
}

export function isSameKey(first: Key, second: Key): boolean {
  return first.root === second.root && first.mode === second.mode;
}
