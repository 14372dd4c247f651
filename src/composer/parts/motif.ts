import type { HookFigure } from '@/src/composer/figures/hookFigures';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { readHits, type Hit } from '@/src/composer/rhythm/hits';
import { barOf } from '@/src/composer/rhythm/notation';
import { drawLuck, varyBar } from '@/src/composer/rhythm/varyBar';
import { createRandom } from '@/src/music/random';

/** A note of a tune before it meets the chords. */
export interface Sketch extends Hit {
  /** In steps of the pentatonic scale from the tune's home note. */
  height: number;
  /** An open ending asks for an answer, and a closed one gives it. */
  ending?: 'open' | 'closed';
}

/** One bar's idea: a rhythm and a shape. Each `idea` number gives another. */
export function inventMotif({ lines, contours }: HookFigure, plan: ClipPlan, idea = 0): Sketch[] {
  const random = createRandom(plan.seed, `${plan.context.category} motif ${idea}`);
  const bar = barOf(random.pick(lines), plan.writtenMeter);
  const contour = random.pick(contours);
  const variation = { ...plan.controls.dials, canFill: true };
  return readHits(varyBar(bar, drawLuck(random, bar.length), variation)).map((hit, index) => ({
    ...hit,
    height: contour[index % contour.length],
  }));
}
