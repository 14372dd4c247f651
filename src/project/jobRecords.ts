import type { ProjectEdit } from './edits';
import { newId } from './identifiers';
import type { GenerationJob, ProjectDocument } from './records';

function jobOf(document: ProjectDocument, clipId: string): GenerationJob | undefined {
  return document.generationJobs.find((job) => job.clipId === clipId);
}

/** Whether a take is on its way for this clip: its first, or one to replace the one it has. */
export function isAwaitingTake(document: ProjectDocument, clipId: string): boolean {
  const status = jobOf(document, clipId)?.status;
  return status === 'pending' || status === 'running';
}

/** Replaces the clip's last job. Attempts count up for as long as they fail. */
export function addJob(clipId: string, priority: GenerationJob['priority']): ProjectEdit {
  return (document) => {
    const last = jobOf(document, clipId);
    const job: GenerationJob = {
      id: newId(),
      clipId,
      priority,
      status: 'pending',
      startedAt: null,
      finishedAt: null,
      attempt: last?.status === 'failed' ? last.attempt + 1 : 1,
    };
    const others = document.generationJobs.filter((other) => other !== last);
    return { ...document, generationJobs: [...others, job] };
  };
}

export function changeJob(clipId: string, changes: Partial<GenerationJob>): ProjectEdit {
  return (document) => ({
    ...document,
    generationJobs: document.generationJobs.map((job) =>
      job.clipId === clipId ? { ...job, ...changes } : job,
    ),
  });
}

export function startJob(clipId: string): ProjectEdit {
  return changeJob(clipId, { status: 'running', startedAt: new Date().toISOString() });
}

export function finishJob(clipId: string, status: 'done' | 'failed' | 'cancelled'): ProjectEdit {
  return changeJob(clipId, { status, finishedAt: new Date().toISOString() });
}
