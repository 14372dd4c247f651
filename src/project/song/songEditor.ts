import { clamp } from '@/src/music/numbers';
import { newId } from '@/src/project/identifiers';
import { MAX_SONG_BARS } from '@/src/project/limits';
import type { ProjectStore } from '@/src/project/projectStore';
import { clipById, playedBars } from '@/src/project/queries';
import type { ArrangementBlock, Clip } from '@/src/project/records';

import { placeBlock, rangeOf, songEndBar, withRange, type BarRange } from './blocks';
import { createSongHistory, type SongHistory } from './songHistory';

export const SONG_FULL_MESSAGE = `A song can be at most ${MAX_SONG_BARS.toLocaleString('en-US')} bars long.`;

/** A stretch of a performance. Its bars count from the start of the recording. */
export type RecordedBlock = Omit<ArrangementBlock, 'id' | 'projectId'>;

/** Each call is one undo step. */
export interface SongEditor {
  history: SongHistory['store'];
  undo(): void;
  redo(): void;
  /** Adds one clip or a scene's clips, and returns their blocks: none if they would not fit. */
  placeClips(clips: readonly Clip[], startBar: number): ArrangementBlock[];
  moveBlock(blockId: string, startBar: number): void;
  resizeBlock(blockId: string, range: BarRange): void;
  /** Puts a copy straight after the block and returns it, or undefined if it would not fit. */
  duplicateBlock(blockId: string): ArrangementBlock | undefined;
  deleteBlock(blockId: string): void;
  /** Sets the region and turns it on. */
  setLoopRegion(range: BarRange): void;
  toggleLoop(): void;
  /** Writes a performance after the end of the song, cut off at the longest a song may be. */
  appendRecording(recorded: readonly RecordedBlock[]): BarRange & { wasCutShort: boolean };
}

/** Clips dropped together all last as long as the longest of them, in whole bars. */
export function dropLengthBars(clips: readonly Clip[]): number {
  return Math.ceil(Math.max(...clips.map(playedBars)));
}

function withinSong(range: BarRange): BarRange {
  const startBar = clamp(range.startBar, 0, MAX_SONG_BARS - 1);
  return { startBar, endBar: clamp(range.endBar, startBar + 1, MAX_SONG_BARS) };
}

export function createSongEditor(project: ProjectStore): SongEditor {
  const { store: history, commit, undo, redo } = createSongHistory(project);

  function blockById(blockId: string): ArrangementBlock | undefined {
    return project.getState().blocks.find((block) => block.id === blockId);
  }

  function place(placed: ArrangementBlock[]): void {
    commit({ blocks: placed.reduce(placeBlock, project.getState().blocks) });
  }

  function add(wanted: RecordedBlock[]): ArrangementBlock[] {
    if (songEndBar(wanted) > MAX_SONG_BARS) return [];
    const projectId = project.getState().project.id;
    const added = wanted.map((block) => ({ ...block, id: newId(), projectId }));
    place(added);
    return added;
  }

  return {
    history,
    undo,
    redo,
    placeClips(clips, startBar) {
      const span = { startBar, lengthBars: dropLengthBars(clips), clipOffsetBars: 0 };
      return add(clips.map(({ id, col }) => ({ clipId: id, col, ...span })));
    },
    moveBlock(blockId, startBar) {
      const block = blockById(blockId);
      if (!block) return;
      place([{ ...block, startBar: clamp(startBar, 0, MAX_SONG_BARS - block.lengthBars) }]);
    },
    resizeBlock(blockId, range) {
      const block = blockById(blockId);
      if (block) place([withRange(block, withinSong(range))]);
    },
    duplicateBlock(blockId) {
      const block = blockById(blockId);
      return block && add([{ ...block, startBar: rangeOf(block).endBar }]).at(0);
    },
    deleteBlock(blockId) {
      commit({ blocks: project.getState().blocks.filter((block) => block.id !== blockId) });
    },
    setLoopRegion(range) {
      commit({ loopRegion: { ...withinSong(range), enabled: true } });
    },
    toggleLoop() {
      const { loopRegion } = project.getState().project;
      if (loopRegion) commit({ loopRegion: { ...loopRegion, enabled: !loopRegion.enabled } });
    },
    appendRecording(recorded) {
      const startBar = songEndBar(project.getState().blocks);
      const roomBars = MAX_SONG_BARS - startBar;
      add(
        recorded
          .filter((block) => block.lengthBars > 0 && block.startBar < roomBars)
          .filter((block) => clipById(project.getState(), block.clipId))
          .map((block) => ({
            ...block,
            startBar: startBar + block.startBar,
            lengthBars: Math.min(block.lengthBars, roomBars - block.startBar),
          })),
      );
      const endBar = songEndBar(project.getState().blocks);
      return { startBar, endBar, wasCutShort: songEndBar(recorded) > roomBars };
    },
  };
}
