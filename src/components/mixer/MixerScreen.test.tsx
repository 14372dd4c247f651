import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTestSession } from '@/test/openTestSession';
import { passMs, press, renderApp } from '@/test/renderApp';

async function openMixer() {
  const app = await openTestSession();
  await app.fill(0, 1);
  await renderApp(app, `/project/${app.projectId}/mixer`);
  return app;
}

function adjust(name, actionName) {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

test.each([
  ['Bass volume', { gainDb: -1 }],
  ['Bass pan', { pan: -10 }],
  ['Bass duck depth', { duckDb: 5 }],
])('lowering %s changes that column', async (name, changed) => {
  const { session } = await openMixer();

  adjust(name, 'decrement');

  expect(session.project.getState().columns[1]).toMatchObject(changed);
});

test('the master fader reaches the audio engine', async () => {
  const { fakes } = await openMixer();

  adjust('Master volume', 'decrement');

  expect(fakes.audio.mix.masterGain).toBeCloseTo(0.891);
});

test('the meters and scope are read only while the mixer is in sight', async () => {
  const { session, fakes } = await openMixer();
  act(() => session.playback.launchScene(0));
  await passMs(100);
  await press('Grid', 'tab');
  const readsInSight = fakes.audio.meterReadCount;

  await passMs(500);

  expect(readsInSight).toBeGreaterThan(0);
  expect(fakes.audio.meterReadCount).toBe(readsInSight);
});
