import { createStore } from 'zustand/vanilla';

import type { BundleRelease } from '@/src/model/releasedBundle';
import { explain, ExplainedError } from '@/src/notices/explain';
import type { Notices } from '@/src/notices/notices';
import type { FileStore } from '@/src/storage/fileStore';
import { createTurnTaker } from '@/src/work/createTurnTaker';
import type { ReadonlyStore } from '@/src/work/stores';
import { waitUntilTrue } from '@/src/work/waiting';
import { CancelledError } from '@/src/work/work';

import { attemptTransfer } from './attempt';
import { createBundleFiles } from './bundleFiles';
import type { BundleNetwork, BundleUrls } from './bundleNetwork';
import { freeSpaceRefusal } from './freeSpace';
import { absentBundle, type BundleSource, type ModelBundle } from './modelBundle';

const FAILURES_PER_SOURCE = 3;
const NEW_MODEL =
  'This version has a new model. Until you download it, the preview engine makes your clips.';

export interface DownloadState {
  bundle: ModelBundle;
  /** Why the download failed or was refused. */
  problem: string | null;
}

export interface Downloader {
  /** Subscribe to it for progress. */
  store: ReadonlyStore<DownloadState>;
  /** Where the verified model file is, while there is one. */
  readyPath: ReadonlyStore<string | null>;
  /** Finds what an earlier launch left, and goes on with a download that was under way. */
  load(): Promise<void>;
  /** Starts or retries, keeping any bytes already there. Resolves when the download stops. */
  start(): Promise<void>;
  pause(): void;
  resume(): Promise<void>;
  deleteModel(): Promise<void>;
}

interface DownloaderNeeds {
  release: BundleRelease;
  documents: FileStore;
  network: BundleNetwork;
  isInForeground: ReadonlyStore<boolean>;
  notices: Notices;
}

export function createDownloader({
  release,
  documents,
  network,
  isInForeground,
  notices,
}: DownloaderNeeds): Downloader {
  const files = createBundleFiles(documents, release, network.sha256);
  const store = createStore<DownloadState>(() => ({
    bundle: absentBundle(release),
    problem: null,
  }));
  const readyPath = createStore<string | null>(() => null);
  store.subscribe(({ bundle }) =>
    readyPath.setState(bundle.status === 'ready' ? files.readyPath : null),
  );

  const takeTurn = createTurnTaker();
  let running: AbortController | null = null;
  /** Where Resume or Retry begins. */
  let nextSource: BundleSource = 'primary';

  function show(changes: Partial<ModelBundle>, problem: string | null = null): void {
    store.setState(({ bundle }) => ({ bundle: { ...bundle, ...changes }, problem }));
  }

  function record(changes: Partial<ModelBundle>, problem: string | null = null): Promise<void> {
    show(changes, problem);
    return files.saveRecord(store.getState().bundle);
  }

  async function waitUntilAbleToFetch(signal: AbortSignal): Promise<void> {
    // Either one can be lost again during the wait for the other.
    while (!network.isOnline.getState() || !isInForeground.getState()) {
      await waitUntilTrue(network.isOnline, signal);
      await waitUntilTrue(isInForeground, signal);
    }
  }

  /** Resolves with why the source was given up, or with null once the file is whole. */
  async function downloadFrom(
    source: BundleSource,
    urls: BundleUrls,
    signal: AbortSignal,
  ): Promise<string | null> {
    nextSource = source;
    await record({ source, status: 'downloading' });
    const onProgress = (downloadedBytes: number): void => show({ downloadedBytes });
    const transfer = {
      url: urls[source],
      sizeBytes: release.sizeBytes,
      network,
      files,
      signal,
      onProgress,
    };

    let failures = 0;
    while ((await files.partialBytes()) < release.sizeBytes) {
      await waitUntilAbleToFetch(signal);
      const outcome = await attemptTransfer(transfer, isInForeground);
      if (!('reason' in outcome)) continue;
      failures += 1;
      const hasPrimaryStalled = source === 'primary' && outcome.kind === 'stalled';
      if (hasPrimaryStalled || failures === FAILURES_PER_SOURCE) return outcome.reason;
    }
    return null;
  }

  async function downloadAndVerify(urls: BundleUrls, signal: AbortSignal): Promise<void> {
    const beganOnPrimary = nextSource === 'primary';
    let reason = await downloadFrom(nextSource, urls, signal);
    if (reason !== null && beganOnPrimary) reason = await downloadFrom('mirror', urls, signal);
    if (reason !== null) {
      nextSource = 'primary';
      throw new ExplainedError(reason);
    }

    await record({ status: 'verifying' });
    if (await files.verify()) return record({ status: 'ready' });
    // Retry begins with the other host, in case the first one serves bad bytes.
    nextSource = beganOnPrimary ? 'mirror' : 'primary';
    throw new ExplainedError('The file arrived damaged, so it was deleted.');
  }

  async function run(urls: BundleUrls, signal: AbortSignal): Promise<void> {
    if (store.getState().bundle.status === 'ready') return;
    try {
      const refusal = freeSpaceRefusal(store.getState().bundle, await documents.freeBytes());
      if (refusal === null) await downloadAndVerify(urls, signal);
      else show({}, refusal);
    } catch (error) {
      const downloadedBytes = await files.partialBytes();
      if (error instanceof CancelledError) await record({ status: 'paused', downloadedBytes });
      else await record({ status: 'failed', downloadedBytes }, explain(error));
    }
  }

  async function start(): Promise<void> {
    const { urls } = network;
    if (running || !urls) return;
    const own = new AbortController();
    running = own;
    await takeTurn(() => run(urls, own.signal));
    if (running === own) running = null;
  }

  function pause(): void {
    running?.abort();
    running = null;
  }

  function offerNewModel(): void {
    if (!network.urls) return;
    const action = { label: 'Download', run: () => void start() };
    notices.show({ tone: 'info', message: NEW_MODEL, action });
  }

  return {
    store,
    readyPath,
    start,
    pause,
    resume: start,
    async load() {
      const bundle = await files.load();
      const wasUnderWay = bundle.status === 'downloading';
      nextSource = bundle.source;
      show(wasUnderWay ? { ...bundle, status: 'paused' } : bundle);
      if (await files.removeOtherReleases()) offerNewModel();
      if (wasUnderWay) void start();
    },
    deleteModel() {
      pause();
      return takeTurn(async () => {
        await files.removeAll();
        nextSource = 'primary';
        show(absentBundle(release));
      });
    },
  };
}
