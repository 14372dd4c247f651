import { Directory, Paths } from 'expo-file-system';

import { excludeFromBackup } from '@/modules/backup-exclusion';
import type { FileStore } from '@/src/storage/fileStore';

import { createDeviceFileStore } from './fileStore';

/** All that the app keeps lives in one folder, so that one mark keeps it out of iCloud backups. */
const DATA_FOLDER = 'Padbloom';

export function createDeviceDocuments(): FileStore {
  const root = new Directory(Paths.document, DATA_FOLDER);
  root.create({ idempotent: true });
  excludeFromBackup(root.uri);
  return createDeviceFileStore(root);
}
