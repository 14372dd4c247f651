import { readFileSync } from 'node:fs';

import { createStore } from 'zustand/vanilla';

import { createEngineChooser, type EngineChooser } from '@/src/generation/engineChooser';
import { loadModelEngine } from '@/src/generation/modelEngine';
import { createPreviewEngine } from '@/src/generation/previewEngine';
import type { VariationChoices } from '@/src/generation/variations';
import { createNotices } from '@/src/notices/notices';
import { isLoaded, type LoadedClip, type Pad } from '@/src/project/queries';
import type { Clip, ProjectDocument } from '@/src/project/records';
import type { Session } from '@/src/session/session';
import { startSession } from '@/src/session/startSession';
import type { FileStore } from '@/src/storage/fileStore';
import { createLibrary } from '@/src/storage/library';
import { createSettings } from '@/src/storage/settings';
import type { YieldToScreen } from '@/src/work/work';
import { FakeAudioEngine } from '@/test/fakes/fakeAudioEngine';
import { RELEASED_BUNDLE_PATH } from '@/training/releasedBundlePath';

import { withTemporaryFiles } from './nodeFileStore';
import { createNodeInference } from './nodeInference';

export interface NodeSession extends Session {
  files: FileStore;
  audio: FakeAudioEngine;
  /** Resolves once the manifest holds every change so far. */
  save(): Promise<void>;
}

interface NodeSessionOptions {
  document: ProjectDocument;
  source: Clip['source'];
  yieldToScreen?: YieldToScreen;
}

const isInForeground = createStore(() => true);

function createEngine(source: Clip['source'], yieldToScreen: YieldToScreen): EngineChooser {
  return createEngineChooser({
    bundlePath: createStore(() => (source === 'model' ? RELEASED_BUNDLE_PATH : null)),
    preview: createPreviewEngine(yieldToScreen),
    loadModel: async (path) =>
      loadModelEngine(readFileSync(path), {
        inference: createNodeInference(),
        yieldToScreen,
        isInForeground,
      }),
  });
}

async function runInSession<Result>(
  files: FileStore,
  { document, source, yieldToScreen = () => Promise.resolve() }: NodeSessionOptions,
  job: (session: NodeSession) => Promise<Result>,
): Promise<Result> {
  const notices = createNotices();
  const settings = createSettings(files, notices);
  await settings.change({ pregenerationOn: false });
  const library = createLibrary({ files, notices, yieldToScreen });
  await library.add(document);
  const opened = await library.open(document.project.id);
  const needs = {
    notices,
    settings,
    yieldToScreen,
    engine: createEngine(source, yieldToScreen),
    audio: new FakeAudioEngine(),
    cache: files,
    share: { open: () => Promise.resolve() },
    isInForeground,
    isBatteryLow: createStore(() => false),
  };
  const { session, end } = startSession(needs, opened);

  try {
    const result = await job({
      ...session,
      files,
      audio: needs.audio,
      save: opened.autosave.flush,
    });
    const { modelProblem } = needs.engine.status.getState();
    if (modelProblem !== null) throw new Error(modelProblem);
    return result;
  } finally {
    end();
    await opened.autosave.stop();
  }
}

/**
 * Runs a job on the app's own session, on real files in a temporary folder, with no sound output
 * and no pre-generation. It fails if the model was asked for and the preview engine had to step in.
 */
export function withNodeSession<Result>(
  options: NodeSessionOptions,
  job: (session: NodeSession) => Promise<Result>,
): Promise<Result> {
  return withTemporaryFiles((files) => runInSession(files, options, job));
}

/** Does what the Generate sheet does with one variation. */
export async function generateOnPad(
  { generation }: Session,
  pad: Pad,
  choices: Omit<VariationChoices, 'count'>,
): Promise<LoadedClip> {
  const variations = generation.variationsFor(pad);
  variations.generate({ ...choices, count: 1 });
  const clip = await new Promise<Clip>((resolve) => {
    const unsubscribe = variations.clips.subscribe(([only]) => {
      if (only.state === 'generating') return;
      unsubscribe();
      resolve(only);
    });
  });
  if (!isLoaded(clip)) throw new Error(`${clip.category} could not be generated. ${clip.error}`);
  generation.commitVariation(clip);
  variations.clear();
  return clip;
}
