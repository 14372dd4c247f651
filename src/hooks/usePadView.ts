import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { padView, subscribeToPadViews, type PadView } from '@/src/actions/padView';
import { useSession } from '@/src/hooks/useSession';
import type { Pad } from '@/src/project/queries';

/** Follows something worked out from the pads, and renders only when it changes. */
export function usePads<Selected>(select: (viewOf: (pad: Pad) => PadView) => Selected): Selected {
  const session = useSession();
  const subscribe = useCallback(
    (onChange: () => void) => subscribeToPadViews(session, onChange),
    [session],
  );
  const selectStable = useShallow(select);
  return useSyncExternalStore(subscribe, () => selectStable((pad) => padView(session, pad)));
}

export function usePadView(pad: Pad): PadView {
  return usePads((viewOf) => viewOf(pad));
}
