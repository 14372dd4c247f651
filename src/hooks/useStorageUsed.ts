import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { measureStorageUsed, type StorageUsed } from '@/src/storage/storageUsed';

import { useCore } from './useCore';

/** Null until measured. It is measured again when the user comes back from freeing space. */
export function useStorageUsed(): StorageUsed | null {
  const { services, downloader } = useCore();
  const isInForeground = useStore(services.isInForeground);
  const modelStatus = useStore(downloader.store, ({ bundle }) => bundle.status);
  const downloadProblem = useStore(downloader.store, ({ problem }) => problem);
  const [used, setUsed] = useState<StorageUsed | null>(null);

  useEffect(() => {
    measureStorageUsed(services.documents).then(setUsed, () => setUsed(null));
  }, [services, isInForeground, modelStatus, downloadProblem]);

  return used;
}
