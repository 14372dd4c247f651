import { createStore } from 'zustand/vanilla';

import { subscribeToAll, type ReadonlyStore } from '@/src/work/stores';

import { followSession } from './followSession';
import type { Session } from './session';

interface Activity {
  isPlaying: ReadonlyStore<boolean>;
  needsScreenOn: ReadonlyStore<boolean>;
}

/** What the open project is busy with, whichever project that is. */
export function watchActivity(session: ReadonlyStore<Session | null>): Activity {
  const isPlaying = createStore<boolean>(() => false);
  const needsScreenOn = createStore<boolean>(() => false);

  followSession(
    session,
    ({ playback, exporter }, listener) =>
      subscribeToAll([playback.store, exporter.store], listener),
    () => {
      const open = session.getState();
      isPlaying.setState(open?.playback.store.getState().isRunning ?? false);
      needsScreenOn.setState(
        isPlaying.getState() || open?.exporter.store.getState().status === 'running',
      );
    },
  );
  return { isPlaying, needsScreenOn };
}
