import { useStore } from 'zustand';

import { useSession } from '@/src/hooks/useSession';
import type { Clip } from '@/src/project/records';

/** Whether the preview engine made this clip, and the model could now make it instead. */
export function useCanUpgrade(clip: Clip): boolean {
  const nextSource = useStore(useSession().generation.engineStatus, ({ source }) => source);
  return clip.source === 'preview' && nextSource === 'model';
}
