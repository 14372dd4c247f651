import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { roomForExportBytes } from '@/src/export/exportFolder';
import { useCore } from '@/src/hooks/useCore';

/**
 * The space that an export may take, looked up again when the user comes back from freeing some.
 * Until it is known it stops nothing, since the export itself checks before it writes.
 */
export function useRoomBytes(): number {
  const { cache, isInForeground } = useCore().services;
  const isBack = useStore(isInForeground);
  const [roomBytes, setRoomBytes] = useState(Infinity);
  useEffect(() => {
    if (isBack) roomForExportBytes(cache).then(setRoomBytes, () => setRoomBytes(Infinity));
  }, [cache, isBack]);
  return roomBytes;
}
