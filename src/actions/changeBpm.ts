import { changeProject } from '@/src/project/edits';
import type { Session } from '@/src/session/session';

/** Older clips keep their files. Playback stretches them, and changes tempo once they are ready. */
export function changeBpm({ project }: Session, bpm: number): void {
  if (bpm !== project.getState().project.bpm) project.edit(changeProject({ bpm }));
}
