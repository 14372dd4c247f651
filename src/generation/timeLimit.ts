import { MS_PER_SECOND } from '@/src/music/time';
import { ExplainedError } from '@/src/notices/explain';
import type { ReadonlyStore } from '@/src/work/stores';

/** Rejects if the work is not done in time. Only time in the foreground counts. */
export function withTimeLimit<Result>(
  work: Promise<Result>,
  limitSeconds: number,
  isInForeground: ReadonlyStore<boolean>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let remainingMs = limitSeconds * MS_PER_SECOND;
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
      reject(new ExplainedError(`It took more than ${limitSeconds} seconds.`));
    }

    const unsubscribe = isInForeground.subscribe((isInFront) => (isInFront ? resume() : pause()));
    if (isInForeground.getState()) resume();
    work.finally(stop).then(resolve, reject);
  });
}
