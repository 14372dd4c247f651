import { createStore } from 'zustand/vanilla';

import { explain } from '@/src/notices/explain';
import type { Clip } from '@/src/project/records';
import type { ReadonlyStore } from '@/src/work/stores';
import { CancelledError } from '@/src/work/work';

import type { GenerationEngine, ModelEngine } from './engine';

export interface EngineStatus {
  /** Which engine makes the next clip. */
  source: Clip['source'];
  /** Why a downloaded model is not in use, in whole sentences. */
  modelProblem: string | null;
}

/** Generates with the model while there is one that works, and with the preview engine otherwise. */
export interface EngineChooser extends GenerationEngine {
  status: ReadonlyStore<EngineStatus>;
}

interface EngineChooserNeeds {
  /** Where the verified bundle is, or null while there is none. */
  bundlePath: ReadonlyStore<string | null>;
  preview: GenerationEngine;
  loadModel(bundlePath: string): Promise<ModelEngine>;
}

function statusFor(bundlePath: string | null): EngineStatus {
  return { source: bundlePath === null ? 'preview' : 'model', modelProblem: null };
}

/** The model loads when it is first needed. One that fails gets another try at the next launch. */
export function createEngineChooser(needs: EngineChooserNeeds): EngineChooser {
  const { bundlePath, preview, loadModel } = needs;
  const status = createStore(() => statusFor(bundlePath.getState()));
  let model: Promise<ModelEngine> | null = null;

  function switchTo(next: EngineStatus): void {
    // A model that never loaded has nothing to release.
    model?.then((engine) => engine.release()).catch(() => undefined);
    model = null;
    status.setState(next);
  }

  bundlePath.subscribe((path) => switchTo(statusFor(path)));

  return {
    status,
    async generate(context, seed, signal) {
      const path = bundlePath.getState();
      if (path === null || status.getState().source === 'preview') {
        return preview.generate(context, seed, signal);
      }

      const loading = (model ??= loadModel(path));
      let failure = 'The model could not be loaded.';
      try {
        const engine = await loading;
        failure = 'The model stopped working.';
        return await engine.generate(context, seed, signal);
      } catch (error) {
        if (error instanceof CancelledError) throw error;
        const wasDeletedMeanwhile = model !== loading;
        if (!wasDeletedMeanwhile) {
          switchTo({ source: 'preview', modelProblem: `${failure} ${explain(error)}` });
        }
        return preview.generate(context, seed, signal);
      }
    },
  };
}
