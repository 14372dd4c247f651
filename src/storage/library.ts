import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { explain, ExplainedError } from '@/src/notices/explain';
import { afterRestart } from '@/src/project/afterRestart';
import { copyProject, nameForCopy } from '@/src/project/copyProject';
import { changeProject } from '@/src/project/edits';
import type { Project, ProjectDocument } from '@/src/project/records';
import type { ReadonlyStore } from '@/src/work/stores';

import { readManifest, readProjectRecord, writeManifest } from './manifest';
import { openProject, type OpenProject, type StorageNeeds } from './openProject';
import {
  addProjectFolder,
  clearStaging,
  projectFolder,
  PROJECTS_FOLDER,
  removeProjectFolder,
} from './projectFolders';

const MS_PER_MINUTE = 60_000;

/** A row of the list. One that cannot be opened has a `problem`, and may have no `project`. */
export interface LibraryEntry {
  id: string;
  project: Project | null;
  problem: string | null;
}

/** The stored projects. Calls go one at a time, and an open project is changed through its store. */
export interface Library {
  /** Most recently modified first. */
  entries: ReadonlyStore<LibraryEntry[]>;
  load(): Promise<void>;
  add(document: ProjectDocument): Promise<void>;
  open(id: string): Promise<OpenProject>;
  rename(id: string, name: string): Promise<void>;
  /** An open project is copied as it is in memory, since its manifest may be half way through a save. */
  duplicate(id: string, openDocument?: ProjectDocument): Promise<void>;
  remove(id: string): Promise<void>;
}

function newestFirst(first: LibraryEntry, second: LibraryEntry): number {
  const modifiedMs = ({ project }: LibraryEntry): number =>
    project ? Date.parse(project.updatedAt) : 0;
  return modifiedMs(second) - modifiedMs(first);
}

function shownInList({ name, bpm, keyRoot, keyMode, updatedAt }: Project): unknown[] {
  return [name, bpm, keyRoot, keyMode, Math.floor(Date.parse(updatedAt) / MS_PER_MINUTE)];
}

export function createLibrary(needs: StorageNeeds): Library {
  const { files } = needs;
  const entries = createStore<LibraryEntry[]>(() => []);

  function entryOf(id: string): LibraryEntry | undefined {
    return entries.getState().find((entry) => entry.id === id);
  }

  function entriesWithout(id: string): LibraryEntry[] {
    return entries.getState().filter((entry) => entry.id !== id);
  }

  function list(id: string, project: Project | null, problem: string | null = null): void {
    entries.setState([{ id, project, problem }, ...entriesWithout(id)].sort(newestFirst), true);
  }

  /** A dragged fader edits the project every frame, which must not redraw the list. */
  function followEdit(id: string, project: Project): void {
    const listed = entryOf(id)?.project;
    // Work that winds down after its project has been deleted must not list it again.
    if (!listed) return;
    const isFirst = entries.getState()[0].id === id;
    if (!isFirst || !shallow(shownInList(listed), shownInList(project))) list(id, project);
  }

  async function readEntry(id: string): Promise<LibraryEntry> {
    try {
      return { id, project: await readProjectRecord(files, projectFolder(id)), problem: null };
    } catch (error) {
      return { id, project: null, problem: explain(error) };
    }
  }

  return {
    entries,
    async load() {
      const found = await Promise.all((await files.list(PROJECTS_FOLDER)).map(readEntry));
      entries.setState(found.sort(newestFirst), true);
      await clearStaging(files);
    },
    async add(document) {
      await addProjectFolder(files, document);
      list(document.project.id, document.project);
    },
    async open(id) {
      const entry = entryOf(id);
      if (!entry) throw new ExplainedError('It is no longer on this device.');
      try {
        const opened = await openProject(needs, projectFolder(id));
        list(id, opened.project.getState().project);
        opened.project.subscribe(({ project }, before) => {
          if (project !== before.project) followEdit(id, project);
        });
        return opened;
      } catch (error) {
        list(id, entry.project, explain(error));
        throw error;
      }
    },
    async rename(id, name) {
      const rename = changeProject({ name, updatedAt: new Date().toISOString() });
      const renamed = rename(await readManifest(files, projectFolder(id)));
      await writeManifest(files, projectFolder(id), renamed);
      list(id, renamed.project);
    },
    async duplicate(id, openDocument) {
      const original = afterRestart(openDocument ?? (await readManifest(files, projectFolder(id))));
      const takenNames = entries.getState().flatMap(({ project }) => project?.name ?? []);
      const copy = copyProject(original, nameForCopy(original.project.name, takenNames));
      await addProjectFolder(files, copy, id);
      list(copy.project.id, copy.project);
    },
    async remove(id) {
      await removeProjectFolder(files, id);
      entries.setState(entriesWithout(id), true);
    },
  };
}
