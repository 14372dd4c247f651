import { createStore } from 'zustand/vanilla';

import { explain, ExplainedError } from '@/src/notices/explain';
import { newId } from '@/src/project/identifiers';
import type { ProjectStore } from '@/src/project/projectStore';
import { loadedClips } from '@/src/project/queries';
import type { ExportJob } from '@/src/project/records';
import type { FileStore } from '@/src/storage/fileStore';
import type { Takes } from '@/src/storage/takes';
import type { ReadonlyStore } from '@/src/work/stores';
import { runInSlices, throwIfCancelled, type Work, type YieldToScreen } from '@/src/work/work';

import { clearExports, EXPORTS_FOLDER, roomForExportBytes } from './exportFolder';
import { findObstacle, planExport, type ExportChoices, type ExportPlan } from './exportPlan';
import type { ShareSheet } from './shareSheet';
import { writeExport, type ExportProgress } from './writeExport';

interface FinishedExport {
  plan: ExportPlan;
  /** In the cache. */
  paths: string[];
  loweredDb: number;
  /** Set when the share sheet would not open. The files are kept for another try. */
  shareProblem?: string;
}

export type ExportState =
  | { status: 'idle' | 'cancelled' }
  | ({ status: 'running'; plan: ExportPlan } & ExportProgress)
  | ({ status: 'done' } & FinishedExport)
  | { status: 'failed'; problem: string };

export interface Exporter {
  store: ReadonlyStore<ExportState>;
  /** Writes the song as it is now, then opens the share sheet. The store tells how it went. */
  start(choices: ExportChoices): Promise<void>;
  cancel(): void;
  /** Opens the share sheet for the finished export. */
  share(): Promise<void>;
  /** Goes back to idle, cancelling a running export without a word. */
  dismiss(): void;
  dispose(): void;
}

interface ExporterOptions {
  project: ProjectStore;
  takes: Takes;
  cache: FileStore;
  share: ShareSheet;
  yieldToScreen: YieldToScreen;
}

const IDLE: ExportState = { status: 'idle' };

function newJob(projectId: string, { choices, range }: ExportPlan): ExportJob {
  return {
    id: newId(),
    projectId,
    mode: choices.mode,
    rangeStartBar: range.startBar,
    rangeEndBar: range.endBar,
    sampleRate: choices.sampleRateHz,
    bitDepth: choices.bitDepth,
    status: 'running',
    files: [],
  };
}

export function createExporter(options: ExporterOptions): Exporter {
  const { project, takes, cache, yieldToScreen } = options;
  const store = createStore<ExportState>(() => IDLE);
  const show = (state: ExportState): void => store.setState(state, true);
  const isRunning = (): boolean => store.getState().status === 'running';
  let cancellation = new AbortController();
  let isDismissed = false;

  function record(exportJob: ExportJob): void {
    project.editInBackground((document) => ({ ...document, exportJob }));
  }

  /** Yields first, or a chain of short jobs would never let the screen have a turn. */
  async function run<Result>(work: Work<Result>): Promise<Result> {
    await yieldToScreen();
    return runInSlices(work, yieldToScreen, cancellation.signal);
  }

  async function write(plan: ExportPlan, folder: string): Promise<FinishedExport> {
    const document = project.getState();
    const onProgress = (progress: ExportProgress): void =>
      show({ status: 'running', plan, ...progress });
    onProgress({ fraction: 0, loweredDb: 0 });

    const obstacle = findObstacle(plan, await roomForExportBytes(cache));
    if (obstacle) throw new ExplainedError(obstacle);
    await clearExports(cache);
    const loweredDb = await writeExport({ document, plan, takes, cache, folder, run, onProgress });
    throwIfCancelled(cancellation.signal);
    return { plan, loweredDb, paths: plan.files.map(({ name }) => `${folder}/${name}`) };
  }

  async function share(): Promise<void> {
    const state = store.getState();
    if (state.status !== 'done') return;
    show({ ...state, shareProblem: undefined });
    try {
      await options.share.open(state.paths.map((path) => cache.uri(path)));
    } catch (error) {
      if (store.getState().status !== 'done') return;
      show({ ...state, shareProblem: `Sharing did not work. ${explain(error)}` });
    }
  }

  async function start(choices: ExportChoices): Promise<void> {
    if (isRunning()) return;
    cancellation = new AbortController();
    isDismissed = false;
    const plan = planExport(project.getState(), choices);
    const job = newJob(project.getState().project.id, plan);
    const folder = `${EXPORTS_FOLDER}/${job.id}`;
    // A clip that is deleted or regenerated meanwhile would otherwise take its audio with it.
    const heldTakes = loadedClips(project.getState()).map((clip) => takes.hold(clip.audioPath));
    record(job);
    try {
      const finished = await write(plan, folder);
      record({ ...job, status: 'done', files: finished.paths });
      show({ status: 'done', ...finished });
    } catch (error) {
      await clearExports(cache, folder);
      record({ ...job, status: 'failed' });
      if (isDismissed) show(IDLE);
      else if (cancellation.signal.aborted) show({ status: 'cancelled' });
      else show({ status: 'failed', problem: `Nothing was exported. ${explain(error)}` });
    }
    heldTakes.forEach((held) => held.release());
    await share();
  }

  return {
    store,
    start,
    share,
    cancel: () => cancellation.abort(),
    dispose: () => cancellation.abort(),
    dismiss() {
      cancellation.abort();
      isDismissed = true;
      if (!isRunning()) show(IDLE);
    },
  };
}
