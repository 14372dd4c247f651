import { newId } from '@/src/project/identifiers';
import type { ArrangementBlock, Clip } from '@/src/project/records';

export function buildBlock(
  clip: Clip,
  startBar: number,
  lengthBars: number,
  clipOffsetBars = 0,
): ArrangementBlock {
  const { id: clipId, projectId, col } = clip;
  return { id: newId(), projectId, col, clipId, startBar, lengthBars, clipOffsetBars };
}
