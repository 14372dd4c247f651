/**
 * Long synchronous work, written as a generator that yields after each block of a millisecond or
 * two. Keep the sample loops themselves in plain functions: a generator's locals are slower.
 */
export type Work<Result> = Generator<void, Result, void>;

/** Resolves once touches and drawing have had their turn on the JavaScript thread. */
export type YieldToScreen = () => Promise<void>;

/** A slice ends with the block that passes this, and still has to fit in a 16 ms frame. */
const SLICE_MS = 5;

export class CancelledError extends Error {
  constructor() {
    super('Cancelled');
    this.name = 'CancelledError';
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  // React Native's AbortSignal has no throwIfAborted.
  if (signal?.aborted) throw new CancelledError();
}

/** Runs work a slice at a time, so that the screen stays responsive. */
export async function runInSlices<Result>(
  work: Work<Result>,
  yieldToScreen: YieldToScreen,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    throwIfCancelled(signal);
    const sliceEndMs = performance.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEndMs);
    await yieldToScreen();
  }
}

/** Awaited between short stretches of work that has to wait for other things too. */
export type Pause = () => Promise<void>;

/** Gives the screen a turn when a slice is used up, and stops a job that has been cancelled. */
export function createPause(yieldToScreen: YieldToScreen, signal: AbortSignal | undefined): Pause {
  let sliceEndMs = 0;
  return async () => {
    if (performance.now() >= sliceEndMs) {
      await yieldToScreen();
      sliceEndMs = performance.now() + SLICE_MS;
    }
    throwIfCancelled(signal);
  };
}

/** Runs work in one go, where no screen is waiting. */
export function runToEnd<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
