import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { endOf } from '@/src/composer/rhythm/hits';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';

import { figureFor } from './figureFor';

/** A prompt that asks for slides gets them even in a line of short notes with rests between. */
const WIDEST_GAP_TO_GLIDE_STEPS = { usual: 1, whenAsked: 4 };

/** The notes that can be slid into. A downbeat is struck afresh, unless a prompt would get no slide. */
function findTargets(notes: readonly Note[], { controls, stepScale, passSteps }: ClipPlan): Note[] {
  const isAsked = controls.dials.glide > 0;
  const widestGapSteps = WIDEST_GAP_TO_GLIDE_STEPS[isAsked ? 'whenAsked' : 'usual'] * stepScale;
  const reachable = notes.filter((note, index) => {
    const previous = notes[index - 1];
    return (
      index > 0 && previous.pitch !== note.pitch && note.step - endOf(previous) <= widestGapSteps
    );
  });
  const insideBars = reachable.filter(({ step }) => step % passSteps > 0);
  return isAsked && insideBars.length === 0 ? reachable : insideBars;
}

/** Slides into some notes from the one before. A phrase that repeats slides in the same places. */
export function addGlides(
  column: 'Bass' | 'Lead' | 'Vocal',
  plan: ClipPlan,
  notes: readonly Note[],
): Note[] {
  const chance = (figureFor(column, plan).glideChance ?? 0) + plan.controls.dials.glide;
  const targets = findTargets(notes, plan);
  const glides = notes.map(
    (note) =>
      targets.includes(note) &&
      createRandom(plan.seed, `glide ${note.step % plan.passSteps}`).chance(chance),
  );
  return notes.map((note, index) => {
    const lengthSteps = glides[index + 1] ? notes[index + 1].step - note.step : note.lengthSteps;
    return glides[index] ? { ...note, lengthSteps, glide: true } : { ...note, lengthSteps };
  });
}
