import type { BassFigure } from '@/src/composer/figures/bassFigures';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { chartDrums, definingHitsOf } from '@/src/composer/plan/drumChart';
import { neutralControls } from '@/src/composer/prompt/controls';
import { ringOn } from '@/src/composer/rhythm/grid';
import { inTimeOrder, newHit, type Hit } from '@/src/composer/rhythm/hits';
import { STYLES } from '@/src/composer/styles/styles';
import { KIT_PIECES } from '@/src/music/drumPieces';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';

import { listenTo } from './listen';
import { playFigure, restrikeOnChanges } from './phrasing';

/** In the first and the second half of a bar. */
const LEAP_ON_KICK_CHANCE = { early: 0.2, late: 0.35 };
const KICKS_SKIPPED_PER_DENSITY = 0.45;

function kickStepsIn(notes: Note[]): number[] {
  return inTimeOrder(notes.filter(({ pitch }) => pitch === KIT_PIECES.kick)).map(
    ({ step }) => step,
  );
}

/** The row's own kicks or, until it has some, those that its Drums are sure to have. */
export function kickSteps(plan: ClipPlan): number[] {
  const heard = kickStepsIn(listenTo('Drums', plan));
  if (heard.length > 0) return heard;
  const chart = chartDrums(STYLES[plan.context.style], neutralControls(), plan.seed);
  return kickStepsIn(definingHitsOf(chart, plan, plan.seed));
}

function lockToKicks(hits: Hit[], kicks: number[], plan: ClipPlan): Hit[] {
  const { passSteps, seed, controls } = plan;
  const added = kicks
    .filter((step) => !hits.some((hit) => hit.step === step))
    .flatMap((step) => {
      // Keyed by its place in two passes, so that the line repeats with the Drums.
      const random = createRandom(seed, `kick ${step % (passSteps * 2)}`);
      if (random.chance(-controls.dials.density * KICKS_SKIPPED_PER_DENSITY)) return [];
      const half = step % passSteps < passSteps / 2 ? 'early' : 'late';
      return [newHit(step, 1, random.chance(LEAP_ON_KICK_CHANCE[half]) ? '*' : 'x')];
    });
  return inTimeOrder([...hits, ...added]);
}

function dodgeKicks(hits: Hit[], kicks: number[]): Hit[] {
  const clear = hits.filter(({ step }) => !kicks.includes(step));
  if (clear.length === 0) return hits;
  return clear.map((hit) => {
    const nextKick = kicks.find((step) => step > hit.step) ?? Infinity;
    return { ...hit, lengthSteps: Math.min(hit.lengthSteps, nextKick - hit.step) };
  });
}

/** When the Bass plays: its figure, fitted to the row's kicks. */
export function writeBassRhythm(figure: BassFigure, plan: ClipPlan): Hit[] {
  if (figure.isDrone && plan.controls.dials.density < 1) {
    return restrikeOnChanges([newHit(0, plan.loopSteps)], plan);
  }
  let hits = playFigure(figure.lines, plan);
  if (figure.kicks === 'lock') hits = lockToKicks(hits, kickSteps(plan), plan);
  if (figure.kicks === 'dodge') hits = dodgeKicks(hits, kickSteps(plan));
  if (figure.ringSteps) hits = ringOn(hits, figure.ringSteps, plan);
  return restrikeOnChanges(hits, plan);
}
