import { CATEGORIES } from '@/src/music/categories';
import { addClip, changeClip } from '@/src/project/edits';
import { drawSeed } from '@/src/project/identifiers';
import { newClip } from '@/src/project/newClip';
import { clipAt, isLoaded, type LoadedClip, type Pad } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';

import type { ClipJobs, JobOutcome } from './clipJobs';
import type { GenerationNeeds } from './generationNeeds';
import type { Pregeneration } from './pregeneration';

export async function fillPad(
  { project, takes, notices }: GenerationNeeds,
  clipJobs: ClipJobs,
  pregeneration: Pregeneration,
  pad: Pad,
): Promise<LoadedClip | null> {
  const whatFailed = `${CATEGORIES[pad.col]} in row ${pad.row + 1} could not be generated.`;

  /** Playing can fail for a passing reason, such as low memory, and that must not cost the take. */
  async function recoverTake(failed: Clip, audioPath: string): Promise<JobOutcome> {
    const isIntact = await takes.isIntact(audioPath);
    const hasChangedMeanwhile = clipAt(project.getState(), pad) !== failed;
    if (hasChangedMeanwhile) return { status: 'cancelled' };
    if (!isIntact) return clipJobs.start([failed]);
    project.editInBackground(changeClip(failed.id, { state: 'loaded', error: undefined }));
    return { status: 'done' };
  }

  function retry(failed: Clip): Promise<JobOutcome> {
    const notice = notices.store.getState().find(({ message }) => message.startsWith(whatFailed));
    if (notice) notices.dismiss(notice);
    if (failed.audioPath !== null) return recoverTake(failed, failed.audioPath);
    // The seed that failed might fail again.
    return clipJobs.start([{ ...failed, seed: drawSeed() }]);
  }

  /** There is no job to wait for when the pad's pre-generated clip is ready. */
  function fillEmptyPad(): Promise<JobOutcome> | undefined {
    const revealed = pregeneration.reveal(pad);
    if (revealed) return clipJobs.takeOver(revealed.id);

    const clip = newClip(project.getState(), pad, drawSeed());
    project.edit(addClip(clip));
    return clipJobs.start([clip]);
  }

  const existing = clipAt(project.getState(), pad);
  if (existing && existing.state !== 'failed') return null;

  const outcome = await (existing ? retry(existing) : fillEmptyPad());
  if (outcome?.status === 'cancelled') return null;
  if (outcome?.status === 'failed') {
    notices.show({ tone: 'problem', message: `${whatFailed} ${outcome.reason}` });
  }
  const clip = clipAt(project.getState(), pad);
  return isLoaded(clip) ? clip : null;
}
