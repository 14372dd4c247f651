import type { ProjectEdit } from '@/src/project/edits';
import { inOrder } from '@/src/project/gridEdits';
import { changeJob } from '@/src/project/jobRecords';
import type { ProjectStore } from '@/src/project/projectStore';
import { clipById } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';

import {
  markCancelled,
  markDone,
  markFailed,
  markQueued,
  markStarted,
  priorityOf,
} from './jobEdits';
import type { JobQueue, QueuedJob } from './jobQueue';
import type { NewTake } from './makeTake';

export type JobOutcome =
  { status: 'done' } | { status: 'failed'; reason: string } | { status: 'cancelled' };

/** The jobs that belong to clips. They keep each clip's state and job record up to date. */
export interface ClipJobs {
  /**
   * Generates takes for clips of the project, from the prompts, styles, bars and seeds given here.
   * The clips get them in one edit, along with `rowEdit`, or not at all, so that a row is never
   * heard or saved with half of it in another key or on other chords.
   */
  start(requests: Clip[], rowEdit?: ProjectEdit): Promise<JobOutcome>;
  /** Makes a pre-generation job the user's own. There is no outcome if the clip has no job. */
  takeOver(clipId: string): Promise<JobOutcome> | undefined;
  /** Cancels the clip's job and those that were started with it. */
  cancel(clipId: string): void;
  dispose(): void;
}

/** Jobs that were started together. */
interface Batch {
  clipIds: string[];
  rowEdit: ProjectEdit;
  jobs: QueuedJob[];
  takesByClipId: Map<string, NewTake>;
  outcome: Promise<JobOutcome>;
  settle(outcome: JobOutcome): void;
}

function newBatch(requests: Clip[], rowEdit: ProjectEdit): Batch {
  let settle: Batch['settle'] = () => undefined;
  const outcome = new Promise<JobOutcome>((resolve) => (settle = resolve));
  const clipIds = requests.map(({ id }) => id);
  return { clipIds, rowEdit, jobs: [], takesByClipId: new Map(), outcome, settle };
}

/** Puts in the takes that a batch has made so far. */
function applyBatch({ rowEdit, takesByClipId }: Batch): ProjectEdit {
  return (document) => {
    const takeEdits = document.clips.flatMap((clip) => {
      const take = takesByClipId.get(clip.id);
      return take ? [markDone(clip, take.fields)] : [];
    });
    return inOrder(rowEdit, ...takeEdits)(document);
  };
}

export function createClipJobs(project: ProjectStore, queue: JobQueue): ClipJobs {
  const batches = new Set<Batch>();

  function batchOf(clipId: string): Batch | undefined {
    return [...batches].find(({ clipIds }) => clipIds.includes(clipId));
  }

  /** Those of the clips that have not been deleted, as they are now. */
  function remaining(clipIds: string[]): Clip[] {
    return clipIds.flatMap((id) => clipById(project.getState(), id) ?? []);
  }

  function record(clipIds: string[], edit: ProjectEdit): void {
    if (remaining(clipIds).some((clip) => clip.isPregenerated)) project.editInBackground(edit);
    else project.edit(edit);
  }

  function recordEach(clipIds: string[], mark: (clip: Clip) => ProjectEdit): void {
    record(clipIds, inOrder(...remaining(clipIds).map(mark)));
  }

  function finish(batch: Batch, outcome: JobOutcome): void {
    const { clipIds } = batch;
    batches.delete(batch);
    if (outcome.status === 'done') record(clipIds, applyBatch(batch));
    else if (outcome.status === 'cancelled') recordEach(clipIds, markCancelled);
    else recordEach(clipIds, (clip) => markFailed(clip, outcome.reason));
    batch.jobs.forEach((job) => job.cancel());
    batch.takesByClipId.forEach((take) => take.release());
    batch.settle(outcome);
  }

  function enqueue(request: Clip, batch: Batch): QueuedJob {
    return queue.add({
      request: { ...request, pendingEdit: applyBatch(batch) },
      priority: priorityOf(request),
      onStart: () => recordEach([request.id], markStarted),
      onDone(take) {
        batch.takesByClipId.set(request.id, take);
        if (batch.takesByClipId.size === batch.clipIds.length) finish(batch, { status: 'done' });
      },
      onFailure: (reason) => finish(batch, { status: 'failed', reason }),
    });
  }

  const unsubscribe = project.subscribe(() => {
    for (const batch of batches) {
      if (remaining(batch.clipIds).length === 0) finish(batch, { status: 'cancelled' });
    }
  });

  return {
    start(requests, rowEdit = inOrder()) {
      const batch = newBatch(requests, rowEdit);
      recordEach(batch.clipIds, markQueued);
      batch.jobs = requests.map((request) => enqueue(request, batch));
      batches.add(batch);
      return batch.outcome;
    },
    takeOver(clipId) {
      const batch = batchOf(clipId);
      if (!batch) return undefined;
      project.edit(changeJob(clipId, { priority: 'user' }));
      batch.jobs.forEach((job) => job.promote());
      return batch.outcome;
    },
    cancel(clipId) {
      const batch = batchOf(clipId);
      if (batch) finish(batch, { status: 'cancelled' });
    },
    dispose() {
      unsubscribe();
      batches.forEach((batch) => batch.settle({ status: 'cancelled' }));
      batches.clear();
    },
  };
}
