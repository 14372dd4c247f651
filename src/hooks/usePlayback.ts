import { useStore } from 'zustand';

import type { PlaybackState } from '@/src/playback/playbackState';

import { useSession } from './useSession';

/** Follows one part of what the open project is playing. */
export function usePlayback<Selected>(select: (state: PlaybackState) => Selected): Selected {
  return useStore(useSession().playback.store, select);
}
