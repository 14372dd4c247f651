import type { Category } from '@/src/music/categories';
import { KEY_ROOTS, type Key } from '@/src/music/key';
import type { Note } from '@/src/music/note';

import { decodeDrums, encodeDrums, isDrumCategory } from './drumFrames';
import type { Frame } from './frame';
import { decodePitched, encodePitched } from './pitchedFrames';
import { buildLadder, type PitchLadder } from './pitchLadder';

const MIDDLE_C = 60;

/** One column's loop as frames. */
export interface Part {
  category: Category;
  frames: Frame[];
  ladder: PitchLadder;
}

export function encodePart(
  category: Category,
  notes: readonly Note[],
  key: Key,
  steps: number,
): Part {
  if (isDrumCategory(category)) {
    return { category, frames: encodeDrums(notes, category, steps), ladder: [] };
  }
  // An effect has no pitch, so it is written as a line that stays on the tonic.
  const tonic = MIDDLE_C + KEY_ROOTS.indexOf(key.root);
  const pitched = category === 'FX' ? notes.map((note) => ({ ...note, pitch: tonic })) : notes;
  const ladder = buildLadder(key, pitched);
  return { category, frames: encodePitched(pitched, category, steps, ladder), ladder };
}

export function decodePart({ category, frames, ladder }: Part): Note[] {
  return isDrumCategory(category) ? decodeDrums(frames, category) : decodePitched(frames, ladder);
}
