import type { Composition } from '@/src/composer/clipContext';
import { isPitched } from '@/src/music/categories';
import { chordAtBar, chordPitchClasses, type Progression } from '@/src/music/chords';
import { KIT_PIECES, type KitPiece } from '@/src/music/drumPieces';
import { SEMITONES_PER_OCTAVE } from '@/src/music/key';
import { beatStartSteps, stepsPerBar } from '@/src/music/meter';
import type { Note } from '@/src/music/note';
import { share } from '@/src/music/statistics';

import type { ComposedClip, ComposedRow } from './composeRow';

const LONGEST_CLIP_BARS = 8;

/** Says which clip failed a check. */
export function label({
  context: { style, category, meter, bpm, key, prompt },
}: ComposedClip): string {
  return `${style} ${category} in ${meter}, ${key.root} ${key.mode}, ${bpm} BPM ${prompt}`.trim();
}

export function pitchedClips(row: ComposedRow): ComposedClip[] {
  return Object.values(row).filter(({ context }) => isPitched(context.category));
}

export function pitchesOf({ notes }: Composition): number[] {
  return notes.map(({ pitch }) => pitch);
}

export function onsetsOf(notes: readonly Note[]): number[] {
  return [...new Set(notes.map(({ step }) => step))];
}

export function hitsOn({ notes }: Composition, ...pieces: KitPiece[]): Note[] {
  return notes.filter(({ pitch }) => pieces.some((piece) => KIT_PIECES[piece] === pitch));
}

export function isSounding(note: Note, step: number): boolean {
  return step >= note.step && step < note.step + note.lengthSteps;
}

/** What a clip plays in eight bars of its row. */
export function looped({ notes, context: { bars, meter } }: ComposedClip): Note[] {
  return Array.from({ length: LONGEST_CLIP_BARS / bars }, (_, repeat) =>
    notes.map((note) => ({ ...note, step: note.step + repeat * bars * stepsPerBar(meter) })),
  ).flat();
}

/** The share of the notes on beats that belong to the chord of their bar. */
export function chordToneShare(
  clips: readonly ComposedClip[],
  chordsOf: (clip: ComposedClip) => Progression,
): number {
  const verdicts = clips.flatMap((clip) => {
    const { meter, key } = clip.context;
    const barSteps = stepsPerBar(meter);
    return clip.notes
      .filter(({ step }) => beatStartSteps(meter).includes(step % barSteps))
      .map(({ step, pitch }) => {
        const chord = chordAtBar(chordsOf(clip), Math.floor(step / barSteps));
        return chordPitchClasses(chord, key).includes(pitch % SEMITONES_PER_OCTAVE);
      });
  });
  return share(verdicts, Boolean);
}

/** How often two notes sound together a semitone and one or more octaves apart. */
export function countMinorNinths(clips: readonly ComposedClip[]): number {
  const notes = clips.flatMap(looped).sort((first, second) => first.step - second.step);
  let sounding: Note[] = [];
  let count = 0;
  for (const note of notes) {
    sounding = [...sounding.filter((held) => isSounding(held, note.step)), note];
    const intervals = sounding.map(({ pitch }) => Math.abs(pitch - note.pitch));
    count += intervals.filter(
      (interval) => interval > 1 && interval % SEMITONES_PER_OCTAVE === 1,
    ).length;
  }
  return count;
}
