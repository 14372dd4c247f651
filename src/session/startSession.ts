import type { AudioEngine } from '@/src/audio/audioEngine';
import { createExporter } from '@/src/export/exporter';
import type { ShareSheet } from '@/src/export/shareSheet';
import { createGeneration } from '@/src/generation/generation';
import type { GenerationNeeds } from '@/src/generation/generationNeeds';
import { createPlayback } from '@/src/playback/playback';
import { createSongEditor } from '@/src/project/song/songEditor';
import type { FileStore } from '@/src/storage/fileStore';
import type { OpenProject } from '@/src/storage/openProject';
import { subscribeToAll } from '@/src/work/stores';
import type { YieldToScreen } from '@/src/work/work';

import { keepRecording } from './keepRecording';
import type { RunningSession } from './workspace';

interface SessionNeeds extends Omit<GenerationNeeds, 'project' | 'takes'> {
  audio: AudioEngine;
  cache: FileStore;
  share: ShareSheet;
  yieldToScreen: YieldToScreen;
}

export function startSession(
  appNeeds: SessionNeeds,
  { project, takes, autosave }: OpenProject,
): RunningSession {
  const needs = { ...appNeeds, project, takes };
  const song = createSongEditor(project);
  const playback = createPlayback({
    ...needs,
    onRecorded: (blocks) => keepRecording(song, needs.notices, blocks),
  });
  const generation = createGeneration(needs);
  const exporter = createExporter(needs);

  // Timers stop in the background, where the app may be ended. Autosave reports its own failures.
  const stopSavingInBackground = subscribeToAll([needs.isInForeground, project], () => {
    if (!needs.isInForeground.getState()) autosave.flush().catch(() => undefined);
  });

  return {
    session: { project, takes, song, playback, generation, exporter },
    end() {
      stopSavingInBackground();
      exporter.dispose();
      generation.dispose();
      playback.dispose();
    },
  };
}
