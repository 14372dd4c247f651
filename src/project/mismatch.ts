import { isPitched } from '@/src/music/categories';
import { isSameKey } from '@/src/music/key';

import { keyOf, loadedClips } from './queries';
import type { Clip, Project, ProjectDocument } from './records';

/** Drums and noises suit any key. */
export function hasKeyMismatch(clip: Clip, project: Project): boolean {
  return isPitched(clip.category) && !isSameKey(keyOf(clip.madeIn), keyOf(project));
}

export function hasTempoMismatch(clip: Clip, project: Project): boolean {
  return clip.madeIn.bpm !== project.bpm;
}

export function hasMismatch(clip: Clip, project: Project): boolean {
  return hasKeyMismatch(clip, project) || hasTempoMismatch(clip, project);
}

export function mismatchedRows(document: ProjectDocument): number[] {
  const mismatched = loadedClips(document).filter((clip) => hasMismatch(clip, document.project));
  return [...new Set(mismatched.map((clip) => clip.row))].sort((first, second) => first - second);
}
