import type { Regeneration } from '@/src/generation/regenerate';
import { changeScene } from '@/src/project/edits';
import { clearPad, styleFeelOf } from '@/src/project/gridEdits';
import { loadedClips, type LoadedClip } from '@/src/project/queries';
import type { Clip, ProjectDocument } from '@/src/project/records';
import type { Session } from '@/src/session/session';

/** Oldest first, so that each clip is again made to fit the ones that it was made to fit before. */
function clipsAsMade(document: ProjectDocument, row: number): LoadedClip[] {
  return loadedClips(document).filter((clip) => clip.row === row);
}

function unfinishedTaps({ clips }: ProjectDocument, row: number): Clip[] {
  return clips
    .filter((clip) => clip.row === row && !clip.isPregenerated)
    .filter((clip) => clip.audioPath === null && clip.state !== 'failed');
}

/** Pads that were tapped and are not ready start again after the others, so as to fit them. */
async function remakeRow(
  { project, generation }: Session,
  row: number,
  differences: Pick<Regeneration, 'changes' | 'rowChange'>,
): Promise<void> {
  const document = project.getState();
  const subject = document.scenes[row].name;
  const taps = unfinishedTaps(document, row);
  taps.forEach((clip) => project.edit(clearPad(clip)));
  await Promise.all([
    generation.regenerate({ subject, clips: clipsAsMade(document, row), ...differences }),
    ...taps.map(({ col }) => generation.fillPad({ row, col })),
  ]);
}

/** Remakes a row's clips in the project's key and tempo, keeping their prompts and seeds. */
export function regenerateRow(session: Session, row: number): Promise<void> {
  return remakeRow(session, row, { changes: {} });
}

/** Also brings the clips over to the row's style, with that style's own chords and swing. */
export function regenerateRowInItsStyle(session: Session, row: number): Promise<void> {
  const document = session.project.getState();
  const { style, chords, swing } = document.scenes[row];
  const rowChange = {
    edit: changeScene(row, styleFeelOf(document, row)),
    undo: changeScene(row, { chords, swing }),
  };
  return remakeRow(session, row, { changes: { style }, rowChange });
}
