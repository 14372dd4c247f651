import { endOf } from '@/src/composer/rhythm/hits';
import { average, share } from '@/src/music/statistics';
import { buildContext } from '@/test/buildContext';
import { hitsOn, pitchesOf } from '@/test/composing/noteMeasures';
import { setUpReleasedModel } from '@/test/composing/releasedModel';
import { atUsualTempo, inTurn, seedsUpTo } from '@/test/composing/sampleRows';

const compose = setUpReleasedModel();

function sixClips(style, fields = {}) {
  return inTurn(seedsUpTo(6), (seed) =>
    compose(buildContext({ ...atUsualTempo(style), bars: 2, ...fields }, seed), seed),
  );
}

describe('a kit played by hand', () => {
  let clips;
  beforeAll(async () => {
    clips = await sixClips('funk');
  });

  test('pushes some hits ahead of the grid', () => {
    const notes = clips.flatMap((clip) => clip.notes);
    expect(share(notes, ({ lateSteps }) => lateSteps < 0)).toBeGreaterThan(0.1);
  });

  test('never pushes the first beat back over the loop point', () => {
    const downbeats = clips.flatMap(({ notes }) => notes.filter(({ step }) => step === 0));
    expect(downbeats.filter(({ lateSteps }) => lateSteps < 0)).toEqual([]);
  });

  test('keeps its kicks within a twentieth of a step, where the Bass is', () => {
    const kicks = clips.flatMap((clip) => hitsOn(clip, 'kick'));
    const offsets = kicks.map(({ lateSteps = 0 }) => Math.abs(lateSteps));
    expect(Math.max(...offsets)).toBeLessThanOrEqual(0.05);
  });
});

test("techno's ride stays in the background", async () => {
  const rides = (await sixClips('techno', { prompt: 'busy' })).flatMap((clip) =>
    hitsOn(clip, 'ride'),
  );
  expect(rides).not.toEqual([]);
  expect(average(rides.map(({ velocity }) => velocity))).toBeLessThan(0.6);
});

test.each([
  ['Melody', 'arp'],
  ['Bass', 'walking'],
])('a %s asked for "%s" seldom repeats a note', async (category, prompt) => {
  const lines = (await sixClips('lo-fi', { category, prompt, bars: 4 })).map(pitchesOf);
  const repeats = lines.flatMap((line) => line.map((pitch, index) => pitch === line[index - 1]));
  expect(share(repeats, Boolean)).toBeLessThan(0.1);
});

test('a held Pad moves at most one voice at a time within a bar', async () => {
  const clips = await sixClips('synthwave', { category: 'Pad', prompt: 'busy', bars: 4 });
  const turns = clips.flatMap(({ notes }, clip) =>
    notes.filter(({ step }) => step % 16 !== 0).map(({ step }) => `${clip} ${step}`),
  );
  expect(turns).not.toEqual([]);
  expect(turns).toEqual([...new Set(turns)]);
});

test('a singer who answers the Lead on the last beat rings on over the loop point', async () => {
  const notes = [{ step: 0, lengthSteps: 28, pitch: 76, velocity: 0.8 }];
  const lead = { category: 'Lead', prompt: '', bars: 2, notes };
  const clips = await sixClips('trance', { category: 'Vocal', prompt: 'singer', rowParts: [lead] });
  expect(Math.max(...clips.map(({ notes }) => endOf(notes.at(-1))))).toBeGreaterThan(32);
});
