import { wrap } from '@/src/music/numbers';
import type { Work } from '@/src/work/work';

import { inFrameBlocks } from '../frameBlocks';
import { loopSlice } from '../loopSlice';
import type { StereoAudio } from '../stereoAudio';
import { LONGEST_CYCLE_FRAMES } from './frames';
import { CELL_FRAMES, PROBE_SPACING_FRAMES, type Outline } from './outline';

/** A whole cycle, or every edge of a low sawtooth would count as an attack. */
const MEMORY_CELLS = Math.ceil(LONGEST_CYCLE_FRAMES / CELL_FRAMES);
/** Energy ratios: 6 dB over what came before, and no more than 50 dB under the loudest. */
const ATTACK_RISE = 4;
const QUIETEST_ATTACK = 1e-5;
/** An attack starts where it first reaches this share of its steepest slope. */
const STARTING_SLOPE_SHARE = 0.3;
const CELLS_PER_BLOCK = 2048;

function isSuddenRise(energies: Float32Array, cell: number): boolean {
  // The cell just before is passed over, since the attack may begin in it.
  for (let back = 2; back <= MEMORY_CELLS; back += 1) {
    if (energies[cell] < ATTACK_RISE * energies[wrap(cell - back, energies.length)]) return false;
  }
  return true;
}

function attackStartFrame(loop: StereoAudio, cell: number): number {
  const startFrame = (cell - 1) * CELL_FRAMES;
  const endFrame = (cell + 1) * CELL_FRAMES;
  const { left, right } = loopSlice(loop, startFrame - PROBE_SPACING_FRAMES, endFrame);
  const slopes = new Float32Array(endFrame - startFrame).map((_, before) => {
    const frame = before + PROBE_SPACING_FRAMES;
    return Math.abs(left[frame] + right[frame] - left[before] - right[before]);
  });
  const startingSlope = Math.max(...slopes) * STARTING_SLOPE_SHARE;
  return wrap(startFrame + slopes.findIndex((slope) => slope >= startingSlope), loop.left.length);
}

/** The frames at which a loop suddenly gets louder: its hits and plucks, and their echoes. */
export function* findAttacks(loop: StereoAudio, { edgeEnergies }: Outline): Work<number[]> {
  const loudest = edgeEnergies.reduce((most, energy) => Math.max(most, energy), 0);
  const attacks: number[] = [];
  let lastAttackCell = -Infinity;
  yield* inFrameBlocks(edgeEnergies.length, CELLS_PER_BLOCK, (startCell, endCell) => {
    for (let cell = startCell; cell < endCell; cell += 1) {
      if (cell - lastAttackCell <= MEMORY_CELLS) continue;
      if (edgeEnergies[cell] <= loudest * QUIETEST_ATTACK) continue;
      if (!isSuddenRise(edgeEnergies, cell)) continue;
      attacks.push(attackStartFrame(loop, cell));
      lastAttackCell = cell;
    }
  });
  return attacks;
}
