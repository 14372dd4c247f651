import type { Controllers } from '@/src/controllers/controllers';
import type { Downloader } from '@/src/download/downloader';
import type { EngineStatus } from '@/src/generation/engineChooser';
import type { Notices } from '@/src/notices/notices';
import type { Workspace } from '@/src/session/workspace';
import type { Settings } from '@/src/storage/settings';
import type { ReadonlyStore } from '@/src/work/stores';

import type { Services } from './services';

/** The whole app apart from its screens. */
export interface Core {
  services: Services;
  notices: Notices;
  settings: Settings;
  workspace: Workspace;
  downloader: Downloader;
  controllers: Controllers;
  engineStatus: ReadonlyStore<EngineStatus>;
  grantedBufferFrames: ReadonlyStore<number | null>;
}
