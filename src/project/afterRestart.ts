import { removeClip } from './edits';
import type { Clip, GenerationJob, ProjectDocument } from './records';

/** A pre-generated clip goes too: nothing says that it still fits the engine now in use. */
function isUnfinished(clip: Clip): boolean {
  return clip.isPregenerated || (clip.audioPath === null && clip.state !== 'failed');
}

function cancelIfUnfinished(job: GenerationJob): GenerationJob {
  return job.status === 'pending' || job.status === 'running'
    ? { ...job, status: 'cancelled' }
    : job;
}

/** A saved project without the work that was under way when it was last saved. */
export function afterRestart(saved: ProjectDocument): ProjectDocument {
  const document = saved.clips
    .filter(isUnfinished)
    .reduce((edited, clip) => removeClip(clip.id)(edited), saved);
  const { exportJob } = document;
  return {
    ...document,
    generationJobs: document.generationJobs.map(cancelIfUnfinished),
    exportJob:
      exportJob?.status === 'running' ? { ...exportJob, status: 'failed', files: [] } : exportJob,
  };
}
