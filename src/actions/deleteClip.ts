import { clearPad } from '@/src/project/gridEdits';
import { clipById } from '@/src/project/queries';
import type { Session } from '@/src/session/session';

/** Removes the clip's arrangement blocks too, so ask first. */
export function deleteClip({ project }: Session, clipId: string): void {
  const clip = clipById(project.getState(), clipId);
  if (clip) project.edit(clearPad(clip));
}
