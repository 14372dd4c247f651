import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { changeProject } from '@/src/project/edits';
import type { ProjectStore } from '@/src/project/projectStore';
import type { ArrangementBlock, Project } from '@/src/project/records';
import type { ReadonlyStore } from '@/src/work/stores';

const MAX_UNDO_STEPS = 200;

/** The part of a project that Undo covers. */
interface Song {
  blocks: ArrangementBlock[];
  loopRegion: Project['loopRegion'];
}

export interface SongHistory {
  store: ReadonlyStore<{ canUndo: boolean; canRedo: boolean }>;
  /** Makes the changes as one step. Changes that alter nothing make no step. */
  commit(changes: Partial<Song>): void;
  undo(): void;
  redo(): void;
}

function isSameSong(first: Song, second: Song): boolean {
  return (
    shallow(first.loopRegion, second.loopRegion) &&
    first.blocks.length === second.blocks.length &&
    first.blocks.every((block, index) => shallow(block, second.blocks[index]))
  );
}

export function createSongHistory(project: ProjectStore): SongHistory {
  const store = createStore(() => ({ canUndo: false, canRedo: false }));
  const earlier: Song[] = [];
  const later: Song[] = [];

  function currentSong(): Song {
    const document = project.getState();
    return { blocks: document.blocks, loopRegion: document.project.loopRegion };
  }

  function withoutDeletedClips(song: Song): Song {
    const clipIds = new Set(project.getState().clips.map((clip) => clip.id));
    return { ...song, blocks: song.blocks.filter((block) => clipIds.has(block.clipId)) };
  }

  /** Passes over steps that only touched clips deleted since, so that Undo never seems dead. */
  function nextStepIndex(steps: Song[]): number {
    return steps.findLastIndex((step) => !isSameSong(withoutDeletedClips(step), currentSong()));
  }

  function publish(): void {
    const state = { canUndo: nextStepIndex(earlier) >= 0, canRedo: nextStepIndex(later) >= 0 };
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function show({ blocks, loopRegion }: Song): void {
    project.edit((document) => changeProject({ loopRegion })({ ...document, blocks }));
    publish();
  }

  function travel(from: Song[], to: Song[]): void {
    const index = nextStepIndex(from);
    if (index < 0) return;
    const [song] = from.splice(index);
    to.push(currentSong());
    show(withoutDeletedClips(song));
  }

  project.subscribe((document, before) => {
    if (document.clips !== before.clips) publish();
  });

  return {
    store,
    commit(changes) {
      const song = { ...currentSong(), ...changes };
      if (isSameSong(song, currentSong())) return;
      earlier.push(currentSong());
      if (earlier.length > MAX_UNDO_STEPS) earlier.shift();
      later.length = 0;
      show(song);
    },
    undo: () => travel(earlier, later),
    redo: () => travel(later, earlier),
  };
}
