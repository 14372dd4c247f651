import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import type { Hit } from '@/src/composer/rhythm/hits';
import type { Line, Piece } from '@/src/composer/rhythm/notation';
import { playLines } from '@/src/composer/rhythm/playLines';
import { createRandom } from '@/src/music/random';

/** Only these keep time, so only these may fill a busy bar without cluttering it. */
const TIMEKEEPERS: readonly Piece[] = [
  'closedHat',
  'shaker',
  'tambourine',
  'highBongo',
  'woodblock',
];
const DENSITY_PER_WEIGHT = 2;
const WEIGHT_AS_WRITTEN = 0.75;

/** "Hats" brings a piece forward a little, "more hats" a lot, and "fewer hats" thins it out. */
function densityAskedOf(piece: Piece, { controls }: ClipPlan): number {
  const weight = controls.pieces[piece] ?? 0;
  return (weight > 0 ? weight - WEIGHT_AS_WRITTEN : weight) * DENSITY_PER_WEIGHT;
}

/** One piece's hits for the whole loop. */
export function playPiece(
  piece: Piece,
  lines: readonly Line[],
  plan: ClipPlan,
  usualDensity = 0,
): Hit[] {
  const { density, syncopation } = plan.controls.dials;
  const variation = {
    density: usualDensity + density + densityAskedOf(piece, plan),
    syncopation,
    canFill: TIMEKEEPERS.includes(piece),
  };
  return playLines(lines, plan, variation, createRandom(plan.seed, piece));
}
