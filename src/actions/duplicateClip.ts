import { copyClipTo } from '@/src/project/gridEdits';
import { clipById, isLoaded, isSamePad, type Pad } from '@/src/project/queries';
import type { Session } from '@/src/session/session';

/** Replaces any clip on the target pad, with its blocks, so ask first if it has one. */
export function duplicateClip({ project, generation }: Session, clipId: string, target: Pad): void {
  const clip = clipById(project.getState(), clipId);
  if (!isLoaded(clip) || isSamePad(clip, target)) return;
  project.edit(copyClipTo(clip, target));
  generation.noteUse(target);
}
