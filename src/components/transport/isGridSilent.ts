import type { PlaybackState } from '@/src/playback/playbackState';

/** Whether no pad is playing or waiting to. */
export function isGridSilent({ clips }: PlaybackState): boolean {
  return Object.keys(clips).length === 0;
}
