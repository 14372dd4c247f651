import { changeClip, type ProjectEdit } from '@/src/project/edits';
import { inOrder } from '@/src/project/gridEdits';
import { clipById, type LoadedClip } from '@/src/project/queries';
import type { Clip, ProjectDocument } from '@/src/project/records';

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
  changes: Partial<Pick<Clip, 'seed' | 'style'>>;
  /** A change to the row that the new takes are made for, and that comes and goes with them. */
  rowChange?: { edit: ProjectEdit; undo: ProjectEdit };
}

/** Leaves alone a clip that has been deleted, or given yet another take, since it was regenerated. */
function bringBack(old: LoadedClip, regenerated: ProjectDocument): ProjectEdit {
  const newAudioPath = clipById(regenerated, old.id)?.audioPath;
  return (document) => {
    const clip = clipById(document, old.id);
    if (!clip || clip.audioPath !== newAudioPath) return document;
    return changeClip(clip.id, withTake(clip, old))(document);
  };
}

export async function regenerate(
  { project, takes, notices }: GenerationNeeds,
  clipJobs: ClipJobs,
  undoOffers: UndoOffers,
  { subject, clips, changes, rowChange }: Regeneration,
): Promise<void> {
  if (clips.length === 0) return;
  const oldTakes = clips.map((clip) => takes.hold(clip.audioPath));
  clips.forEach((clip) => clipJobs.cancel(clip.id));
  const requests = clips.map((clip) => ({ ...clip, ...changes }));
  const outcome = await clipJobs.start(requests, rowChange?.edit);

  if (outcome.status === 'done') {
    const undoEdits = clips.map((old) => bringBack(old, project.getState()));
    if (rowChange) undoEdits.push(rowChange.undo);
    undoOffers.offer(`Regenerated “${subject}”.`, oldTakes, inOrder(...undoEdits));
    return;
  }

  oldTakes.forEach((take) => take.release());
  if (outcome.status === 'failed') {
    const message = `“${subject}” could not be regenerated, and is unchanged. ${outcome.reason}`;
    notices.show({ tone: 'problem', message });
  }
}
