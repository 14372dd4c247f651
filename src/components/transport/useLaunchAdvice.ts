import { useEffect } from 'react';

import { useCore } from '@/src/hooks/useCore';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSession } from '@/src/hooks/useSession';
import type { Notice } from '@/src/notices/notices';

import { isGridSilent } from './isGridSilent';

/** Returns a function that gives the advice if the grid is silent. A launch takes it away again. */
export function useLaunchAdvice(advice: Notice): () => void {
  const { notices } = useCore();
  const { playback } = useSession();
  const isSilent = usePlayback(isGridSilent);

  useEffect(() => {
    if (!isSilent) notices.dismiss(advice);
  }, [advice, isSilent, notices]);

  return () => {
    if (isGridSilent(playback.store.getState())) notices.show(advice);
  };
}
