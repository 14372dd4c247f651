import { newId } from '@/src/project/identifiers';
import type { ArrangementBlock } from '@/src/project/records';

/** Bars count from 0, and `endBar` is the first bar after the range. */
export interface BarRange {
  startBar: number;
  endBar: number;
}

type Span = Pick<ArrangementBlock, 'startBar' | 'lengthBars'>;

export function rangeOf({ startBar, lengthBars }: Span): BarRange {
  return { startBar, endBar: startBar + lengthBars };
}

export function overlaps(block: Span, range: BarRange): boolean {
  return block.startBar < range.endBar && block.startBar + block.lengthBars > range.startBar;
}

/** The first bar after the last of these blocks. */
export function songEndBar(blocks: readonly Span[]): number {
  return blocks.reduce((end, block) => Math.max(end, block.startBar + block.lengthBars), 0);
}

export function countBlocksUsing(blocks: readonly ArrangementBlock[], clipId: string): number {
  return blocks.filter((block) => block.clipId === clipId).length;
}

/** The blocks that are new or altered, then the forms that they replaced and those that are gone. */
export function changedBlocks(
  before: ArrangementBlock[],
  after: ArrangementBlock[],
): ArrangementBlock[] {
  const [earlier, later] = [new Set(before), new Set(after)];
  return [
    ...after.filter((block) => !earlier.has(block)),
    ...before.filter((block) => !later.has(block)),
  ];
}

/** Moves a block's edges while its music stays where it is in the song. */
export function withRange(block: ArrangementBlock, range: BarRange): ArrangementBlock {
  return {
    ...block,
    startBar: range.startBar,
    lengthBars: range.endBar - range.startBar,
    clipOffsetBars: block.clipOffsetBars + range.startBar - block.startBar,
  };
}

/** What is left of a block on either side of a range that covers some of it. */
function partsOutside(block: ArrangementBlock, covered: BarRange): ArrangementBlock[] {
  const { startBar, endBar } = rangeOf(block);
  return [
    { startBar, endBar: covered.startBar },
    { startBar: covered.endBar, endBar },
  ]
    .filter((part) => part.endBar > part.startBar)
    .map((part, index) => withRange(index === 0 ? block : { ...block, id: newId() }, part));
}

/** Puts a new or changed block in its lane, trimming or splitting what lies under it. */
export function placeBlock(
  blocks: readonly ArrangementBlock[],
  placed: ArrangementBlock,
): ArrangementBlock[] {
  const covered = rangeOf(placed);
  const result: ArrangementBlock[] = [];
  for (const block of blocks) {
    if (block.id === placed.id) result.push(placed);
    else if (block.col !== placed.col || !overlaps(block, covered)) result.push(block);
    else result.push(...partsOutside(block, covered));
  }
  return result.includes(placed) ? result : [...result, placed];
}
