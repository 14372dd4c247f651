import { useState } from 'react';

import { useEveryFrame } from '@/src/hooks/useEveryFrame';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSession } from '@/src/hooks/useSession';
import type { Playback } from '@/src/playback/playback';
import { isSounding } from '@/src/playback/playStates';

/** Both count from 0. */
interface BeatCount {
  bar: number;
  beat: number;
}

function readBeatCount(playback: Playback): BeatCount | null {
  const position = playback.position();
  if (!position) return null;
  const isSongHeard = isSounding(playback.store.getState().song);
  return {
    bar: isSongHeard ? Math.floor(playback.songPosition()) : position.bar,
    beat: position.beat,
  };
}

/** The bar and beat being heard, or null while stopped. It renders once a beat, never per frame. */
export function useBeatCount(): BeatCount | null {
  const { playback } = useSession();
  const isRunning = usePlayback((state) => state.isRunning);
  const [count, setCount] = useState<BeatCount | null>(null);

  useEveryFrame(() => {
    const heard = readBeatCount(playback);
    if (heard?.bar !== count?.bar || heard?.beat !== count?.beat) setCount(heard);
  }, isRunning);

  return count;
}
