import type { Notices } from '@/src/notices/notices';
import type { Workspace } from '@/src/session/workspace';
import type { Settings } from '@/src/storage/settings';

import type { Services } from './services';

/** The whole app apart from its screens. */
export interface Core {
  services: Services;
  notices: Notices;
  settings: Settings;
  workspace: Workspace;
}
