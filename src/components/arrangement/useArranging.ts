import { useMemo } from 'react';

import type { Core } from '@/src/core/core';
import { useCore } from '@/src/hooks/useCore';
import { useSession } from '@/src/hooks/useSession';
import { MAX_SONG_BARS } from '@/src/project/limits';
import type { ArrangementBlock, Clip } from '@/src/project/records';
import { changedBlocks, overlaps, rangeOf, songEndBar } from '@/src/project/song/blocks';
import { SONG_FULL_MESSAGE } from '@/src/project/song/songEditor';
import type { Session } from '@/src/session/session';

import type { Spot } from './hitTest';
import { isMove } from './previewBlocks';
import type { Drop } from './useDrag';
import type { Viewport } from './useViewport';

type Select = (blockId: string | null) => void;

/** What the timeline's gestures, buttons and screen-reader actions all come down to. */
export interface Arranging {
  /** Selects a block that no finger is on, and scrolls to it. */
  pick(block: ArrangementBlock): void;
  tap(spot: Spot): void;
  /** A drag has started, or reached another bar. */
  snap(drop: Drop): void;
  drop(drop: Drop): void;
  /** A drop that no finger is on, so it is scrolled into view. */
  nudge(drop: Drop): void;
  /** A scene goes after the song. A clip goes after its own lane, so that tapped clips stack up. */
  append(clips: readonly Clip[], after: 'song' | 'lane'): void;
  duplicate(blockId: string): void;
  remove(blockId: string): void;
  undo(): void;
  redo(): void;
}

function createArranging(
  core: Core,
  session: Session,
  viewport: Viewport,
  select: Select,
): Arranging {
  const { project, song, playback } = session;
  const { haptics } = core.services;

  function reveal(block: ArrangementBlock): void {
    viewport.reveal(rangeOf(block));
    viewport.revealLane(block.col);
  }

  function showAdded(block: ArrangementBlock | undefined): void {
    if (!block) return core.notices.show({ tone: 'problem', message: SONG_FULL_MESSAGE });
    haptics('light');
    reveal(block);
  }

  /** An undo that happens out of sight looks like one that did nothing. */
  function showingChange(step: () => void): void {
    const before = project.getState().blocks;
    step();
    const changed = changedBlocks(before, project.getState().blocks);
    const inView = { startBar: viewport.barAt(0), endBar: viewport.barAt(viewport.size.width) };
    if (changed.length === 0 || changed.some((block) => overlaps(block, inView))) return;
    viewport.reveal(rangeOf(changed[0]));
  }

  function dropBlock(blockId: string, drop: Drop): void {
    const block = project.getState().blocks.find(({ id }) => id === blockId);
    if (block && isMove(block, drop)) song.moveBlock(blockId, drop.range.startBar);
    else song.resizeBlock(blockId, drop.range);
  }

  function placeClips(clips: readonly Clip[], startBar: number): void {
    const added = song.placeClips(clips, startBar);
    select(added.length === 1 ? added[0].id : null);
    showAdded(added.at(0));
  }

  function drop({ subject, range }: Drop): void {
    if (subject.kind === 'playhead') playback.seek(range.startBar);
    else if (subject.kind === 'loop') song.setLoopRegion(range);
    else if (subject.kind === 'block') dropBlock(subject.blockId, { subject, range });
    else
      placeClips(
        project.getState().clips.filter(({ id }) => subject.clipIds.includes(id)),
        range.startBar,
      );
  }

  function tap({ row, bar }: Spot): void {
    const {
      blocks,
      project: { loopRegion },
    } = project.getState();
    const tappedBar = { startBar: Math.floor(bar), endBar: Math.floor(bar) + 1 };
    const isInLoop = loopRegion && bar >= loopRegion.startBar && bar < loopRegion.endBar;
    haptics('selection');
    if (typeof row === 'number') {
      select(blocks.find((block) => block.col === row && overlaps(block, tappedBar))?.id ?? null);
    } else if (row === 'loopStrip' && isInLoop) {
      song.toggleLoop();
    } else {
      playback.seek(Math.min(tappedBar.startBar, MAX_SONG_BARS - 1));
    }
  }

  return {
    tap,
    drop,
    remove: song.deleteBlock,
    undo: () => showingChange(song.undo),
    redo: () => showingChange(song.redo),
    pick(block) {
      select(block.id);
      reveal(block);
    },
    snap({ subject }) {
      haptics('light');
      if (subject.kind === 'block') select(subject.blockId);
    },
    nudge(nudged) {
      drop(nudged);
      viewport.reveal(nudged.range);
    },
    append(clips, after) {
      const earlier = project
        .getState()
        .blocks.filter(({ col }) => after === 'song' || col === clips[0].col);
      placeClips(clips, songEndBar(earlier));
    },
    duplicate(blockId) {
      const copy = song.duplicateBlock(blockId);
      if (copy) select(copy.id);
      showAdded(copy);
    },
  };
}

export function useArranging(viewport: Viewport, select: Select): Arranging {
  const core = useCore();
  const session = useSession();
  return useMemo(
    () => createArranging(core, session, viewport, select),
    [core, session, viewport, select],
  );
}
