import { PAD_FIGURES, type PadFigure } from '@/src/composer/figures/chordFigures';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { endOf, inTimeOrder, letGoEarly } from '@/src/composer/rhythm/hits';
import { STYLES } from '@/src/composer/styles/styles';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';

import { chooseFigure } from './chooseFigure';

const BARS_BETWEEN_RENEWALS = 3;
const GATE_CLOSED_STEPS = 0.35;

/** Joins each note to one of the same pitch that ends where it starts. */
function tie(notes: Note[]): Note[] {
  const tied: Note[] = [];
  for (const note of inTimeOrder(notes)) {
    const held = tied.find((other) => other.pitch === note.pitch && endOf(other) === note.step);
    if (held) held.lengthSteps += note.lengthSteps;
    else tied.push({ ...note });
  }
  return tied;
}

/** Ties notes over the loop point. One that never ends is renewed in a bar of its own. */
function hideLoopPoint(notes: Note[], { loopSteps, barSteps, context, seed }: ClipPlan): Note[] {
  const firstBar = createRandom(seed, 'renewals').integer(0, context.bars - 1);
  return notes.flatMap((note, voice) => {
    if (note.lengthSteps === loopSteps) {
      return [
        { ...note, step: ((firstBar + voice * BARS_BETWEEN_RENEWALS) % context.bars) * barSteps },
      ];
    }
    const samePitch = notes.filter(({ pitch }) => pitch === note.pitch);
    const opening = samePitch.find(({ step }) => step === 0);
    const closing = samePitch.find((other) => endOf(other) === loopSteps);
    if (!opening || !closing) return [note];
    if (note === opening) return [];
    return [
      note === closing ? { ...note, lengthSteps: note.lengthSteps + opening.lengthSteps } : note,
    ];
  });
}

/** Plays plain block chords as the Pad's figure has them: gated, tied or seamless. */
export function addPadTouch(plan: ClipPlan, notes: Note[]): Note[] {
  const figure: PadFigure = chooseFigure(PAD_FIGURES, STYLES[plan.context.style].Pad.plays, plan);
  if (figure.lines)
    return notes.map((note) => letGoEarly(note, GATE_CLOSED_STEPS * plan.stepScale));
  if (!figure.tiesSharedTones) return notes;
  return figure.isSeamless ? hideLoopPoint(tie(notes), plan) : tie(notes);
}
