import { StorageFullError } from '@/src/storage/fileStore';
import type { ReadonlyStore } from '@/src/work/stores';
import { waitMs } from '@/src/work/waiting';
import { throwIfCancelled } from '@/src/work/work';

import { HostError, transferBundle, type Transfer } from './transfer';

const STALL_AFTER_MS = 30_000;
const RETRY_AFTER_MS = 1000;

/** `interrupted` is being offline or suspended, which is not the host's fault. */
type Outcome =
  { kind: 'complete' | 'interrupted' } | { kind: 'stalled' | 'failed'; reason: string };

/** One try at a host. It rejects only when it is cancelled or the disk is full. */
export async function attemptTransfer(
  transfer: Transfer,
  isInForeground: ReadonlyStore<boolean>,
): Promise<Outcome> {
  const requests = new AbortController();
  const abortRequests = (): void => requests.abort();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let hasStalled = false;
  let wasInterrupted = false;

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    if (!isInForeground.getState()) return;
    stallTimer = setTimeout(() => {
      hasStalled = true;
      abortRequests();
    }, STALL_AFTER_MS);
  }

  const stopWatchingForeground = isInForeground.subscribe(() => {
    wasInterrupted = true;
    restartStallTimer();
  });
  const stopWatchingNetwork = transfer.network.isOnline.subscribe(() => {
    wasInterrupted = true;
    abortRequests();
  });
  transfer.signal.addEventListener('abort', abortRequests);

  function onProgress(downloadedBytes: number): void {
    restartStallTimer();
    transfer.onProgress(downloadedBytes);
  }

  try {
    throwIfCancelled(transfer.signal);
    restartStallTimer();
    await transferBundle({ ...transfer, signal: requests.signal, onProgress });
    return { kind: 'complete' };
  } catch (error) {
    abortRequests();
    if (error instanceof StorageFullError) throw error;
    if (hasStalled) return { kind: 'stalled', reason: 'The server stopped answering.' };
    // The system reports a lost connection a moment after a request fails, so judge after the wait.
    await waitMs(RETRY_AFTER_MS, transfer.signal);
    if (wasInterrupted) return { kind: 'interrupted' };
    return {
      kind: 'failed',
      reason: error instanceof HostError ? error.message : 'The connection to the server failed.',
    };
  } finally {
    clearTimeout(stallTimer);
    stopWatchingForeground();
    stopWatchingNetwork();
    transfer.signal.removeEventListener('abort', abortRequests);
  }
}
