import { CATEGORIES } from '@/src/music/categories';
import { addClip } from '@/src/project/edits';
import { drawSeed } from '@/src/project/identifiers';
import { newClip } from '@/src/project/newClip';
import { clipAt, isLoaded, type LoadedClip, type Pad } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';

import type { ClipJobs, JobOutcome } from './clipJobs';
import type { GenerationNeeds } from './generationNeeds';
import type { Pregeneration } from './pregeneration';

export async function fillPad(
  { project, notices }: GenerationNeeds,
  clipJobs: ClipJobs,
  pregeneration: Pregeneration,
  pad: Pad,
): Promise<LoadedClip | null> {
  const whatFailed = `${CATEGORIES[pad.col]} in row ${pad.row + 1} could not be generated.`;

  function retry(failed: Clip): Promise<JobOutcome> {
    const notice = notices.store.getState().find(({ message }) => message.startsWith(whatFailed));
    if (notice) notices.dismiss(notice);
    // A seed that failed might fail again, but a clip whose file was lost needs its seed back.
    const seed = failed.audioPath === null ? drawSeed() : failed.seed;
    return clipJobs.start([{ ...failed, seed }]);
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
