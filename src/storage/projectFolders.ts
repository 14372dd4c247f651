import type { ProjectDocument } from '@/src/project/records';

import type { FileStore } from './fileStore';
import { writeManifest } from './manifest';
import { detailsPathOf } from './takes';

export const PROJECTS_FOLDER = 'projects';

/** Folders are built and taken apart here, so that `projects/` never holds half of one. */
const STAGING_FOLDER = 'staging';

export function projectFolder(projectId: string): string {
  return `${PROJECTS_FOLDER}/${projectId}`;
}

/** Never fails: nothing in it is wanted, and the next launch tries again. */
export function clearStaging(files: FileStore): Promise<void> {
  return files.remove(STAGING_FOLDER).catch(() => undefined);
}

async function copyTakes(
  files: FileStore,
  { clips }: ProjectDocument,
  from: string,
  to: string,
): Promise<void> {
  const paths = clips.flatMap(({ audioPath }) =>
    audioPath ? [audioPath, detailsPathOf(audioPath)] : [],
  );
  for (const path of new Set(paths)) {
    // A take that is missing shows as Failed in the copy, as it does in the original.
    if ((await files.sizeBytes(`${from}/${path}`)) === null) continue;
    await files.copyFile(`${from}/${path}`, `${to}/${path}`);
  }
}

/** Adds the whole folder or nothing. A duplicate brings the takes of the project it copies. */
export async function addProjectFolder(
  files: FileStore,
  document: ProjectDocument,
  copiedProjectId?: string,
): Promise<void> {
  const staged = `${STAGING_FOLDER}/${document.project.id}`;
  try {
    if (copiedProjectId) await copyTakes(files, document, projectFolder(copiedProjectId), staged);
    await writeManifest(files, staged, document);
    await files.rename(staged, projectFolder(document.project.id));
  } catch (error) {
    await clearStaging(files);
    throw error;
  }
}

/** The project's folder becomes the staging folder, since a full disk has no room to make one. */
export async function removeProjectFolder(files: FileStore, projectId: string): Promise<void> {
  await clearStaging(files);
  await files.rename(projectFolder(projectId), STAGING_FOLDER);
  await clearStaging(files);
}
