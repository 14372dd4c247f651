import { ExplainedError } from '@/src/notices/explain';
import type { ReadonlyStore } from '@/src/work/stores';

const TIME_LIMIT_MS = 60_000;
const TOO_SLOW = 'It took more than 60 seconds.';

/** Rejects if the work is not done within a minute of time in the foreground. */
export function withTimeLimit(
  work: Promise<void>,
  isInForeground: ReadonlyStore<boolean>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let remainingMs = TIME_LIMIT_MS;
    let countdown: { timer: ReturnType<typeof setTimeout>; sinceMs: number } | null = null;

    function pause(): void {
      if (!countdown) return;
      clearTimeout(countdown.timer);
      remainingMs -= performance.now() - countdown.sinceMs;
      countdown = null;
    }

    function resume(): void {
      countdown = { timer: setTimeout(expire, remainingMs), sinceMs: performance.now() };
    }

    function stop(): void {
      pause();
      unsubscribe();
    }

    function expire(): void {
      stop();
      reject(new ExplainedError(TOO_SLOW));
    }

    const unsubscribe = isInForeground.subscribe((isInFront) => (isInFront ? resume() : pause()));
    if (isInForeground.getState()) resume();
    work.finally(stop).then(resolve, reject);
  });
}
