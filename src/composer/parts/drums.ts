import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { chartDrums } from '@/src/composer/plan/drumChart';
import type { Dials } from '@/src/composer/prompt/controls';
import { layPasses } from '@/src/composer/rhythm/grid';
import { readHits, type Hit } from '@/src/composer/rhythm/hits';
import { barOf, isDefining, isOptional } from '@/src/composer/rhythm/notation';
import { strike } from '@/src/composer/rhythm/strike';
import { STYLES } from '@/src/composer/styles/styles';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';

import { listenTo } from './listen';
import { playPiece } from './playPiece';

const FILL_CHANCE = 0.6;
const FILL_CHANCE_PER_DENSITY = 0.5;

/** Extra kicks join a Bass that plays with the kick, and leave alone one that plays around it. */
function fitKicksToBass(kicks: Hit[], plan: ClipPlan): Hit[] {
  const bassSteps = listenTo('Bass', plan).map(({ step }) => step);
  if (bassSteps.length === 0) return kicks;
  const defining = kicks.filter(({ symbol }) => isDefining(symbol));
  const doubled = defining.filter(({ step }) => bassSteps.includes(step));
  const isLocked = doubled.length > defining.length / 2;
  return kicks.filter(
    ({ step, symbol }) => !isOptional(symbol) || bassSteps.includes(step) === isLocked,
  );
}

/** "Fills" and "no fills" settle it, however busy or sparse the beat is. */
function chanceOfFill({ fills, density }: Dials): number {
  return FILL_CHANCE + (fills === 0 ? density * FILL_CHANCE_PER_DENSITY : fills);
}

/** A few hits that lead back to the top. The loop comes round too often for more. */
function writeFill(plan: ClipPlan): Note[] {
  const { fills } = STYLES[plan.context.style].Drums;
  const random = createRandom(plan.seed, 'fill');
  const chance = chanceOfFill(plan.controls.dials);
  if (fills.length === 0 || plan.context.bars === 1 || !random.chance(chance)) return [];
  return random.pick(fills).flatMap(([line, piece]) => {
    const hits = readHits([...barOf(line, plan.writtenMeter)]);
    return layPasses(plan, (pass) => (pass === plan.passes - 1 ? hits : [])).flatMap((hit) =>
      strike(hit, piece, plan, plan.seed),
    );
  });
}

/** The style's skeleton, with the ghost notes, hats and pickups that this seed plays. */
export function writeDrums(plan: ClipPlan): Note[] {
  const chart = chartDrums(STYLES[plan.context.style], plan.controls, plan.seed);
  const groove = [...chart].flatMap(([piece, lines]) => {
    const hits = playPiece(piece, lines, plan);
    const fitted = piece === 'kick' ? fitKicksToBass(hits, plan) : hits;
    return fitted.flatMap((hit) => strike(hit, piece, plan, plan.seed));
  });
  return [...groove, ...writeFill(plan)];
}
