import type { Category } from '@/src/music/categories';
import type { Note } from '@/src/music/note';

import type { ClipContext, Composition } from './clipContext';
import { writeBass } from './parts/bass';
import { writeDrums } from './parts/drums';
import { writeEffects } from './parts/effects';
import { writeLead } from './parts/lead';
import { writeMelody } from './parts/melody';
import { writePad } from './parts/pad';
import { writePercussion } from './parts/percussion';
import { writeVocal } from './parts/vocal';
import type { ClipPlan } from './plan/clipPlan';
import { finishClip } from './plan/finishClip';
import { planClip } from './plan/planClip';

const WRITERS: Record<Category, (plan: ClipPlan) => Note[]> = {
  Drums: writeDrums,
  Bass: writeBass,
  Lead: writeLead,
  Melody: writeMelody,
  Pad: writePad,
  FX: writeEffects,
  Vocal: writeVocal,
  Perc: writePercussion,
};

export function writeNotes(plan: ClipPlan): Note[] {
  return WRITERS[plan.context.category](plan);
}

/** The preview engine's composer. The same context and seed always give the same part. */
export function composeByRules(context: ClipContext, seed: number): Composition {
  const plan = planClip(context, seed);
  return finishClip(plan, writeNotes(plan));
}
