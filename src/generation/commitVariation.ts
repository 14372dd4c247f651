import { addClip, changeClip } from '@/src/project/edits';
import { inOrder, removeClipAt } from '@/src/project/gridEdits';
import { addJob, finishJob } from '@/src/project/jobRecords';
import { clipAt, clipById, isLoaded, type LoadedClip } from '@/src/project/queries';

import type { ClipJobs } from './clipJobs';
import type { GenerationNeeds } from './generationNeeds';
import type { UndoOffers } from './undoOffers';

/**
 * A clip that is already on the pad keeps its id, so that it goes on playing and its blocks follow.
 * It loses its edits, since the variation was chosen without them.
 */
export function commitVariation(
  { project, takes }: GenerationNeeds,
  clipJobs: ClipJobs,
  undoOffers: UndoOffers,
  variation: LoadedClip,
): void {
  const waiting = clipAt(project.getState(), variation);
  if (waiting) clipJobs.cancel(waiting.id);

  const old = clipAt(project.getState(), variation);
  const id = old?.id ?? variation.id;
  const place = old
    ? changeClip(id, { ...variation, id })
    : inOrder(removeClipAt(variation), addClip(variation));

  if (isLoaded(old)) {
    undoOffers.offer(`Replaced “${old.name}”.`, [takes.hold(old.audioPath)], (document) => {
      const isStillThere = clipById(document, id)?.audioPath === variation.audioPath;
      return isStillThere ? changeClip(id, old)(document) : document;
    });
  }
  project.edit(inOrder(place, addJob(id, 'user'), finishJob(id, 'done')));
}
