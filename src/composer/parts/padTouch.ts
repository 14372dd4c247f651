import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { endOf, inTimeOrder, letGoEarly } from '@/src/composer/rhythm/hits';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';

import { figureFor } from './figureFor';

const GATE_CLOSED_STEPS = 0.35;

/** Joins each note to one of the same pitch that ends where it starts. */
function tie(notes: Note[], canTieAt: (step: number) => boolean): Note[] {
  const tied: Note[] = [];
  for (const note of inTimeOrder(notes)) {
    const held = tied.find((other) => other.pitch === note.pitch && endOf(other) === note.step);
    if (held && canTieAt(note.step)) held.lengthSteps += note.lengthSteps;
    else tied.push({ ...note });
  }
  return tied;
}

/** Holds notes over the loop point. One that never ends is renewed somewhere else. */
function hideLoopPoint(notes: Note[], { loopSteps, barSteps, context, seed }: ClipPlan): Note[] {
  const random = createRandom(seed, 'renewals');
  return notes.flatMap((note) => {
    if (note.lengthSteps === loopSteps) {
      return [{ ...note, step: (random.integer(1, context.bars * 2 - 1) * barSteps) / 2 }];
    }
    const samePitch = notes.filter(({ pitch }) => pitch === note.pitch);
    const opening = samePitch.find(({ step }) => step === 0);
    const closing = samePitch.find((other) => endOf(other) === loopSteps);
    if (note === opening && closing) return [];
    const extraSteps = note === closing ? (opening?.lengthSteps ?? barSteps / 2) : 0;
    return [{ ...note, lengthSteps: note.lengthSteps + extraSteps }];
  });
}

/** Plays plain block chords as the Pad's figure has them: gated, tied or seamless. */
export function addPadTouch(plan: ClipPlan, notes: Note[]): Note[] {
  const figure = figureFor('Pad', plan);
  if (figure.lines)
    return notes.map((note) => letGoEarly(note, GATE_CLOSED_STEPS * plan.stepScale));
  const tied = tie(notes, (step) => figure.tiesSharedTones || step % plan.barSteps !== 0);
  return figure.isSeamless ? hideLoopPoint(tied, plan) : tied;
}
