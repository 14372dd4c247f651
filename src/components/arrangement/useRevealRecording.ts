import { useEffect } from 'react';

import { usePlayback } from '@/src/hooks/usePlayback';
import { useSession } from '@/src/hooks/useSession';
import { songEndBar } from '@/src/project/song/blocks';

import type { Viewport } from './useViewport';

/** A recording is written after the song, so the timeline goes there to show it arrive. */
export function useRevealRecording(viewport: Viewport): void {
  const { project } = useSession();
  const isRecording = usePlayback((state) => state.recording === 'on');
  useEffect(() => {
    if (!isRecording) return;
    viewport.reveal({ startBar: songEndBar(project.getState().blocks), endBar: Infinity });
  }, [isRecording, project, viewport]);
}
