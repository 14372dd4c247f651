import type { ArrangementBlock } from '@/src/project/records';

/** How long a block's clip has been looping at the start of a bar of the song. */
export function elapsedBarsInBlock(block: ArrangementBlock, songBar: number): number {
  return block.clipOffsetBars + songBar - block.startBar;
}
