import { changeClip, type ProjectEdit } from '@/src/project/edits';
import { inOrder } from '@/src/project/gridEdits';
import { clipById, type LoadedClip } from '@/src/project/queries';

import type { TakeRequest } from './buildClipContext';
import type { ClipJobs } from './clipJobs';
import type { GenerationNeeds } from './generationNeeds';
import type { UndoOffers } from './undoOffers';
import { withTake } from './withTake';

export interface Regeneration {
  /** What the notices call the clips: a clip's name, or its row's. */
  subject: string;
  /** In the order in which they are made. */
  clips: LoadedClip[];
  /** What the new takes do differently. */
  changes: Partial<Pick<TakeRequest, 'seed' | 'style' | 'feel'>>;
  /** What Undo does besides bringing back the old takes. */
  alsoOnUndo?: ProjectEdit;
}

/** Leaves alone a clip that has been deleted or given yet another take since. */
function bringBack(old: LoadedClip, newAudioPath: string): ProjectEdit {
  return (document) => {
    const clip = clipById(document, old.id);
    if (clip?.audioPath !== newAudioPath) return document;
    return changeClip(clip.id, withTake(clip, old))(document);
  };
}

export async function regenerate(
  { takes, notices }: GenerationNeeds,
  clipJobs: ClipJobs,
  undoOffers: UndoOffers,
  { subject, clips, changes, alsoOnUndo = inOrder() }: Regeneration,
): Promise<void> {
  const oldTakes = clips.map((clip) => takes.hold(clip.audioPath));
  clips.forEach((clip) => clipJobs.cancel(clip.id));
  const outcomes = await Promise.all(clips.map((clip) => clipJobs.start({ ...clip, ...changes })));

  const undoEdits = outcomes.flatMap((outcome, index) =>
    outcome.status === 'done' ? [bringBack(clips[index], outcome.audioPath)] : [],
  );
  if (undoEdits.length > 0) {
    const what = undoEdits.length === clips.length ? `“${subject}”` : `part of “${subject}”`;
    undoOffers.offer(`Regenerated ${what}.`, oldTakes, inOrder(...undoEdits, alsoOnUndo));
  } else {
    oldTakes.forEach((take) => take.release());
  }

  const failure = outcomes.find((outcome) => outcome.status === 'failed');
  if (failure) {
    const what = undoEdits.length === 0 ? `“${subject}”` : `Some of “${subject}”`;
    const message = `${what} could not be regenerated, and is unchanged. ${failure.reason}`;
    notices.show({ tone: 'problem', message });
  }
}
