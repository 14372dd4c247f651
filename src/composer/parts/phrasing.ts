import { isSameChord, type BarHarmony } from '@/src/composer/harmony/barHarmony';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { barAt, isOnBeat } from '@/src/composer/rhythm/grid';
import { endOf, newHit, type Hit } from '@/src/composer/rhythm/hits';
import type { Line } from '@/src/composer/rhythm/notation';
import { playLines } from '@/src/composer/rhythm/playLines';
import { createRandom } from '@/src/music/random';

export const LONGEST_PASSING_NOTE_STEPS = 2;

export function harmonyAt(step: number, plan: ClipPlan): BarHarmony {
  return plan.harmony[barAt(step, plan) % plan.harmony.length];
}

/** A note that falls on a beat, or lingers, is heard as part of the chord. */
export function needsChordTone({ step, lengthSteps }: Hit, plan: ClipPlan): boolean {
  return (
    isOnBeat(step, plan) || lengthSteps > LONGEST_PASSING_NOTE_STEPS * Math.min(1, plan.stepScale)
  );
}

/** One of a figure's lines, varied by the seed and the prompt. */
export function playFigure(lines: readonly Line[], plan: ClipPlan): Hit[] {
  const random = createRandom(plan.seed, `${plan.context.category} rhythm`);
  return playLines([random.pick(lines)], plan, { ...plan.controls.dials, canFill: true }, random);
}

/** Strikes a ringing hit again wherever the chord changes under it. */
export function restrikeOnChanges(hits: readonly Hit[], plan: ClipPlan): Hit[] {
  const changes = plan.harmony.flatMap((chord, bar) =>
    bar > 0 && !isSameChord(chord, plan.harmony[bar - 1]) ? [bar * plan.barSteps] : [],
  );
  return hits.flatMap((hit) => {
    const starts = changes.filter((step) => step > hit.step && step < endOf(hit));
    const ends = [...starts, endOf(hit)];
    return [
      { ...hit, lengthSteps: ends[0] - hit.step },
      ...starts.map((step, index) => newHit(step, ends[index + 1] - step)),
    ];
  });
}
