import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { endOf, inTimeOrder } from '@/src/composer/rhythm/hits';
import type { Note } from '@/src/music/note';
import { cheapest } from '@/src/music/statistics';

import { figureFor } from './figureFor';
import { fitToChords } from './fitToChords';
import { developMotif } from './hookForm';
import { listenTo } from './listen';
import { inventMotif, type Sketch } from './motif';

/** If the row's Vocal came first, the hook may start a bar later, so that they take turns. */
function makeRoomForVocal(hook: Sketch[], plan: ClipPlan): Sketch[] {
  const vocal = listenTo('Vocal', plan);
  const delayed = hook.map((note) => ({
    ...note,
    step: (note.step + plan.passSteps) % plan.loopSteps,
  }));
  const interrupts = ({ step }: Sketch): boolean =>
    vocal.some((sung) => step >= sung.step && step < endOf(sung));
  return cheapest([hook, inTimeOrder(delayed)], (notes) => notes.filter(interrupts).length);
}

/** The hook: one note at a time, on top of the row. */
export function writeLead(plan: ClipPlan): Note[] {
  const figure = figureFor('Lead', plan);
  const hook = makeRoomForVocal(developMotif(inventMotif(figure, plan), figure, plan), plan);
  return fitToChords(hook, plan);
}
