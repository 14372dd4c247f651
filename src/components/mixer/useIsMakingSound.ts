import { useStore } from 'zustand';

import { useSession } from '@/src/hooks/useSession';

/** An audition is heard even while the transport is stopped. */
export function useIsMakingSound(): boolean {
  return useStore(
    useSession().playback.store,
    (state) => state.isRunning || state.auditionClipIds.length > 0,
  );
}
