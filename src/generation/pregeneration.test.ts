import { changeClip, changeColumn, changeProject } from '@/src/project/edits';
import { changeSceneStyle } from '@/src/project/gridEdits';
import { BASS, createGenerationRig, DRUMS, JOB_MS, LEAD } from '@/test/generationRig';

import { QUIET_MS } from './pregeneration';

jest.useFakeTimers();
const wait = jest.advanceTimersByTimeAsync;

const HALF_WAY_MS = QUIET_MS + JOB_MS / 2;
const READY_MS = QUIET_MS + JOB_MS;

async function pregenerateFor(durationMs) {
  const rig = createGenerationRig({ pregenerationOn: true });
  await wait(durationMs);
  return {
    ...rig,
    hidden: () => rig.project.getState().clips.filter((clip) => clip.isPregenerated),
  };
}

test('a new project gets hidden Drums in row 1, and nothing more', async () => {
  const { hidden, clipOn, project } = await pregenerateFor(10 * JOB_MS);

  expect(hidden()).toMatchObject([{ ...DRUMS, state: 'loaded' }]);
  expect(clipOn(DRUMS)).toBeUndefined();
  expect(project.getState().generationJobs).toMatchObject([{ priority: 'pregen', status: 'done' }]);
});

test('it leaves the modified date alone', async () => {
  const { project } = await pregenerateFor(READY_MS);
  expect(project.getState().project).toBe(project.getInitialState().project);
});

test('a tap turns the pad Loaded at once, with no generation in between', async () => {
  const { generation, preview, clipOn } = await pregenerateFor(READY_MS);
  generation.fillPad(DRUMS);

  expect(clipOn(DRUMS).state).toBe('loaded');
  expect(preview.calls).toHaveLength(1);
});

test('it then moves on to the next empty pad, made to fit the revealed clip', async () => {
  const { generation, preview, hidden } = await pregenerateFor(READY_MS);
  generation.fillPad(DRUMS);
  await wait(READY_MS);

  expect(hidden()).toMatchObject([{ ...BASS, state: 'loaded' }]);
  expect(preview.calls[1].context.rowSummary).toBe('Drums');
});

test('it follows the user to another row', async () => {
  const { generation, hidden, countStoredTakes } = await pregenerateFor(READY_MS);
  generation.noteUse({ row: 4 });
  await wait(READY_MS);

  expect(hidden()).toMatchObject([{ row: 4, col: 0 }]);
  expect(await countStoredTakes()).toBe(1);
});

test('a tap on the pad being pre-generated takes that job over', async () => {
  const { generation, project, clipOn } = await pregenerateFor(HALF_WAY_MS);
  const filled = generation.fillPad(DRUMS);

  expect(clipOn(DRUMS).state).toBe('generating');
  expect(project.getState().generationJobs).toMatchObject([{ priority: 'user' }]);
  await wait(JOB_MS / 2);
  expect(await filled).toBe(clipOn(DRUMS));
});

test('a job that was taken over is not paused by a low battery', async () => {
  const { generation, isBatteryLow, clipOn } = await pregenerateFor(HALF_WAY_MS);
  generation.fillPad(DRUMS);
  isBatteryLow.setState(true);
  await wait(JOB_MS);

  expect(clipOn(DRUMS).state).toBe('loaded');
});

test('a tap that needs the generator for another pad cancels it', async () => {
  const { generation, preview, clipOn, hidden } = await pregenerateFor(HALF_WAY_MS);
  generation.fillPad({ row: 3, col: 3 });
  await wait(0);

  expect(preview.calls[0].signal.aborted).toBe(true);
  expect([hidden(), clipOn({ row: 3, col: 3 }).state]).toEqual([[], 'generating']);
});

test('a hidden clip is no part of another clip’s context', async () => {
  const { generation, preview } = await pregenerateFor(READY_MS);
  generation.variationsFor(LEAD).generate({ prompt: '', style: 'house', bars: 1, count: 1 });
  await wait(0);

  expect(preview.calls[1].context.rowParts).toEqual([]);
});

test.each([
  ['tempo', ({ project }) => project.edit(changeProject({ bpm: 200 }))],
  ['key', ({ project }) => project.edit(changeProject({ keyRoot: 'D' }))],
  ['row’s style', ({ project }) => project.edit(changeSceneStyle(0, 'trap'))],
  ['engine', ({ bundlePath }) => bundlePath.setState('model.onnx')],
  [
    'row’s drums',
    ({ project, clipOn }) => project.edit(changeClip(clipOn(DRUMS).id, { stretch: 2 })),
  ],
  ['row, by a tap still being answered', ({ generation }) => generation.fillPad(LEAD)],
])('a tap straight after a change of the %s never gets the stale clip', async (_what, change) => {
  const rig = await pregenerateFor(READY_MS);
  rig.generation.fillPad(DRUMS);
  await wait(READY_MS);
  const [stale] = rig.hidden();

  change(rig);
  rig.generation.fillPad(BASS);
  await wait(2 * JOB_MS);

  expect(stale).toMatchObject({ ...BASS, state: 'loaded' });
  expect(rig.clipOn(BASS).state).toBe('loaded');
  expect(rig.clipOn(BASS).audioPath).not.toBe(stale.audioPath);
});

test('moving a fader keeps the hidden clip', async () => {
  const { project, preview } = await pregenerateFor(READY_MS);
  project.edit(changeColumn(0, { gainDb: -6 }));
  await wait(READY_MS);

  expect(preview.calls).toHaveLength(1);
});

describe.each([
  ['on a low battery', ({ isBatteryLow }, isPaused) => isBatteryLow.setState(isPaused)],
  ['in the background', ({ isInForeground }, isPaused) => isInForeground.setState(!isPaused)],
])('%s', (_when, setPaused) => {
  test('it stops, and starts again afterwards', async () => {
    const rig = await pregenerateFor(HALF_WAY_MS);
    setPaused(rig, true);
    await wait(10 * JOB_MS);
    expect([rig.hidden(), rig.preview.calls.length]).toEqual([[], 1]);

    setPaused(rig, false);
    await wait(READY_MS);
    expect(rig.hidden()).toMatchObject([{ state: 'loaded' }]);
  });

  test('a clip that is ready is kept', async () => {
    const rig = await pregenerateFor(READY_MS);
    setPaused(rig, true);
    await wait(READY_MS);

    expect(rig.hidden()).toMatchObject([{ state: 'loaded' }]);
  });
});

test('turning it off drops the hidden clip and its file', async () => {
  const { settings, hidden, countStoredTakes } = await pregenerateFor(READY_MS);
  await settings.change({ pregenerationOn: false });
  await wait(READY_MS);

  expect([hidden(), await countStoredTakes()]).toEqual([[], 0]);
});

test('a failure shows nothing and is not tried over and over', async () => {
  const { preview, clipOn, messages } = await pregenerateFor(0);
  preview.failure = new Error('Out of memory');
  await wait(10 * JOB_MS);

  expect([clipOn(DRUMS), messages(), preview.calls.length]).toEqual([undefined, [], 1]);
});

test('a tap after a failure generates afresh', async () => {
  const { generation, preview, clipOn } = await pregenerateFor(0);
  preview.failure = new Error('Out of memory');
  await wait(READY_MS);
  preview.failure = null;
  generation.fillPad(DRUMS);
  await wait(JOB_MS);

  expect(clipOn(DRUMS).state).toBe('loaded');
});
