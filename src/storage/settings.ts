import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { explain } from '@/src/notices/explain';
import type { Notices } from '@/src/notices/notices';
import { createTurnTaker } from '@/src/work/createTurnTaker';
import type { ReadonlyStore } from '@/src/work/stores';

import type { FileStore } from './fileStore';
import { readJsonFile, writeJsonFile } from './jsonFile';

export const SETTINGS_PATH = 'settings.json';
export const BUFFER_SIZES_FRAMES = [128, 256, 512, 1024] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** A value that is missing or unreadable takes its default and leaves the others as they are. */
const preferencesSchema = z.object({
  hasSeenModelSetup: z.boolean().catch(false),
  pregenerationOn: z.boolean().catch(true),
  bufferSizeFrames: z.literal(BUFFER_SIZES_FRAMES).catch(512),
  appearance: z.enum(APPEARANCES).catch('system'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export interface Settings {
  store: ReadonlyStore<Preferences>;
  load(): Promise<void>;
  /** Takes effect at once, and tells the user if it could not be saved. */
  change(changes: Partial<Preferences>): Promise<void>;
}

export function createSettings(files: FileStore, notices: Notices): Settings {
  const store = createStore<Preferences>(() => preferencesSchema.parse({}));
  const takeTurn = createTurnTaker();

  return {
    store,
    async load() {
      try {
        const saved = await takeTurn(() => readJsonFile(files, SETTINGS_PATH));
        store.setState(preferencesSchema.parse(saved ?? {}));
      } catch {
        notices.show({
          tone: 'problem',
          message: 'Your settings could not be read, so the defaults are in use.',
        });
      }
    },
    async change(changes) {
      store.setState(changes);
      try {
        await takeTurn(() => writeJsonFile(files, SETTINGS_PATH, store.getState()));
      } catch (error) {
        notices.show({
          tone: 'problem',
          message: `Settings could not be saved. ${explain(error)}`,
        });
      }
    },
  };
}
