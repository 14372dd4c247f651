import { useState } from 'react';

import { usePlayback } from '@/src/hooks/usePlayback';
import { useProject } from '@/src/hooks/useSession';
import type { PlaybackState } from '@/src/playback/playbackState';

import { isGridSilent } from './isGridSilent';

type Source = 'grid' | 'song';

const SOURCE_SHOWN_BY_VIEW: Partial<Record<string, Source>> = { index: 'grid', arrange: 'song' };

function playingSource(state: PlaybackState): Source | undefined {
  if (state.song !== 'stopped') return 'song';
  return isGridSilent(state) ? undefined : 'grid';
}

/**
 * Whether Play starts the song rather than the grid. The mixer shows neither, so there it carries on
 * with the one that was last heard or seen.
 */
export function usePlaysSong(view: string): boolean {
  const hasSong = useProject(({ blocks }) => blocks.length > 0);
  const playing = usePlayback(playingSource);
  const [lastSource, setLastSource] = useState<Source>('grid');
  const source = SOURCE_SHOWN_BY_VIEW[view] ?? playing ?? lastSource;
  if (source !== lastSource) setLastSource(source);
  return hasSong && source === 'song';
}
