import { explain } from '@/src/notices/explain';
import type { Notice, Notices } from '@/src/notices/notices';
import { createProjectStore, type ProjectStore } from '@/src/project/projectStore';
import type { ProjectDocument } from '@/src/project/records';
import type { YieldToScreen } from '@/src/work/work';

import { startAutosave, type Autosave } from './autosave';
import type { FileStore } from './fileStore';
import { loadProject } from './loadProject';
import { writeManifest } from './manifest';
import { createTakes, type Takes } from './takes';

export interface StorageNeeds {
  files: FileStore;
  notices: Notices;
  yieldToScreen: YieldToScreen;
}

/** A project in memory, saved on every change until its autosave is stopped. */
export interface OpenProject {
  project: ProjectStore;
  takes: Takes;
  autosave: Autosave;
  /** Whether anything of the user's own is unsaved. Background work, such as pre-generation, is not. */
  hasUnsavedEdits(): boolean;
}

function namesTake({ clips }: ProjectDocument, audioPath: string | null): boolean {
  return clips.some((clip) => clip.audioPath === audioPath);
}

export async function openProject(
  { files, notices, yieldToScreen }: StorageNeeds,
  folder: string,
): Promise<OpenProject> {
  const { document, details } = await loadProject(files, folder, yieldToScreen);
  const project = createProjectStore(document);
  let saved = document;
  let beingSaved = document;
  let unsavedNotice: Notice | undefined;

  // A take goes only after the manifest that drops it is safely written.
  const takes = createTakes({
    files,
    projectFolder: folder,
    details,
    isNamedByClip: (audioPath) =>
      [saved, beingSaved, project.getState()].some((version) => namesTake(version, audioPath)),
  });
  await takes.removeUnused();

  async function save(changed: ProjectDocument): Promise<void> {
    beingSaved = changed;
    await writeManifest(files, folder, changed);
    const haveClipsChanged = changed.clips !== saved.clips;
    saved = changed;
    if (unsavedNotice) notices.dismiss(unsavedNotice);
    unsavedNotice = undefined;
    if (haveClipsChanged) await takes.removeUnused();
  }

  // Only the user's edits move the modified date, and so replace the project record.
  const hasUnsavedEdits = (): boolean => project.getState().project !== saved.project;

  function onFailure(error: unknown): void {
    if (!hasUnsavedEdits()) return;
    unsavedNotice = {
      tone: 'problem',
      message: `Your latest changes are not saved yet. ${explain(error)}`,
    };
    notices.show(unsavedNotice);
  }

  const autosave = startAutosave({ store: project, save, onFailure });
  return { project, takes, autosave, hasUnsavedEdits };
}
