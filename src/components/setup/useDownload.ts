import { useStore } from 'zustand';

import type { IconName } from '@/src/components/icons';
import type { DownloadState } from '@/src/download/downloader';
import type { ModelBundle } from '@/src/download/modelBundle';
import { useCore } from '@/src/hooks/useCore';

export type DownloadStage = ModelBundle['status'] | 'waiting' | 'unavailable';

export const STAGE_LABELS: Record<DownloadStage, string> = {
  unavailable: 'Not in this build',
  absent: 'Not downloaded',
  waiting: 'Waiting for connection',
  downloading: 'Downloading',
  paused: 'Paused',
  verifying: 'Verifying',
  ready: 'Ready',
  failed: 'Failed',
};

export const STAGE_ICONS: Record<DownloadStage, IconName> = {
  unavailable: 'model',
  absent: 'model',
  waiting: 'offline',
  downloading: 'download',
  paused: 'pause',
  verifying: 'download',
  ready: 'checkCircle',
  failed: 'warning',
};

interface DownloadView extends DownloadState {
  stage: DownloadStage;
  /** From 0 to 1. */
  fraction: number;
}

export function useDownload(): DownloadView {
  const { downloader, services } = useCore();
  const { bundle, problem } = useStore(downloader.store);
  const isOnline = useStore(services.bundleNetwork.isOnline);

  let stage: DownloadStage = bundle.status;
  if (stage === 'downloading' && !isOnline) stage = 'waiting';
  if (stage !== 'ready' && services.bundleNetwork.urls === null) stage = 'unavailable';
  return { bundle, problem, stage, fraction: bundle.downloadedBytes / bundle.sizeBytes };
}

/** Whether a download has been started and is not yet done. */
export function isUnfinished(stage: DownloadStage): boolean {
  return stage !== 'absent' && stage !== 'unavailable' && stage !== 'ready';
}
