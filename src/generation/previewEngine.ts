import { composeByRules } from '@/src/composer/composeByRules';
import type { YieldToScreen } from '@/src/work/work';

import { createComposingEngine } from './composingEngine';
import type { GenerationEngine } from './engine';

/** Built into the app, so it needs no download. */
export function createPreviewEngine(yieldToScreen: YieldToScreen): GenerationEngine {
  return createComposingEngine(
    'preview',
    (context, seed) => composeByRules(context, seed),
    yieldToScreen,
  );
}
