import * as fc from 'fast-check';

import { loadReleasedNetwork } from '@/scripts/nodeInference';
import { composeByRules } from '@/src/composer/composeByRules';
import { VOCABULARY } from '@/src/composer/prompt/vocabulary';
import { CATEGORIES, CLIP_LENGTHS_BARS, isPitched } from '@/src/music/categories';
import { CancelledError } from '@/src/work/work';
import { buildContext } from '@/test/buildContext';
import { describeBassAndKick } from '@/test/composing/describeBassAndKick';
import { describePrompts } from '@/test/composing/describePrompts';
import { describeRows, isInKey, isPlayable } from '@/test/composing/describeRows';
import { describeStyleMarks } from '@/test/composing/describeStyleMarks';
import { describeVariety } from '@/test/composing/describeVariety';
import { hitsOn, onsetsOf } from '@/test/composing/noteMeasures';
import { sampleFields } from '@/test/composing/sampleRows';
import { describeRowSound } from '@/test/rendering/describeRowSound';

import { composeByModel } from './composeByModel';

let network;
beforeAll(async () => {
  network = await loadReleasedNetwork();
});
afterAll(() => network.release());

const carryOn = async () => {};
const compose = (context, seed) => composeByModel(network, context, seed, carryOn);

// The preview's suites, on fewer clips: each one here takes many runs of the network.
describeRows(compose, { rowCount: 12 });
describeRowSound(compose, { rowCount: 2 });
describeBassAndKick(compose);
describeStyleMarks(compose, { rowsPerStyle: 1 });
describeVariety(compose, { styles: ['house'], columns: ['Drums', 'Lead'] });
describePrompts(compose, { clipsPerPrompt: 4 });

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
  await fc.assert(property, { seed: 1, numRuns: 50 });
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
  const controller = new AbortController();
  const run = jest.fn((inputs) => {
    controller.abort();
    return network.run(inputs);
  });
  const composing = composeByModel(
    { ...network, run },
    buildContext(),
    1,
    carryOn,
    controller.signal,
  );
  await expect(composing).rejects.toThrow(CancelledError);
  expect(run).toHaveBeenCalledTimes(1);
});

test("the network's failure reaches the caller", async () => {
  const run = () => Promise.reject(new Error('Out of memory'));
  await expect(composeByModel({ ...network, run }, buildContext(), 1, carryOn)).rejects.toThrow(
    'Out of memory',
  );
});
