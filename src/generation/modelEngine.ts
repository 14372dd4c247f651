import { composeByModel } from '@/src/model/composeByModel';
import type { Inference } from '@/src/model/inference';
import { createTurnTaker } from '@/src/work/createTurnTaker';
import type { YieldToScreen } from '@/src/work/work';

import { createComposingEngine } from './composingEngine';
import type { ModelEngine } from './engine';

export async function loadModelEngine(
  bundle: Uint8Array,
  inference: Inference,
  yieldToScreen: YieldToScreen,
): Promise<ModelEngine> {
  const network = await inference.load(bundle);
  // Releasing a network in the middle of a run crashes the runtime, so the two take turns.
  const takeTurn = createTurnTaker();
  const engine = createComposingEngine(
    'model',
    (context, seed, signal) =>
      takeTurn(() => composeByModel(network, context, seed, yieldToScreen, signal)),
    yieldToScreen,
  );
  return { ...engine, release: () => takeTurn(() => network.release()) };
}
