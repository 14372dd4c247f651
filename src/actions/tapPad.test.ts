import { openTestSession } from '@/test/openTestSession';

import { launchScene } from './launchScene';
import { padView } from './padView';
import { tapPad } from './tapPad';

jest.useFakeTimers();
const wait = jest.advanceTimersByTimeAsync;

const DRUMS = { row: 0, col: 0 };
/** Two bars at 120 BPM. */
const DRUMS_MS = 4000;
const A_MOMENT_MS = 200;

afterEach(() => jest.clearAllTimers());

test('an empty pad is heard once as soon as it is ready, and stays Loaded', async () => {
  const { session, fakes } = await openTestSession();
  tapPad(session, DRUMS);

  await wait(A_MOMENT_MS);
  expect(fakes.audio.sounding()).toHaveLength(1);
  expect(padView(session, DRUMS)).toMatchObject({
    content: 'loaded',
    playback: 'stopped',
    isAuditioning: true,
  });
  await wait(DRUMS_MS);
  expect(fakes.audio.sounding()).toHaveLength(0);
});

test('a pre-generated pad is heard without waiting for the engine', async () => {
  const { session, fakes, engine } = await openTestSession({
    preferences: { pregenerationOn: true },
  });
  await wait(1000);
  engine.delayMs = 10_000;
  tapPad(session, DRUMS);
  await wait(A_MOMENT_MS);

  expect(fakes.audio.sounding()).toHaveLength(1);
});

test('a pad is prepared in silence while another row plays', async () => {
  const { session, fakes, fill } = await openTestSession();
  await fill(1, 7);
  launchScene(session, 1);
  await wait(A_MOMENT_MS);
  tapPad(session, DRUMS);
  await wait(A_MOMENT_MS);

  expect(padView(session, DRUMS).content).toBe('loaded');
  expect(fakes.audio.sounding().map(({ col }) => col)).toEqual([7]);
});

test('a pad stays silent if a call or lost headphones come while it generates', async () => {
  const { session, fakes, engine } = await openTestSession();
  engine.delayMs = 1000;
  tapPad(session, DRUMS);
  await wait(A_MOMENT_MS);
  fakes.audio.interrupt();
  await wait(engine.delayMs);

  expect(padView(session, DRUMS).content).toBe('loaded');
  expect(fakes.audio.sounding()).toHaveLength(0);
});

test('a pad that is tapped after a call is heard', async () => {
  const { session, fakes } = await openTestSession();
  fakes.audio.interrupt();
  tapPad(session, DRUMS);
  await wait(A_MOMENT_MS);

  expect(fakes.audio.sounding()).toHaveLength(1);
});

test('a tap on a loaded pad launches it', async () => {
  const { session, fill } = await openTestSession();
  await fill(0, 0);
  tapPad(session, DRUMS);
  await wait(A_MOMENT_MS);

  expect(padView(session, DRUMS).playback).toBe('playing');
});

test('a tap on a loaded pad can be undone after it has taken effect', async () => {
  const { session, fill } = await openTestSession();
  await fill(0, 0);
  const undo = tapPad(session, DRUMS);
  await wait(A_MOMENT_MS);
  undo();
  await wait(A_MOMENT_MS);

  expect(padView(session, DRUMS).playback).toBe('stopped');
});

test('a tap on an empty pad has no undo, so it cannot begin a double-tap', async () => {
  const { session } = await openTestSession();
  expect(tapPad(session, DRUMS)).toBeNull();
});

test('launching a scene moves pre-generation to its row', async () => {
  const { session, fill } = await openTestSession({ preferences: { pregenerationOn: true } });
  await fill(2, 0);
  launchScene(session, 2);
  await wait(1000);

  expect(session.project.getState().clips.at(-1)).toMatchObject({
    row: 2,
    col: 1,
    isPregenerated: true,
  });
});
