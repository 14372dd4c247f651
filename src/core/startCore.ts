import { createControllers } from '@/src/controllers/controllers';
import { createDownloader } from '@/src/download/downloader';
import { clearExports } from '@/src/export/exportFolder';
import type { GenerationEngine } from '@/src/generation/engine';
import { createEngineChooser } from '@/src/generation/engineChooser';
import { loadModelEngine } from '@/src/generation/modelEngine';
import { createPreviewEngine } from '@/src/generation/previewEngine';
import { RELEASED_BUNDLE } from '@/src/model/releasedBundle';
import { explain } from '@/src/notices/explain';
import { createNotices } from '@/src/notices/notices';
import { watchActivity } from '@/src/session/activity';
import { startSession } from '@/src/session/startSession';
import { createWorkspace } from '@/src/session/workspace';
import { createLibrary } from '@/src/storage/library';
import { createSettings } from '@/src/storage/settings';

import { followBufferSize } from './bufferSize';
import type { Core } from './core';
import type { Services } from './services';

/** Builds every store from the services and reads what is stored. It never rejects. */
export async function startCore(
  services: Services,
  preview: GenerationEngine = createPreviewEngine(services.yieldToScreen),
): Promise<Core> {
  const { documents, isInForeground, yieldToScreen } = services;
  const notices = createNotices();
  const settings = createSettings(documents, notices);
  settings.store.subscribe(({ appearance }) => services.setSystemAppearance(appearance));
  const library = createLibrary({ files: documents, notices, yieldToScreen });
  const downloader = createDownloader({
    release: RELEASED_BUNDLE,
    network: services.bundleNetwork,
    documents,
    isInForeground,
    notices,
  });
  const engine = createEngineChooser({
    preview,
    bundlePath: downloader.readyPath,
    loadModel: async (path) => loadModelEngine(await documents.readBytes(path), services),
  });
  const workspace = createWorkspace(library, (opened) =>
    startSession({ ...services, engine, settings, notices }, opened),
  );
  const { session } = workspace;
  const controllers = createControllers({
    driver: services.midi,
    documents,
    notices,
    session,
    isInForeground,
  });

  function reportFailure(error: unknown): void {
    notices.show({
      tone: 'problem',
      message: `Some stored data could not be read. ${explain(error)}`,
    });
  }
  const loads = [
    settings.load(),
    library.load(),
    downloader.load(),
    controllers.start(),
    clearExports(services.cache),
  ];
  await Promise.all(loads.map((load) => load.catch(reportFailure)));

  const { isPlaying, needsScreenOn } = watchActivity(session);
  needsScreenOn.subscribe((isNeeded) => services.keepAwake(isNeeded));
  const grantedBufferFrames = followBufferSize(services.bufferSize, settings, isPlaying);

  return {
    services,
    notices,
    settings,
    workspace,
    downloader,
    controllers,
    engineStatus: engine.status,
    grantedBufferFrames,
  };
}
