import { GRID_COLUMNS, GRID_ROWS } from '@/src/project/limits';
import { clipAt, type Pad } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';

const PAD_COUNT = GRID_ROWS * GRID_COLUMNS;

/** Pads in reading order, going round from the last pad to the first. */
function padsFrom({ row, col }: Pad, count: number): Pad[] {
  return Array.from({ length: count }, (_, offset) => {
    const index = (row * GRID_COLUMNS + col + offset) % PAD_COUNT;
    return { row: Math.floor(index / GRID_COLUMNS), col: index % GRID_COLUMNS };
  });
}

/** The first empty pad of the row last used or, if it is full, the first from the pad below. */
export function likelyNextPad(document: ProjectDocument, { row, col }: Pad): Pad | undefined {
  return [
    ...padsFrom({ row, col: 0 }, GRID_COLUMNS),
    ...padsFrom({ row: row + 1, col }, PAD_COUNT),
  ].find((pad) => !clipAt(document, pad));
}
