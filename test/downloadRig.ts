import { createHash, randomBytes } from 'node:crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { startBundleServer, type BundleServer } from '@/dev/bundleServer/bundleServer';
import { createDownloader, type Downloader } from '@/src/download/downloader';
import type { ModelBundle } from '@/src/download/modelBundle';
import { createNotices, type Notices } from '@/src/notices/notices';

import { connectToBundleServer, type FakeBundleNetwork } from './fakes/fakeBundleNetwork';
import { MemoryFileStore } from './fakes/memoryFileStore';
import { passTimeUntil } from './passTimeUntil';

/** Three ranges' worth. */
export const FILE_BYTES = 2_500_000;

/** The real downloader and the real dev server on loopback, on jest's fake clock. */
export interface DownloadRig {
  server: BundleServer;
  documents: MemoryFileStore;
  network: FakeBundleNetwork;
  isInForeground: StoreApi<boolean>;
  notices: Notices;
  downloader: Downloader;
  bundle(): ModelBundle;
  /** Starts the download and lets time pass until it stops. */
  download(): Promise<void>;
  /** Cuts the app off where it is, and launches it again on the same files. */
  restartApp(): Promise<void>;
}

export function passSeconds(seconds: number): Promise<void> {
  const endMs = Date.now() + seconds * 1000;
  return passTimeUntil(() => Date.now() >= endMs);
}

export async function startDownloadRig(sizeBytes = FILE_BYTES): Promise<DownloadRig> {
  const file = randomBytes(sizeBytes);
  const checksum = createHash('sha256').update(file).digest('hex');
  const server = await startBundleServer(file);
  const network = await connectToBundleServer(server.urls);
  jest.useFakeTimers({ doNotFake: ['nextTick'] });

  const documents = new MemoryFileStore();
  const needs = {
    release: { version: '1', sizeBytes, checksum },
    network,
    isInForeground: createStore<boolean>(() => true),
    notices: createNotices(),
  };

  const rig: DownloadRig = {
    ...needs,
    server,
    documents,
    downloader: createDownloader({ ...needs, documents }),
    bundle: () => rig.downloader.store.getState().bundle,
    async download() {
      let hasStopped = false;
      void rig.downloader.start().then(() => (hasStopped = true));
      await passTimeUntil(() => hasStopped);
    },
    async restartApp() {
      rig.documents = rig.documents.afterRestart();
      rig.downloader.pause();
      rig.downloader = createDownloader({ ...needs, documents: rig.documents });
      await rig.downloader.load();
    },
  };
  return rig;
}
