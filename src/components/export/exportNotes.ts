import { isAudible } from '@/src/audio/mixRules';
import { columnsUsedIn, type ExportPlan } from '@/src/export/exportPlan';
import { FADER_DB } from '@/src/project/limits';
import { isLoaded } from '@/src/project/queries';
import type { Column, ProjectDocument } from '@/src/project/records';
import { overlaps } from '@/src/project/song/blocks';

/** "Bass is" or "Bass, Lead and Pad are". */
function subjectOf(columns: Column[]): string {
  const names = columns.map((column) => column.category);
  if (names.length === 1) return `${names[0]} is`;
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)} are`;
}

function mixdownNotes({ columns, project }: ProjectDocument, used: Column[]): (string | false)[] {
  const soloed = columns.filter((column) => column.soloed);
  const muted = used.filter((column) => column.muted);
  const soloLeavesSomeOut = used.some((column) => !column.muted && !isAudible(column, columns));
  return [
    soloLeavesSomeOut &&
      `${subjectOf(soloed)} soloed, so the mixdown leaves the other columns out.`,
    muted.length > 0 && `${subjectOf(muted)} muted and will not be in the mixdown.`,
    project.masterGainDb <= FADER_DB.min &&
      'The master fader is all the way down, so the mixdown will be silent.',
  ];
}

/** Whatever would make the files differ from what the timeline shows. */
export function exportNotes(document: ProjectDocument, { choices, range }: ExportPlan): string[] {
  const used = columnsUsedIn(document, range);
  const turnedDown = used.filter((column) => column.gainDb <= FADER_DB.min);
  const usedClipIds = new Set(
    document.blocks.filter((block) => overlaps(block, range)).map((block) => block.clipId),
  );
  const withoutAudio = document.clips.filter((clip) => usedClipIds.has(clip.id) && !isLoaded(clip));
  return [
    ...(choices.mode === 'mix' ? mixdownNotes(document, used) : []),
    turnedDown.length > 0 && `${subjectOf(turnedDown)} turned all the way down and will be silent.`,
    ...withoutAudio.map(({ name }) => `“${name}” has no audio, so its blocks will be silent.`),
  ].filter((note) => note !== false);
}
