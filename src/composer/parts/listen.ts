import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import type { Category } from '@/src/music/categories';
import type { Note } from '@/src/music/note';

/** The notes of the row's clip in a column, looped or cut to the length of the planned clip. */
export function listenTo(category: Category, { context, barSteps, loopSteps }: ClipPlan): Note[] {
  const part = context.rowParts.find((other) => other.category === category);
  if (!part) return [];
  const partSteps = part.bars * barSteps;
  return Array.from({ length: Math.ceil(loopSteps / partSteps) }, (_, repeat) =>
    part.notes.map((note) => ({ ...note, step: note.step + repeat * partSteps })),
  )
    .flat()
    .filter(({ step }) => step < loopSteps);
}
