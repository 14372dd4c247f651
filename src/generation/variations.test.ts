import { changeClip } from '@/src/project/edits';
import { BASS, createGenerationRig, DRUMS, JOB_MS } from '@/test/generationRig';

jest.useFakeTimers();
const wait = jest.advanceTimersByTimeAsync;

const CHOICES = { prompt: 'acid', style: 'techno', bars: 1, count: 3 };

function generateFor(pad, { generation }, choices = {}) {
  const variations = generation.variationsFor(pad);
  variations.generate({ ...CHOICES, ...choices });
  return variations;
}

async function commitOne(pad, rig) {
  const variations = generateFor(pad, rig, { count: 1 });
  await wait(JOB_MS);
  rig.generation.commitVariation(variations.clips.getState()[0]);
  variations.clear();
}

test('variations appear as each one finishes', async () => {
  const { clips } = generateFor(BASS, createGenerationRig());
  await wait(JOB_MS);

  expect(clips.getState().map(({ state }) => state)).toEqual(['loaded', 'generating', 'queued']);
});

test('their seeds count up from the one given, and 0 is a seed', async () => {
  const rig = createGenerationRig();
  generateFor(BASS, rig, { seed: 0 });
  await wait(3 * JOB_MS);

  expect(rig.preview.calls.map(({ seed }) => seed)).toEqual([0, 1, 2]);
});

test('one that fails says why, and the others go on', async () => {
  const rig = createGenerationRig();
  jest.spyOn(rig.preview, 'generate').mockRejectedValueOnce(new Error('Out of memory'));
  const { clips } = generateFor(BASS, rig, { count: 2 });
  await wait(JOB_MS);

  expect(clips.getState()).toMatchObject([
    { state: 'failed', error: expect.stringContaining('Out of memory') },
    { state: 'loaded' },
  ]);
});

test('clearing them without a choice changes nothing and leaves no file', async () => {
  const rig = createGenerationRig();
  const variations = generateFor(BASS, rig);
  await wait(1.5 * JOB_MS);
  variations.clear();
  await wait(3 * JOB_MS);

  expect(rig.project.getState()).toBe(rig.project.getInitialState());
  expect(rig.files.paths()).toEqual([]);
});

test('the chosen one goes on the pad, and only its take is kept', async () => {
  const rig = createGenerationRig();
  const variations = generateFor(BASS, rig, { seed: 10 });
  await wait(3 * JOB_MS);
  rig.generation.commitVariation(variations.clips.getState()[1]);
  variations.clear();

  expect(rig.clipOn(BASS)).toMatchObject({
    state: 'loaded',
    prompt: 'acid',
    style: 'techno',
    bars: 1,
    seed: 11,
  });
  expect(await rig.countStoredTakes()).toBe(1);
});

test('it takes the place of a pre-generated clip', async () => {
  const rig = createGenerationRig({ pregenerationOn: true });
  await wait(2 * JOB_MS);
  await commitOne(DRUMS, rig);

  expect(rig.project.getState().clips).toMatchObject([{ prompt: 'acid', isPregenerated: false }]);
});

test('its row is then the one to pre-generate in', async () => {
  const rig = createGenerationRig({ pregenerationOn: true });
  await commitOne({ row: 3, col: 0 }, rig);
  await wait(2 * JOB_MS);

  expect(rig.project.getState().clips.at(-1)).toMatchObject({
    row: 3,
    col: 1,
    isPregenerated: true,
  });
});

describe('on a loaded pad', () => {
  async function replaceReversedClip() {
    const rig = createGenerationRig();
    rig.generation.fillPad(BASS);
    await wait(JOB_MS);
    rig.project.edit(changeClip(rig.clipOn(BASS).id, { reversed: true }));
    const old = rig.clipOn(BASS);
    await commitOne(BASS, rig);
    return { ...rig, old };
  }

  test('the clip keeps its id and sounds as the variation did', async () => {
    const { clipOn, old } = await replaceReversedClip();
    expect(clipOn(BASS)).toMatchObject({ id: old.id, prompt: 'acid', reversed: false });
  });

  test('Undo brings the old clip back, with its edits and its audio', async () => {
    const { clipOn, old, undo, takes, files } = await replaceReversedClip();
    await takes.removeUnused();
    undo();
    await wait(0);

    expect(clipOn(BASS)).toEqual(old);
    expect(files.paths()).toContain(`project/${old.audioPath}`);
  });
});
