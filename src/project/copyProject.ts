import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { newId } from './identifiers';
import { MAX_NAME_CHARACTERS } from './limits';
import type { ProjectDocument } from './records';

/** "Night Drive copy", then "Night Drive copy 2", cut short where the name would be too long. */
export function nameForCopy(name: string, takenNames: readonly string[]): string {
  const characters = [...splitGraphemes(name)];
  for (let count = 1; ; count += 1) {
    const suffix = count === 1 ? ' copy' : ` copy ${count}`;
    const stem = characters.slice(0, MAX_NAME_CHARACTERS - suffix.length).join('');
    if (!takenNames.includes(stem + suffix)) return stem + suffix;
  }
}

/** The same music as a new project. Records other than the project's are known only within it. */
export function copyProject(original: ProjectDocument, name: string): ProjectDocument {
  const projectId = newId();
  const now = new Date().toISOString();
  const adopt = <Owned>(records: Owned[]): Owned[] =>
    records.map((record) => ({ ...record, projectId }));
  return {
    ...original,
    project: { ...original.project, id: projectId, name, createdAt: now, updatedAt: now },
    scenes: adopt(original.scenes),
    columns: adopt(original.columns),
    clips: adopt(original.clips),
    blocks: adopt(original.blocks),
    exportJob: null,
  };
}
