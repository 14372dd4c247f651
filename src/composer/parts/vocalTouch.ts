import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { barAt } from '@/src/composer/rhythm/grid';
import { endOf } from '@/src/composer/rhythm/hits';
import { STEPS_PER_QUARTER } from '@/src/music/meter';
import type { Note } from '@/src/music/note';
import { nearest } from '@/src/music/statistics';

import { harmonyAt } from './phrasing';

/** A note held well into a chord that lacks it slides to the nearest tone, and is not cut off. */
export function addVocalTouch(plan: ClipPlan, notes: Note[]): Note[] {
  const { barSteps, loopSteps, controls } = plan;
  const glide = controls.dials.glide >= 0;
  return notes.flatMap((note, index) => {
    const barLine = (barAt(note.step, plan) + 1) * barSteps;
    const nextStep = notes[index + 1]?.step ?? notes[0].step + loopSteps;
    const lengthSteps = Math.min(endOf(note), nextStep) - barLine;
    const { chordPitches } = harmonyAt(barLine, plan);
    if (lengthSteps < STEPS_PER_QUARTER || chordPitches.includes(note.pitch)) return [note];
    const pitch = nearest(chordPitches, note.pitch);
    return [note, { ...note, step: barLine % loopSteps, lengthSteps, pitch, glide }];
  });
}
