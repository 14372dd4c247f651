import type { ReadonlyStore, Unsubscribe } from './stores';
import { CancelledError, throwIfCancelled } from './work';

/** Waits until `listen` calls back, or rejects with `CancelledError` when the signal aborts. */
function waitFor(listen: (done: () => void) => Unsubscribe, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    const stopListening = listen(finish);
    signal.addEventListener('abort', finish);

    function finish(): void {
      stopListening();
      signal.removeEventListener('abort', finish);
      if (signal.aborted) reject(new CancelledError());
      else resolve();
    }
  });
}

export function waitMs(durationMs: number, signal: AbortSignal): Promise<void> {
  return waitFor((done) => {
    const timer = setTimeout(done, durationMs);
    return () => clearTimeout(timer);
  }, signal);
}

export async function waitUntilTrue(
  store: ReadonlyStore<boolean>,
  signal: AbortSignal,
): Promise<void> {
  if (!store.getState()) await waitFor((done) => store.subscribe(done), signal);
}
