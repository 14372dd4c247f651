import { composeByModel } from '@/src/model/composeByModel';
import type { Inference } from '@/src/model/inference';
import { createTurnTaker } from '@/src/work/createTurnTaker';
import type { ReadonlyStore } from '@/src/work/stores';
import type { YieldToScreen } from '@/src/work/work';

import { createComposingEngine } from './composingEngine';
import type { ModelEngine } from './engine';
import { withTimeLimit } from './timeLimit';

/** A runtime that hangs is given up while the job still has time for the preview engine. */
const STEP_LIMIT_SECONDS = 20;

interface ModelEngineNeeds {
  inference: Inference;
  yieldToScreen: YieldToScreen;
  isInForeground: ReadonlyStore<boolean>;
}

export async function loadModelEngine(
  bundle: Uint8Array,
  { inference, yieldToScreen, isInForeground }: ModelEngineNeeds,
): Promise<ModelEngine> {
  const inTime = <Result>(step: Promise<Result>): Promise<Result> =>
    withTimeLimit(step, STEP_LIMIT_SECONDS, isInForeground);
  const network = await inTime(inference.load(bundle));
  // Releasing a network in the middle of a run crashes the runtime, so the two take turns.
  const takeTurn = createTurnTaker();
  const engine = createComposingEngine(
    'model',
    (context, seed, signal) =>
      inTime(takeTurn(() => composeByModel(network, context, seed, yieldToScreen, signal))),
    yieldToScreen,
  );
  return { ...engine, release: () => takeTurn(() => network.release()) };
}
