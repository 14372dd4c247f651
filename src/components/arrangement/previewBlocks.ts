import type { ArrangementBlock, Clip } from '@/src/project/records';
import { placeBlock, withRange } from '@/src/project/song/blocks';

import type { Drop } from './useDrag';

/** A drag that keeps a block's length moves it. Any other resizes it. */
export function isMove(block: ArrangementBlock, { range }: Drop): boolean {
  return range.endBar - range.startBar === block.lengthBars;
}

function droppedBlocks(blocks: ArrangementBlock[], clips: Clip[], drop: Drop): ArrangementBlock[] {
  const { subject, range } = drop;
  const { startBar, endBar } = range;
  if (subject.kind === 'block') {
    return blocks
      .filter((block) => block.id === subject.blockId)
      .map((block) => (isMove(block, drop) ? { ...block, startBar } : withRange(block, range)));
  }
  if (subject.kind !== 'clips') return [];
  const span = { startBar, lengthBars: endBar - startBar, clipOffsetBars: 0 };
  return clips
    .filter((clip) => subject.clipIds.includes(clip.id))
    .map(({ id, projectId, col }) => ({ id, projectId, col, clipId: id, ...span }));
}

/** The song as it will be if the finger lifts now, with what lies underneath already trimmed. */
export function previewBlocks(
  blocks: ArrangementBlock[],
  clips: Clip[],
  drop: Drop | null,
): ArrangementBlock[] {
  return drop ? droppedBlocks(blocks, clips, drop).reduce(placeBlock, blocks) : blocks;
}
