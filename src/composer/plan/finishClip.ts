import type { Composition } from '@/src/composer/clipContext';
import { nameClip } from '@/src/composer/naming/nameClip';
import { addMelodyTouch } from '@/src/composer/parts/melodyTouch';
import { addPadTouch } from '@/src/composer/parts/padTouch';
import type { Note } from '@/src/music/note';

import { addFeel } from './addFeel';
import type { ClipPlan } from './clipPlan';
import { tidyNotes } from './tidyNotes';

function addTouch(plan: ClipPlan, notes: Note[]): Note[] {
  const { category } = plan.context;
  if (category === 'Melody') return addMelodyTouch(plan, notes);
  return category === 'Pad' ? addPadTouch(plan, notes) : notes;
}

/** Turns the notes written to a plan, by the rules or by the model, into a part ready to render. */
export function finishClip(plan: ClipPlan, written: Note[]): Composition {
  const notes = addFeel(plan, tidyNotes(plan, addTouch(plan, written)));
  return { name: nameClip(plan, notes), notes, sound: plan.sound };
}
