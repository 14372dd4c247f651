import { isSameKey, type Key } from '@/src/music/key';
import { changeProject } from '@/src/project/edits';
import { keyOf } from '@/src/project/queries';
import type { Session } from '@/src/session/session';

/** Transposes nothing: pitched clips made in another key get the mismatch badge. */
export function changeKey({ project }: Session, key: Key): void {
  if (isSameKey(key, keyOf(project.getState().project))) return;
  project.edit(changeProject({ keyRoot: key.root, keyMode: key.mode }));
}
