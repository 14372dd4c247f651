import { createStore } from 'zustand/vanilla';

import { explain } from '@/src/notices/explain';
import type { GenerationJob } from '@/src/project/records';
import { createTurnTaker } from '@/src/work/createTurnTaker';
import type { ReadonlyStore } from '@/src/work/stores';

import type { TakeRequest } from './buildClipContext';
import type { MakeTake, NewTake } from './makeTake';
import { withTimeLimit } from './timeLimit';

const JOB_LIMIT_SECONDS = 60;

/** A job that is cancelled hears nothing more. */
interface Job {
  request: TakeRequest;
  priority: GenerationJob['priority'];
  onStart(): void;
  /** Runs before the next job reads its row. The take is the receiver's to release. */
  onDone(take: NewTake): void;
  onFailure(reason: string): void;
}

export interface QueuedJob {
  cancel(): void;
  /** Makes a pre-generation job the user's own. */
  promote(): void;
}

/** Makes takes one at a time, in the order they were asked for. */
export interface JobQueue {
  /** Pre-generation gives way for as long as this is true. */
  hasUserJobs: ReadonlyStore<boolean>;
  add(job: Job): QueuedJob;
  cancelAll(): void;
}

export function createJobQueue(
  makeTake: MakeTake,
  isInForeground: ReadonlyStore<boolean>,
): JobQueue {
  const takeTurn = createTurnTaker();
  const unfinished = new Map<AbortController, Job['priority']>();
  const hasUserJobs = createStore(() => false);

  function publish(): void {
    hasUserJobs.setState([...unfinished.values()].includes('user'));
  }

  function enter(controller: AbortController, priority: Job['priority']): void {
    unfinished.set(controller, priority);
    publish();
  }

  function end(controller: AbortController): void {
    controller.abort();
    unfinished.delete(controller);
    publish();
  }

  async function deliver(job: Job, signal: AbortSignal): Promise<void> {
    job.onStart();
    const take = await makeTake(job.request, signal);
    if (signal.aborted) take.release();
    else job.onDone(take);
  }

  async function run(job: Job, controller: AbortController): Promise<void> {
    const { signal } = controller;
    if (signal.aborted) return;
    try {
      await withTimeLimit(deliver(job, signal), JOB_LIMIT_SECONDS, isInForeground);
    } catch (error) {
      if (!signal.aborted) job.onFailure(explain(error));
    } finally {
      end(controller);
    }
  }

  return {
    hasUserJobs,
    add(job) {
      const controller = new AbortController();
      enter(controller, job.priority);
      void takeTurn(() => run(job, controller));
      return { cancel: () => end(controller), promote: () => enter(controller, 'user') };
    },
    cancelAll: () => [...unfinished.keys()].forEach(end),
  };
}
