import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/src/work/stores';

import { changeProject, type ProjectEdit } from './edits';
import type { ProjectDocument } from './records';

/** The open project. Storage, playback and the screens all follow it. */
export interface ProjectStore extends ReadonlyStore<ProjectDocument> {
  edit(change: ProjectEdit): void;
  /** For what the user did not do, such as pre-generation: the modified date stays as it is. */
  editInBackground(change: ProjectEdit): void;
}

export function createProjectStore(document: ProjectDocument): ProjectStore {
  const { getState, getInitialState, subscribe, setState } = createStore(() => document);
  return {
    getState,
    getInitialState,
    subscribe,
    edit(change) {
      const changed = change(getState());
      if (changed === getState()) return;
      setState(changeProject({ updatedAt: new Date().toISOString() })(changed), true);
    },
    editInBackground(change) {
      setState(change, true);
    },
  };
}
