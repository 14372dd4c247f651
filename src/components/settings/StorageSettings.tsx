import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useCore } from '@/src/hooks/useCore';
import { useStorageUsed } from '@/src/hooks/useStorageUsed';

import { formatBytes } from '../format';
import { GroupedList } from '../GroupedList';
import { ListRow } from '../ListRow';

export function StorageSettings(): ReactNode {
  const storage = useStorageUsed();
  const modelBytes = useStore(useCore().downloader.store, ({ bundle }) => bundle.downloadedBytes);
  return (
    <GroupedList
      heading="Storage used"
      footnote="Projects stay on this device and are left out of its backups. Export the songs you want to keep."
    >
      <ListRow
        icon="folder"
        title="Projects"
        value={storage ? formatBytes(storage.projectsBytes) : '…'}
      />
      <ListRow icon="model" title="Model" value={formatBytes(modelBytes)} />
      <ListRow
        icon="storage"
        title="Free space"
        value={storage ? formatBytes(storage.freeBytes) : '…'}
      />
    </GroupedList>
  );
}
