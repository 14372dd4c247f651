import type { ClipContext, Composition } from '@/src/composer/clipContext';
import { measurePeaks } from '@/src/dsp/peaks';
import { encodeClipWav } from '@/src/dsp/wav';
import { renderScore } from '@/src/synth/renderScore';
import type { Score } from '@/src/synth/score';
import { runInSlices, type Work, type YieldToScreen } from '@/src/work/work';

import type { GeneratedTake, GenerationEngine } from './engine';

type Compose = (
  context: ClipContext,
  seed: number,
  signal?: AbortSignal,
) => Composition | Promise<Composition>;

function* renderAndEncode(score: Score): Work<Pick<GeneratedTake, 'wav' | 'samples' | 'peaks'>> {
  const samples = yield* renderScore(score);
  return { samples, peaks: yield* measurePeaks(samples), wav: yield* encodeClipWav(samples) };
}

/** Composes, renders and encodes. The preview and model engines differ only in how they compose. */
export function createComposingEngine(
  source: GeneratedTake['source'],
  compose: Compose,
  yieldToScreen: YieldToScreen,
): GenerationEngine {
  return {
    async generate(context, seed, signal) {
      // The tapped pad gets to draw its spinner first.
      await yieldToScreen();
      const { name, notes, sound, swingTurns } = await compose(context, seed, signal);
      await yieldToScreen();
      const { category, bars, bpm, meter, swing } = context;
      const score: Score = { category, bars, bpm, meter, swing, notes, sound, seed };
      const rendered = await runInSlices(renderAndEncode(score), yieldToScreen, signal);
      // Saving blocks the thread too, so it does not share a turn with the last slice.
      await yieldToScreen();
      return { name, source, notes, swing, swingTurns, ...rendered };
    },
  };
}
