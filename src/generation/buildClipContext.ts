import type { ClipContext, RowPart } from '@/src/composer/clipContext';
import { drawRowFeel } from '@/src/composer/rowFeel';
import type { ProjectEdit } from '@/src/project/edits';
import { isAwaitingTake } from '@/src/project/jobRecords';
import { keyOf, loadedClipsInRow, timingOf } from '@/src/project/queries';
import type { Clip, ProjectDocument } from '@/src/project/records';
import type { DetailsByAudioPath } from '@/src/storage/takes';

import { partAsHeard } from './partAsHeard';

/** What the user, or a plain tap, chooses about a take. The rest comes from the project. */
export interface TakeRequest extends Pick<
  Clip,
  'row' | 'col' | 'category' | 'prompt' | 'style' | 'bars' | 'seed'
> {
  /** A change that the project gets along with this take, and that the take must already fit. */
  pendingEdit?: ProjectEdit;
}

function summarise({ category, prompt }: RowPart): string {
  return prompt === '' ? category : `${category}: ${prompt.replace(/\s+/g, ' ')}`;
}

/**
 * A clip that is about to be replaced is left out of the row. So a row that is regenerated in the
 * order it was made in, with the same seeds, comes back as the same parts.
 */
export function buildClipContext(
  current: ProjectDocument,
  details: DetailsByAudioPath,
  { row, col, category, prompt, style, bars, pendingEdit }: TakeRequest,
): ClipContext {
  const document = pendingEdit ? pendingEdit(current) : current;
  const { project } = document;
  const scene = document.scenes[row];
  const timing = timingOf(project);
  const rowParts = loadedClipsInRow(document, row)
    .filter((clip) => clip.col !== col && !isAwaitingTake(document, clip.id))
    .map((clip) => {
      const { notes = [], swingTurns } = details[clip.audioPath] ?? {};
      return { ...partAsHeard(clip, notes, timing.meter), swingTurns };
    });

  return {
    ...timing,
    key: keyOf(project),
    style,
    rowStyle: scene.style,
    category,
    bars,
    prompt,
    chords: scene.chords[project.keyMode],
    swing: scene.swing,
    kit: style === scene.style ? scene.kit : drawRowFeel(style, project.feelSeed).kit,
    rowParts,
    rowSummary: rowParts.map(summarise).join('\n'),
  };
}
