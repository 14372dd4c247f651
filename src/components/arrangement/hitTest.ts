/** What lies under a finger on the timeline. These run on the UI thread. */
import type { BarRange } from '@/src/project/song/blocks';

import { partAt, type Grab } from './grabs';

export interface BlockOutline extends BarRange {
  id: string;
  col: number;
}

/** What can be touched: the blocks on screen, and the loop region. */
export interface Touchables {
  blocks: BlockOutline[];
  selectedId: string | null;
  loop: BarRange | null;
}

/** A place on the timeline. A lane is known by its column. */
export interface Spot {
  row: 'loopStrip' | 'ruler' | number;
  bar: number;
  barWidth: number;
}

function blockAt({ blocks }: Touchables, { row, bar }: Spot): BlockOutline | undefined {
  'worklet';
  return blocks.find((block) => block.col === row && block.startBar <= bar && bar < block.endBar);
}

function grabBlock(block: BlockOutline | undefined, { row, bar, barWidth }: Spot): Grab | null {
  'worklet';
  if (!block || block.col !== row) return null;
  const part = partAt(block, bar, barWidth);
  return part && { subject: { kind: 'block', blockId: block.id }, part, range: block, atBar: bar };
}

function grabLoop(loop: BarRange | null, { bar, barWidth }: Spot): Grab {
  'worklet';
  const part = loop && partAt(loop, bar, barWidth);
  const range = loop ?? { startBar: bar, endBar: bar };
  return { subject: { kind: 'loop' }, part: part ?? 'new', range, atBar: bar };
}

/**
 * What a drag from this spot takes hold of, or null if it scrolls. A block has to be selected or
 * held first: a full song has no empty place to scroll by.
 */
export function grabAt(touchables: Touchables, spot: Spot, wasHeld: boolean): Grab | null {
  'worklet';
  if (spot.row === 'loopStrip') return grabLoop(touchables.loop, spot);
  if (spot.row === 'ruler') {
    const range = { startBar: 0, endBar: 1 };
    return { subject: { kind: 'playhead' }, part: 'body', range, atBar: 0 };
  }
  const selected = touchables.blocks.find((block) => block.id === touchables.selectedId);
  return grabBlock(selected, spot) ?? (wasHeld ? grabBlock(blockAt(touchables, spot), spot) : null);
}
