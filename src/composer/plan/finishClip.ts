import type { Composition } from '@/src/composer/clipContext';
import { nameClip } from '@/src/composer/naming/nameClip';
import { addGlides } from '@/src/composer/parts/addGlides';
import { addMelodyTouch } from '@/src/composer/parts/melodyTouch';
import { addPadTouch } from '@/src/composer/parts/padTouch';
import { addVocalTouch } from '@/src/composer/parts/vocalTouch';
import type { Note } from '@/src/music/note';

import { addFeel } from './addFeel';
import type { ClipPlan } from './clipPlan';
import { tidyNotes } from './tidyNotes';

function addTouch(plan: ClipPlan, notes: Note[]): Note[] {
  const { category } = plan.context;
  switch (category) {
    case 'Bass':
    case 'Lead':
      return addGlides(category, plan, notes);
    case 'Melody':
      return addMelodyTouch(plan, notes);
    case 'Pad':
      return addPadTouch(plan, notes);
    case 'Vocal':
      return addVocalTouch(plan, addGlides(category, plan, notes));
    default:
      return notes;
  }
}

/** Turns the notes written to a plan, by the rules or by the model, into a part ready to render. */
export function finishClip(plan: ClipPlan, written: Note[]): Composition {
  const notes = addFeel(plan, tidyNotes(plan, addTouch(plan, written)));
  const swingTurns = plan.controls.dials.swing;
  return { name: nameClip(plan, notes), notes, sound: plan.sound, swingTurns };
}
