import { createStore } from 'zustand/vanilla';

import { explain, ExplainedError } from '@/src/notices/explain';
import { changeProject } from '@/src/project/edits';
import { drawSeed } from '@/src/project/identifiers';
import { newProject, type ProjectChoices } from '@/src/project/newProject';
import type { Library, LibraryEntry } from '@/src/storage/library';
import type { OpenProject } from '@/src/storage/openProject';
import { createTurnTaker } from '@/src/work/createTurnTaker';
import type { ReadonlyStore } from '@/src/work/stores';

import type { Session } from './session';

/**
 * The user's projects, of which one at a time is open. A call that fails rejects with an error for
 * `explain`, having changed nothing, and the screen that asked shows it.
 */
export interface Workspace {
  projects: ReadonlyStore<LibraryEntry[]>;
  /** It stays open, and playing, until another project is opened or it is deleted. */
  session: ReadonlyStore<Session | null>;
  /** Resolves with the new project's id. */
  create(choices: ProjectChoices): Promise<string>;
  open(id: string): Promise<Session>;
  rename(id: string, name: string): Promise<void>;
  duplicate(id: string): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface RunningSession {
  session: Session;
  end(): void;
}

type Current = RunningSession & OpenProject & { id: string };

export function createWorkspace(
  library: Library,
  startSession: (opened: OpenProject) => RunningSession,
): Workspace {
  const session = createStore<Session | null>(() => null);
  const takeTurn = createTurnTaker();
  let current: Current | null = null;

  async function saveCurrent(): Promise<void> {
    if (!current) return;
    const { name } = current.project.getState().project;
    try {
      await current.autosave.flush();
    } catch (error) {
      if (!current.hasUnsavedEdits()) return;
      throw new ExplainedError(`“${name}” has changes that are not saved yet. ${explain(error)}`);
    }
  }

  async function endCurrent(): Promise<void> {
    if (!current) return;
    current.end();
    // A clip may have finished during the save before this one. It is too late to refuse for it.
    await current.autosave.flush().catch(() => undefined);
    await current.autosave.stop();
    current = null;
  }

  async function open(id: string): Promise<Session> {
    if (current?.id === id) return current.session;
    const opened = await library.open(id);
    // Stopping ends a recording, which has to be in the project before its last save.
    current?.session.playback.stop();
    await saveCurrent();
    await endCurrent();
    current = { id, ...opened, ...startSession(opened) };
    session.setState(current.session, true);
    return current.session;
  }

  async function create(choices: ProjectChoices): Promise<string> {
    const document = newProject(choices, drawSeed());
    await library.add(document);
    return document.project.id;
  }

  async function rename(id: string, name: string): Promise<void> {
    if (current?.id === id) current.project.edit(changeProject({ name }));
    else await library.rename(id, name);
  }

  async function duplicate(id: string): Promise<void> {
    if (current?.id !== id) return library.duplicate(id);
    const { project, takes } = current;
    const document = project.getState();
    // A clip that is regenerated meanwhile would otherwise take its audio with it.
    const held = document.clips.flatMap(({ audioPath }) =>
      audioPath ? takes.hold(audioPath) : [],
    );
    await library.duplicate(id, document).finally(() => held.forEach((take) => take.release()));
  }

  async function remove(id: string): Promise<void> {
    if (current?.id === id) {
      await endCurrent();
      session.setState(null, true);
    }
    await library.remove(id);
  }

  return {
    projects: library.entries,
    session,
    create: (choices) => takeTurn(() => create(choices)),
    open: (id) => takeTurn(() => open(id)),
    rename: (id, name) => takeTurn(() => rename(id, name)),
    duplicate: (id) => takeTurn(() => duplicate(id)),
    remove: (id) => takeTurn(() => remove(id)),
  };
}
