import { z } from 'zod';

import { STYLE_IDS } from '@/src/composer/styleNames';
import { KEY_MODES, KEY_ROOTS } from '@/src/music/key';
import { METERS } from '@/src/music/meter';
import { bpmInput, nameInput } from '@/src/project/inputs';
import type { ProjectChoices } from '@/src/project/newProject';
import type { LibraryEntry } from '@/src/storage/library';

const DEFAULT_BPM = 120;

export const newProjectForm = z
  .object({
    name: nameInput,
    bpm: bpmInput,
    key: z.object({ root: z.enum(KEY_ROOTS), mode: z.enum(KEY_MODES) }),
    meter: z.enum(METERS),
    defaultStyle: z.enum(STYLE_IDS),
  })
  .transform(({ key, ...choices }): ProjectChoices => ({
    ...choices,
    keyRoot: key.root,
    keyMode: key.mode,
  }));

function unusedName(entries: readonly LibraryEntry[]): string {
  const taken = new Set(entries.map(({ project }) => project?.name));
  let number = entries.length + 1;
  while (taken.has(`Project ${number}`)) number += 1;
  return `Project ${number}`;
}

/** Every field starts with a value that will do, so Create works without any typing. */
export function startingValues(entries: readonly LibraryEntry[]): z.input<typeof newProjectForm> {
  return {
    name: unusedName(entries),
    bpm: String(DEFAULT_BPM),
    key: { root: 'A', mode: 'minor' },
    meter: '4/4',
    defaultStyle: 'house',
  };
}
