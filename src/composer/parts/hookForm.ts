import type { HookFigure } from '@/src/composer/figures/hookFigures';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { layPasses } from '@/src/composer/rhythm/grid';
import { STEPS_PER_EIGHTH, STEPS_PER_QUARTER } from '@/src/music/meter';
import { createRandom } from '@/src/music/random';

import type { Sketch } from './motif';

const USUAL_REST_SHARES = [0.5, 0.375];
const PASSES_PER_HOOK = 4;
/** The last statement of an eight-bar hook reaches a step higher than the others. */
const PEAK_PASS = 6;

/** The eighth on which every second bar falls silent, for a beat at least. */
function chooseRestStep(figure: HookFigure, { barSteps, seed }: ClipPlan): number {
  const restShare = figure.restShare ?? createRandom(seed, 'rest').pick(USUAL_REST_SHARES);
  const eighths = Math.round((barSteps * (1 - restShare)) / STEPS_PER_EIGHTH);
  return Math.min(eighths * STEPS_PER_EIGHTH, barSteps - STEPS_PER_QUARTER);
}

/** The motif's opening with a new last note, held until the rest begins. */
function reply(opening: Sketch[], restStep: number, ending: 'open' | 'closed'): Sketch[] {
  const last = opening[opening.length - 1];
  const height = ending === 'open' ? last.height + 1 : -1;
  return [...opening.slice(0, -1), { ...last, lengthSteps: restStep - last.step, height, ending }];
}

function reachHigher(motif: Sketch[]): Sketch[] {
  const peak = Math.max(...motif.map(({ height }) => height));
  return motif.map((note) => (note.height === peak ? { ...note, height: peak + 1 } : note));
}

/**
 * States the motif, leaves it hanging, states it again and answers it. Both replies stop early,
 * which lets the hook breathe and leaves a Vocal its turn.
 */
export function developMotif(motif: Sketch[], figure: HookFigure, plan: ClipPlan): Sketch[] {
  const restStep = chooseRestStep(figure, plan);
  const opening = motif.filter(({ step }) => step <= restStep - STEPS_PER_EIGHTH);
  return layPasses(plan, (pass) => {
    const isStatement = pass % 2 === 0;
    if (figure.isOstinato) return isStatement ? motif : opening;
    if (isStatement) return pass === PEAK_PASS ? reachHigher(motif) : motif;
    const endsHook = (pass + 1) % PASSES_PER_HOOK === 0 || pass === plan.passes - 1;
    return reply(opening, restStep, endsHook ? 'closed' : 'open');
  });
}
