import { changeClip, changeScene, removeClip, type ProjectEdit } from '@/src/project/edits';
import { inOrder } from '@/src/project/gridEdits';
import { addJob, changeJob, finishJob, startJob } from '@/src/project/jobRecords';
import type { ProjectStore } from '@/src/project/projectStore';
import { clipById, isLoaded } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';

import type { TakeRequest } from './buildClipContext';
import type { JobQueue, QueuedJob } from './jobQueue';
import { withTake } from './withTake';

export type JobOutcome =
  | { status: 'done'; audioPath: string }
  | { status: 'failed'; reason: string }
  | { status: 'cancelled' };

/** The jobs that belong to clips. They keep each clip's state and job record up to date. */
export interface ClipJobs {
  /** Generates a take for a clip of the project, from the prompt, style, bars and seed given here. */
  start(request: Clip & TakeRequest): Promise<JobOutcome>;
  /** Makes a pre-generation job the user's own. There is no outcome if the clip has no job. */
  takeOver(clipId: string): Promise<JobOutcome> | undefined;
  cancel(clipId: string): void;
  dispose(): void;
}

interface UnfinishedJob extends QueuedJob {
  outcome: Promise<JobOutcome>;
  settle(outcome: JobOutcome): void;
}

/** A clip that has a take to play stays Loaded, whatever happens to the job for its next one. */
function unlessLoaded(changes: Partial<Clip>): (clip: Clip) => ProjectEdit {
  return (clip) => (isLoaded(clip) ? inOrder() : changeClip(clip.id, changes));
}

/** A clip whose file was damaged goes back to Failed, since blocks may use it. */
function asBeforeJob(clip: Clip): ProjectEdit {
  return clip.audioPath === null ? removeClip(clip.id) : unlessLoaded({ state: 'failed' })(clip);
}

export function createClipJobs(project: ProjectStore, queue: JobQueue): ClipJobs {
  const jobs = new Map<string, UnfinishedJob>();

  function record(
    clipId: string,
    jobEdit: ProjectEdit,
    clipEdit: (clip: Clip) => ProjectEdit,
  ): void {
    const clip = clipById(project.getState(), clipId);
    if (!clip) return;
    const edit = inOrder(jobEdit, clipEdit(clip));
    if (clip.isPregenerated) project.editInBackground(edit);
    else project.edit(edit);
  }

  function finish(
    clipId: string,
    outcome: JobOutcome,
    clipEdit: (clip: Clip) => ProjectEdit,
  ): void {
    jobs.get(clipId)?.settle(outcome);
    jobs.delete(clipId);
    record(clipId, finishJob(clipId, outcome.status), clipEdit);
  }

  function cancel(clipId: string): void {
    const job = jobs.get(clipId);
    if (!job) return;
    finish(clipId, { status: 'cancelled' }, asBeforeJob);
    job.cancel();
  }

  function start(request: Clip & TakeRequest): Promise<JobOutcome> {
    const { id, row, feel } = request;
    const priority = request.isPregenerated ? 'pregen' : 'user';
    record(id, addJob(id, priority), unlessLoaded({ state: 'queued' }));
    const queued = queue.add({
      request,
      priority,
      onStart: () => record(id, startJob(id), unlessLoaded({ state: 'generating' })),
      onDone({ fields, release }) {
        if (feel) project.edit(changeScene(row, feel));
        const outcome = { status: 'done', audioPath: fields.audioPath } as const;
        finish(id, outcome, (clip) => changeClip(id, withTake(clip, fields)));
        release();
      },
      onFailure: (reason) =>
        finish(id, { status: 'failed', reason }, unlessLoaded({ state: 'failed', error: reason })),
    });
    let settle: UnfinishedJob['settle'] = () => undefined;
    const outcome = new Promise<JobOutcome>((resolve) => (settle = resolve));
    jobs.set(id, { ...queued, outcome, settle });
    return outcome;
  }

  const unsubscribe = project.subscribe((document) => {
    [...jobs.keys()].filter((clipId) => !clipById(document, clipId)).forEach(cancel);
  });

  return {
    start,
    cancel,
    takeOver(clipId) {
      const job = jobs.get(clipId);
      if (!job) return undefined;
      project.edit(changeJob(clipId, { priority: 'user' }));
      job.promote();
      return job.outcome;
    },
    dispose() {
      unsubscribe();
      for (const job of jobs.values()) job.settle({ status: 'cancelled' });
      jobs.clear();
    },
  };
}
