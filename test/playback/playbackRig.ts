import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioEngine } from '@/src/audio/audioEngine';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { encodeClipWav } from '@/src/dsp/wav';
import { barsToFrames } from '@/src/music/time';
import { createNotices, type Notices } from '@/src/notices/notices';
import { createPlayback, type Playback } from '@/src/playback/playback';
import { playStateOf, type PlayState } from '@/src/playback/playbackState';
import { addClip } from '@/src/project/edits';
import type { ProjectChoices } from '@/src/project/newProject';
import { createProjectStore, type ProjectStore } from '@/src/project/projectStore';
import { timingOf, type LoadedClip, type Pad } from '@/src/project/queries';
import { createSongEditor } from '@/src/project/song/songEditor';
import type { FileStore } from '@/src/storage/fileStore';
import { createTakes, type Takes } from '@/src/storage/takes';
import { runToEnd } from '@/src/work/work';
import { buildClip, buildProject } from '@/test/builders';
import { MemoryFileStore } from '@/test/fakes/memoryFileStore';

const PROJECT_FOLDER = 'project';

/** Playback with a real project store and real takes around it. */
export interface PlaybackRig {
  playback: Playback;
  project: ProjectStore;
  takes: Takes;
  files: FileStore;
  notices: Notices;
  isInForeground: StoreApi<boolean>;
  /** Stores a take of the right length and puts its clip on a pad. Clips are one bar unless told. */
  addClip(
    fields: Pad & Partial<LoadedClip>,
    loop: (frames: number) => StereoAudio,
  ): Promise<LoadedClip>;
  /** From now on, reading a take takes this long. */
  delayReads(delayMs: number): void;
  pathOf(clip: LoadedClip): string;
  stateOf(clip: LoadedClip): PlayState;
}

export function createPlaybackRig(
  audio: AudioEngine,
  choices: Partial<ProjectChoices> = {},
  files: FileStore = new MemoryFileStore(),
): PlaybackRig {
  const project = createProjectStore(buildProject(choices));
  const notices = createNotices();
  const isInForeground = createStore<boolean>(() => true);
  const takes = createTakes({
    files,
    projectFolder: PROJECT_FOLDER,
    details: {},
    isNamedByClip: () => true,
  });
  const playback = createPlayback({
    audio,
    project,
    takes,
    notices,
    isInForeground,
    yieldToScreen: () => Promise.resolve(),
    onRecorded: createSongEditor(project).appendRecording,
  });

  return {
    playback,
    project,
    takes,
    files,
    notices,
    isInForeground,
    async addClip(fields, loop) {
      const document = project.getState();
      const frames = barsToFrames(fields.bars ?? 1, timingOf(document.project));
      const wav = runToEnd(encodeClipWav(loop(frames)));
      const { audioPath } = await takes.save(wav, { notes: [], peaks: [] });
      const clip = buildClip(document, { bars: 1, ...fields, audioPath });
      project.edit(addClip(clip));
      return clip;
    },
    delayReads(delayMs) {
      const readBytes = files.readBytes.bind(files);
      files.readBytes = async (path) => {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        return readBytes(path);
      };
    },
    pathOf: ({ audioPath }) => `${PROJECT_FOLDER}/${audioPath}`,
    stateOf: ({ id }) => playStateOf(playback.store.getState(), id),
  };
}
