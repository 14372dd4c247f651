import { changeScene } from '@/src/project/edits';
import { styleFeelOf } from '@/src/project/gridEdits';
import { loadedClips, type LoadedClip } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';
import type { Session } from '@/src/session/session';

/** Oldest first, so that each clip is again made to fit the ones that it was made to fit before. */
function clipsAsMade(document: ProjectDocument, row: number): LoadedClip[] {
  return loadedClips(document).filter((clip) => clip.row === row);
}

/** Remakes a row's clips in the project's key and tempo, keeping their prompts and seeds. */
export function regenerateRow({ project, generation }: Session, row: number): Promise<void> {
  const document = project.getState();
  const subject = document.scenes[row].name;
  return generation.regenerate({ subject, clips: clipsAsMade(document, row), changes: {} });
}

/** Also brings the clips over to the row's style, with that style's own chords and swing. */
export function regenerateRowInItsStyle(
  { project, generation }: Session,
  row: number,
): Promise<void> {
  const document = project.getState();
  const { name, style, chords, swing } = document.scenes[row];
  return generation.regenerate({
    subject: name,
    clips: clipsAsMade(document, row),
    changes: { style, feel: styleFeelOf(document, row) },
    alsoOnUndo: changeScene(row, { chords, swing }),
  });
}
