/** The order in which a song's bars are played, and what each one holds. */
import type { ArrangementBlock, ProjectDocument } from '@/src/project/records';
import { overlaps, songEndBar, type BarRange } from '@/src/project/song/blocks';

function activeLoop({ project: { loopRegion } }: ProjectDocument): BarRange | null {
  return loopRegion?.enabled ? loopRegion : null;
}

/** A loop may reach past the last block. */
function playedEndBar(document: ProjectDocument): number {
  return Math.max(songEndBar(document.blocks), activeLoop(document)?.endBar ?? 0);
}

/** A playhead past the end starts over. Null when there is no song. */
export function firstSongBar(document: ProjectDocument, playheadBar: number): number | null {
  if (document.blocks.length === 0) return null;
  return playheadBar < playedEndBar(document) ? playheadBar : (activeLoop(document)?.startBar ?? 0);
}

/** Null at the end of the song. */
export function songBarAfter(document: ProjectDocument, songBar: number): number | null {
  const loop = activeLoop(document);
  if (songBar + 1 === loop?.endBar) return loop.startBar;
  return songBar + 1 < playedEndBar(document) ? songBar + 1 : null;
}

export function blocksInBar({ blocks }: ProjectDocument, songBar: number): ArrangementBlock[] {
  const bar = { startBar: songBar, endBar: songBar + 1 };
  return blocks.filter((block) => overlaps(block, bar));
}

/** The blocks of this bar and of the bars played after it, soonest first. */
export function blocksAhead(
  document: ProjectDocument,
  songBar: number | null,
  bars: number,
): ArrangementBlock[] {
  if (songBar === null || bars === 0) return [];
  const later = blocksAhead(document, songBarAfter(document, songBar), bars - 1);
  return [...blocksInBar(document, songBar), ...later];
}

/** How long a block's clip has been looping at the start of a bar of the song. */
export function elapsedBarsInBlock(block: ArrangementBlock, songBar: number): number {
  return block.clipOffsetBars + songBar - block.startBar;
}
