import * as fc from 'fast-check';

import { loadReleasedNetwork } from '@/scripts/nodeInference';
import { composeByRules } from '@/src/composer/composeByRules';
import { VOCABULARY } from '@/src/composer/prompt/vocabulary';
import { CATEGORIES, CLIP_LENGTHS_BARS, isPitched } from '@/src/music/categories';
import { CancelledError } from '@/src/work/work';
import { buildContext } from '@/test/buildContext';
import { isInKey, isPlayable } from '@/test/composing/describeRows';
import { hitsOn, onsetsOf } from '@/test/composing/noteMeasures';
import { setUpReleasedModel } from '@/test/composing/releasedModel';
import { sampleFields } from '@/test/composing/sampleRows';

import { composeByModel } from './composeByModel';

const compose = setUpReleasedModel();
const carryOn = async () => {};

test('any prompt, length, style, meter, key and tempo gives playable notes in the key', async () => {
  const requests = fc.record({
    seed: fc.nat(),
    category: fc.constantFrom(...CATEGORIES),
    bars: fc.constantFrom(...CLIP_LENGTHS_BARS),
    words: fc.array(fc.constantFrom(...VOCABULARY.flatMap(({ words }) => words)), { maxLength: 6 }),
  });
  const property = fc.asyncProperty(requests, async ({ seed, category, bars, words }) => {
    const context = buildContext(
      { ...sampleFields(seed), category, bars, prompt: words.join(' ') },
      seed,
    );
    const clip = { context, ...(await compose(context, seed)) };
    return isPlayable(clip) && (!isPitched(category) || isInKey(clip));
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test.each(CATEGORIES.filter((category) => category !== 'FX'))(
  "%s is not the preview's part for the same seed",
  async (category) => {
    const context = buildContext({ category, style: 'lo-fi', bpm: 80 });
    const played = ({ notes }) => notes.map(({ step, pitch }) => [step, pitch]);
    expect(played(await compose(context, 1))).not.toEqual(played(composeByRules(context, 1)));
  },
);

test('a piece that the prompt names is played', async () => {
  const drums = await compose(buildContext({ style: 'trap', bpm: 140, prompt: 'ride' }), 1);
  expect(hitsOn(drums, 'ride')).not.toEqual([]);
});

test('a riser lasts the whole loop', async () => {
  const { notes } = await compose(buildContext({ category: 'FX', prompt: 'riser', bars: 4 }), 1);
  expect(notes).toMatchObject([{ step: 0, lengthSteps: 64 }]);
});

test('in double time the kick keeps its felt beat to the end of eight bars', async () => {
  const drums = await compose(buildContext({ style: 'house', bpm: 62, bars: 8 }), 1);
  const everyEighth = Array.from({ length: 64 }, (_, eighth) => eighth * 2);
  expect(onsetsOf(hitsOn(drums, 'kick'))).toEqual(expect.arrayContaining(everyEighth));
});

test('a cancelled clip does not run the network again', async () => {
  const network = await loadReleasedNetwork();
  const controller = new AbortController();
  const run = jest.fn((inputs) => {
    controller.abort();
    return network.run(inputs);
  });
  const composing = composeByModel({ run }, buildContext(), 1, carryOn, controller.signal);
  await expect(composing).rejects.toThrow(CancelledError);
  expect(run).toHaveBeenCalledTimes(1);
});

test("the network's failure reaches the caller", async () => {
  const run = () => Promise.reject(new Error('Out of memory'));
  await expect(composeByModel({ run }, buildContext(), 1, carryOn)).rejects.toThrow(
    'Out of memory',
  );
});
