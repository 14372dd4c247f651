import { createStore } from 'zustand/vanilla';

import { BASS, createGenerationRig, DRUMS, JOB_MS, LEAD } from '@/test/generationRig';

import { changeBpm } from './changeBpm';
import { changeKey } from './changeKey';
import { duplicateClip } from './duplicateClip';
import { padView } from './padView';
import { regenerateRow } from './regenerateRow';

jest.useFakeTimers();
const wait = jest.advanceTimersByTimeAsync;

const SILENCE = { clips: {}, auditionClipIds: [] };
const D_MINOR = { root: 'D', mode: 'minor' };

async function sessionWith(pads, options) {
  const session = {
    ...createGenerationRig(options),
    playback: { store: createStore(() => SILENCE) },
  };
  pads.forEach(session.generation.fillPad);
  await wait(3 * JOB_MS);
  return session;
}

const mismatches = (session, pads) => pads.map((pad) => padView(session, pad).hasMismatch);

test('a pre-generated pad looks like any empty one', async () => {
  const session = await sessionWith([], { pregenerationOn: true });

  expect(session.project.getState().clips).toMatchObject([DRUMS]);
  expect(padView(session, DRUMS)).toEqual(padView(session, LEAD));
});

test('the preview badge becomes an upgrade when the model is ready', async () => {
  const session = await sessionWith([DRUMS]);
  expect(padView(session, DRUMS).sourceBadge).toBe('preview');
  session.bundlePath.setState('model.onnx');
  expect(padView(session, DRUMS).sourceBadge).toBe('upgrade');
});

test('a regenerating pad is still loaded', async () => {
  const session = await sessionWith([DRUMS]);
  regenerateRow(session, 0);
  expect(padView(session, DRUMS)).toMatchObject({ content: 'loaded', isRegenerating: true });
});

test('a key change badges only pitched clips', async () => {
  const session = await sessionWith([DRUMS, BASS]);
  changeKey(session, D_MINOR);
  expect(mismatches(session, [DRUMS, BASS])).toEqual([false, true]);
});

test('drums copied to a pitched column still suit any key', async () => {
  const session = await sessionWith([DRUMS]);
  duplicateClip(session, session.clipOn(DRUMS).id, LEAD);
  changeKey(session, D_MINOR);
  expect(padView(session, LEAD)).toMatchObject({ content: 'loaded', hasMismatch: false });
});

test('a tempo change badges every clip, until it is changed back', async () => {
  const session = await sessionWith([DRUMS, BASS]);
  changeBpm(session, 128);
  expect(mismatches(session, [DRUMS, BASS])).toEqual([true, true]);
  changeBpm(session, 240);
  expect(mismatches(session, [DRUMS, BASS])).toEqual([false, false]);
});
