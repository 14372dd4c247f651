import type { Work } from '@/src/work/work';

import { inFrameBlocks } from '../frameBlocks';
import type { StereoAudio } from '../stereoAudio';

/** How a loop's energy moves, in cells of under 3 ms. */
export interface Outline {
  /** Each cell's energy with the lows left out, which is where attacks show. */
  edgeEnergies: Float32Array;
  /** The RMS level of a passage, in no particular unit. The passage may cross the seam. */
  levelAt(startFrame: number, frames: number): number;
}

export const CELL_FRAMES = 128;
/** Energy can be told from a sample of the samples. */
export const PROBE_SPACING_FRAMES = 8;

const CELLS_PER_BLOCK = 512;

function measureCell({ left, right }: StereoAudio, cell: number): { energy: number; edge: number } {
  const startFrame = cell * CELL_FRAMES;
  const endFrame = Math.min(left.length, startFrame + CELL_FRAMES);
  const frameBefore = (startFrame > 0 ? startFrame : left.length) - PROBE_SPACING_FRAMES;
  let previous = left[frameBefore] + right[frameBefore];
  let energy = 0;
  let edge = 0;
  for (let frame = startFrame; frame < endFrame; frame += PROBE_SPACING_FRAMES) {
    const sample = left[frame] + right[frame];
    const change = sample - previous;
    energy += sample * sample;
    edge += change * change;
    previous = sample;
  }
  return { energy, edge };
}

export function* measureOutline(loop: StereoAudio): Work<Outline> {
  const cells = Math.ceil(loop.left.length / CELL_FRAMES);
  const edgeEnergies = new Float32Array(cells);
  const runningEnergies = new Float64Array(cells + 1);
  yield* inFrameBlocks(cells, CELLS_PER_BLOCK, (startCell, endCell) => {
    for (let cell = startCell; cell < endCell; cell += 1) {
      const { energy, edge } = measureCell(loop, cell);
      edgeEnergies[cell] = edge;
      runningEnergies[cell + 1] = runningEnergies[cell] + energy;
    }
  });

  function energyBefore(cell: number): number {
    return Math.floor(cell / cells) * runningEnergies[cells] + runningEnergies[cell % cells];
  }

  function levelAt(startFrame: number, frames: number): number {
    const first = Math.floor(startFrame / CELL_FRAMES);
    const count = Math.floor(frames / CELL_FRAMES) + 1;
    return Math.sqrt((energyBefore(first + count) - energyBefore(first)) / count);
  }

  return { edgeEnergies, levelAt };
}
