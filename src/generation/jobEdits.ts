import { changeClip, removeClip, type ProjectEdit } from '@/src/project/edits';
import { inOrder } from '@/src/project/gridEdits';
import { addJob, finishJob, startJob } from '@/src/project/jobRecords';
import { isLoaded } from '@/src/project/queries';
import type { Clip, GenerationJob } from '@/src/project/records';

import type { TakeFields } from './makeTake';
import { withTake } from './withTake';

/** A clip that has a take to play stays Loaded, whatever happens to the job for its next one. */
function unlessLoaded(clip: Clip, changes: Partial<Clip>): ProjectEdit {
  return isLoaded(clip) ? inOrder() : changeClip(clip.id, changes);
}

export function priorityOf(clip: Clip): GenerationJob['priority'] {
  return clip.isPregenerated ? 'pregen' : 'user';
}

export function markQueued(clip: Clip): ProjectEdit {
  return inOrder(addJob(clip.id, priorityOf(clip)), unlessLoaded(clip, { state: 'queued' }));
}

export function markStarted(clip: Clip): ProjectEdit {
  return inOrder(startJob(clip.id), unlessLoaded(clip, { state: 'generating' }));
}

export function markDone(clip: Clip, take: TakeFields): ProjectEdit {
  return inOrder(finishJob(clip.id, 'done'), changeClip(clip.id, withTake(clip, take)));
}

export function markFailed(clip: Clip, error: string): ProjectEdit {
  return inOrder(finishJob(clip.id, 'failed'), unlessLoaded(clip, { state: 'failed', error }));
}

/** A new clip goes. One whose file was damaged goes back to Failed, since blocks may use it. */
export function markCancelled(clip: Clip): ProjectEdit {
  if (clip.audioPath === null) return removeClip(clip.id);
  return inOrder(finishJob(clip.id, 'cancelled'), unlessLoaded(clip, { state: 'failed' }));
}
