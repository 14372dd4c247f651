import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatBytes } from '@/src/components/format';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { useCore } from '@/src/hooks/useCore';
import { useStorageUsed } from '@/src/hooks/useStorageUsed';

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
