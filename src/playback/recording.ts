import type { RecordedBlock } from '@/src/project/song/songEditor';

import type { Bar } from './barClock';

/** A performance on the grid, as blocks placed by the transport's bar count. */
export interface Recording {
  /** The first bar that is still to be recorded. */
  nextBar: number;
  /** Set when it has ended and is waiting to be handed over. */
  isFinished?: boolean;
  blocks: readonly RecordedBlock[];
}

/** The recording with one more bar. A clip that carries on in its phrase lengthens its block. */
export function recordBar(recording: Recording, { index, launcher, parts }: Bar): Recording {
  if (index < recording.nextBar || launcher.songBar !== null) return recording;
  const blocks = [...recording.blocks];
  for (const { clip, elapsedBars } of parts) {
    const open = blocks.findIndex(
      ({ clipId, startBar, lengthBars, clipOffsetBars }) =>
        startBar + lengthBars === index &&
        clipId === clip.id &&
        clipOffsetBars + lengthBars === elapsedBars,
    );
    if (open >= 0) {
      blocks[open] = { ...blocks[open], lengthBars: blocks[open].lengthBars + 1 };
    } else {
      const { col, id: clipId } = clip;
      blocks.push({ col, clipId, startBar: index, lengthBars: 1, clipOffsetBars: elapsedBars });
    }
  }
  return { nextBar: index + 1, blocks };
}

/** The blocks without the silence before the first of them. */
export function finishedBlocks({ blocks }: Recording): RecordedBlock[] {
  return blocks.map((block) => ({ ...block, startBar: block.startBar - blocks[0].startBar }));
}
