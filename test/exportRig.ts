import { createExporter, type Exporter } from '@/src/export/exporter';
import { DEFAULT_EXPORT_CHOICES, type ExportChoices } from '@/src/export/exportPlan';
import type { ProjectChoices } from '@/src/project/newProject';
import type { ArrangementBlock } from '@/src/project/records';

import { FakeShare } from './fakes/fakeShare';
import { MemoryFileStore } from './fakes/memoryFileStore';
import { createOfflineRig } from './playback/offlineAudio';
import { readWav, type ReadWav } from './readWav';

type ExportRig = ReturnType<typeof createOfflineRig> & {
  exporter: Exporter;
  cache: MemoryFileStore;
  share: FakeShare;
  setBlocks(...blocks: ArrangementBlock[]): void;
  /** Runs an export, by default a 48 kHz, 24-bit mixdown, and opens what it wrote. */
  exportFiles(choices?: Partial<ExportChoices>): Promise<ReadWav[]>;
};

/** An exporter beside the live graph, both on the same project. */
export function createExportRig(choices?: Partial<ProjectChoices>): ExportRig {
  const rig = createOfflineRig(choices);
  const cache = new MemoryFileStore();
  const share = new FakeShare();
  const exporter = createExporter({ ...rig, cache, share, yieldToScreen: () => Promise.resolve() });
  return {
    ...rig,
    exporter,
    cache,
    share,
    setBlocks: (...blocks) => rig.project.edit((document) => ({ ...document, blocks })),
    async exportFiles(changes) {
      await exporter.start({ ...DEFAULT_EXPORT_CHOICES, ...changes });
      const state = exporter.store.getState();
      const paths = state.status === 'done' ? state.paths : [];
      return Promise.all(paths.map(async (path) => readWav(await cache.readBytes(path))));
    },
  };
}
