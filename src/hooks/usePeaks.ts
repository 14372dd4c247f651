import { useStore } from 'zustand';

import { useSession } from './useSession';

const NO_PEAKS: readonly number[] = [];

/** The waveform of one of the open project's takes. */
export function usePeaks(audioPath: string | null): readonly number[] {
  return useStore(
    useSession().takes.details,
    (details) => (audioPath === null ? undefined : details[audioPath]?.peaks) ?? NO_PEAKS,
  );
}
