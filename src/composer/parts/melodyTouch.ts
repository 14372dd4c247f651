import type { KeysFigure } from '@/src/composer/figures/chordFigures';
import { groupBy } from '@/src/composer/groupBy';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { letGoEarly } from '@/src/composer/rhythm/hits';
import type { Note } from '@/src/music/note';
import { secondsPerStep } from '@/src/music/time';

import { figureFor } from './figureFor';
import { harmonyAt } from './phrasing';

const ROLL_SECONDS_PER_NOTE = 0.018;
/** A stab is let go a little before its written end, and inner voices yield to the top one. */
const STAB_RELEASE_STEPS = 0.35;
const INNER_VOICE_LEVEL = 0.85;

/** The notes that start together, each group from the bottom up. */
function chordsIn(notes: Note[]): Note[][] {
  const chords = groupBy(notes, ({ step }) => step);
  return [...chords.values()].map((chord) => chord.sort((low, high) => low.pitch - high.pitch));
}

function playChord(chord: Note[], { touch }: KeysFigure, plan: ClipPlan): Note[] {
  const rollSteps = ROLL_SECONDS_PER_NOTE / secondsPerStep(plan.context.bpm);
  return chord.map((note, voice) => ({
    ...(touch === 'rolled'
      ? { ...note, lateSteps: voice * rollSteps }
      : letGoEarly(note, STAB_RELEASE_STEPS * plan.stepScale)),
    velocity: note.velocity * (voice === chord.length - 1 ? 1 : INNER_VOICE_LEVEL),
  }));
}

function pedal(note: Note, { ringSteps = 1 }: KeysFigure, plan: ClipPlan): Note {
  const canRing = harmonyAt(note.step, plan).chordPitches.includes(note.pitch);
  return canRing ? { ...note, lengthSteps: ringSteps * plan.stepScale } : note;
}

/** Plays plain notes as the Melody's figure has them: stabbed, rolled or left to ring. */
export function addMelodyTouch(plan: ClipPlan, notes: Note[]): Note[] {
  const figure = figureFor('Melody', plan);
  if (figure.touch === 'arpeggio') return notes.map((note) => pedal(note, figure, plan));
  return chordsIn(notes).flatMap((chord) => playChord(chord, figure, plan));
}
