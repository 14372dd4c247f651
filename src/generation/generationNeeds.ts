import type { Notices } from '@/src/notices/notices';
import type { ProjectStore } from '@/src/project/projectStore';
import type { Settings } from '@/src/storage/settings';
import type { Takes } from '@/src/storage/takes';
import type { ReadonlyStore } from '@/src/work/stores';

import type { EngineChooser } from './engineChooser';

export interface GenerationNeeds {
  project: ProjectStore;
  takes: Takes;
  engine: EngineChooser;
  settings: Settings;
  notices: Notices;
  isInForeground: ReadonlyStore<boolean>;
  isBatteryLow: ReadonlyStore<boolean>;
}
