import type { FileStore } from './fileStore';
import { PROJECTS_FOLDER } from './projectFolders';

export interface StorageUsed {
  projectsBytes: number;
  freeBytes: number;
}

export async function measureStorageUsed(documents: FileStore): Promise<StorageUsed> {
  return {
    projectsBytes: (await documents.sizeBytes(PROJECTS_FOLDER)) ?? 0,
    freeBytes: await documents.freeBytes(),
  };
}
