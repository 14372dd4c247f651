import { readFileSync } from 'node:fs';
import { createStore } from 'zustand/vanilla';

import { createNodeInference } from '@/scripts/nodeInference';
import { decodeClipWav } from '@/src/dsp/wav';
import { CancelledError, runToEnd } from '@/src/work/work';
import { buildContext } from '@/test/buildContext';
import { peakDb } from '@/test/measure/level';
import { RELEASED_BUNDLE_PATH } from '@/training/releasedBundlePath';

import { loadModelEngine } from './modelEngine';
import { createPreviewEngine } from './previewEngine';

const yieldToScreen = () => Promise.resolve();
/** One bar at 240 BPM lasts a second. */
const CONTEXT = buildContext({ category: 'Bass', bars: 1, bpm: 240 });

describe.each([
  ['preview', () => createPreviewEngine(yieldToScreen)],
  [
    'model',
    () =>
      loadModelEngine(readFileSync(RELEASED_BUNDLE_PATH), {
        inference: createNodeInference(),
        yieldToScreen,
        isInForeground: createStore(() => true),
      }),
  ],
])('the %s engine', (source, createEngine) => {
  let engine;
  beforeAll(async () => {
    engine = await createEngine();
  });

  test('makes an audible WAV of the exact length, marked with its source', async () => {
    const take = await engine.generate(CONTEXT, 1);
    const audio = runToEnd(decodeClipWav(take.wav));

    expect([take.source, audio.left.length]).toEqual([source, 48_000]);
    expect(peakDb(audio)).toBeGreaterThan(-30);
  });

  test('gives the same clip for the same seed, and another for another', async () => {
    const wavFor = async (seed) => Buffer.from((await engine.generate(CONTEXT, seed)).wav);
    const [first, other, again] = [await wavFor(0), await wavFor(1), await wavFor(0)];

    expect([again.equals(first), other.equals(first)]).toEqual([true, false]);
  });

  test('stops when cancelled', async () => {
    const cancellation = new AbortController();
    const take = engine.generate(CONTEXT, 1, cancellation.signal);
    cancellation.abort();

    await expect(take).rejects.toThrow(CancelledError);
  });
});
