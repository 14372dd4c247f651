import { z } from 'zod';

import { keyAndTempoForm } from '@/src/components/keyAndTempo/keyAndTempoForm';
import { STYLE_IDS } from '@/src/composer/styleNames';
import { METERS } from '@/src/music/meter';
import { nameInput } from '@/src/project/inputs';
import type { ProjectChoices } from '@/src/project/newProject';
import type { LibraryEntry } from '@/src/storage/library';

const DEFAULT_BPM = 120;

export const newProjectForm = keyAndTempoForm
  .extend({ name: nameInput, meter: z.enum(METERS), defaultStyle: z.enum(STYLE_IDS) })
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
