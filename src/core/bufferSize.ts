import { createStore } from 'zustand/vanilla';

import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Settings } from '@/src/storage/settings';
import type { ReadonlyStore } from '@/src/work/stores';

export interface BufferSizeControl {
  /** Resolves with the length in seconds that the system granted. */
  request(seconds: number): Promise<number>;
}

/**
 * Asks the system for the chosen buffer size, and holds what it granted, in frames: null where it
 * refused or cannot be asked. It asks again as playback starts, since iOS grants only then.
 */
export function followBufferSize(
  control: BufferSizeControl | null,
  settings: Settings,
  isPlaying: ReadonlyStore<boolean>,
): ReadonlyStore<number | null> {
  const grantedFrames = createStore<number | null>(() => null);

  function request(): void {
    control?.request(settings.store.getState().bufferSizeFrames / SAMPLE_RATE_HZ).then(
      (seconds) => grantedFrames.setState(Math.round(seconds * SAMPLE_RATE_HZ)),
      () => grantedFrames.setState(null),
    );
  }

  settings.store.subscribe(request);
  isPlaying.subscribe(request);
  request();
  return grantedFrames;
}
