import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { padView, subscribeToPadViews, type PadView } from '@/src/actions/padView';
import type { Pad } from '@/src/project/queries';

import { useSession } from './useSession';

/** Renders again only when what this one pad shows has changed. */
export function usePadView(pad: Pad): PadView {
  const session = useSession();
  const viewOf = useShallow((viewed: Pad) => padView(session, viewed));
  return useSyncExternalStore(
    useCallback((onChange) => subscribeToPadViews(session, onChange), [session]),
    () => viewOf(pad),
  );
}
