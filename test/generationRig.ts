import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEngineChooser } from '@/src/generation/engineChooser';
import { createGeneration, type Generation } from '@/src/generation/generation';
import type { GenerationNeeds } from '@/src/generation/generationNeeds';
import { createNotices } from '@/src/notices/notices';
import { createProjectStore } from '@/src/project/projectStore';
import { clipAt, type Pad } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';
import { createSettings } from '@/src/storage/settings';
import { createTakes } from '@/src/storage/takes';

import { buildProject } from './builders';
import { FakeGenerationEngine } from './fakes/fakeGenerationEngine';
import { MemoryFileStore } from './fakes/memoryFileStore';

/** How long either fake engine takes over a clip. */
export const JOB_MS = 1000;

export const DRUMS: Pad = { row: 0, col: 0 };
export const BASS: Pad = { row: 0, col: 1 };
export const LEAD: Pad = { row: 0, col: 2 };

interface GenerationRig extends GenerationNeeds {
  generation: Generation;
  files: MemoryFileStore;
  preview: FakeGenerationEngine;
  model: FakeGenerationEngine;
  bundlePath: StoreApi<string | null>;
  isInForeground: StoreApi<boolean>;
  isBatteryLow: StoreApi<boolean>;
  clipOn(pad: Pad): Clip | undefined;
  messages(): string[];
  /** Presses the button of the latest notice. */
  undo(): void;
  /** Sweeps as a save of the project would, and counts what is left. */
  countStoredTakes(): Promise<number>;
}

/** Generation for an empty project, on fake engines and a disk in memory. It needs fake timers. */
export function createGenerationRig({ pregenerationOn = false } = {}): GenerationRig {
  const files = new MemoryFileStore();
  const notices = createNotices();
  const settings = createSettings(new MemoryFileStore(), notices);
  void settings.change({ pregenerationOn });
  const project = createProjectStore(buildProject({ bpm: 240 }));
  const takes = createTakes({
    files,
    projectFolder: 'project',
    details: {},
    isNamedByClip: (path) => project.getState().clips.some((clip) => clip.audioPath === path),
  });
  const preview = Object.assign(new FakeGenerationEngine('preview'), { delayMs: JOB_MS });
  const model = Object.assign(new FakeGenerationEngine('model'), { delayMs: JOB_MS });
  const bundlePath = createStore<string | null>(() => null);
  const needs = {
    project,
    takes,
    settings,
    notices,
    engine: createEngineChooser({ bundlePath, preview, loadModel: async () => model }),
    isInForeground: createStore(() => true),
    isBatteryLow: createStore(() => false),
  };

  return {
    ...needs,
    files,
    preview,
    model,
    bundlePath,
    generation: createGeneration(needs),
    clipOn: (pad) => clipAt(project.getState(), pad),
    messages: () => notices.store.getState().map(({ message }) => message),
    undo: () => notices.store.getState().at(-1)?.action?.run(),
    async countStoredTakes() {
      await takes.removeUnused();
      return files.paths().filter((path) => path.endsWith('.wav')).length;
    },
  };
}
