import { screen } from '@testing-library/react-native';

import { openTestSession } from '@/test/openTestSession';
import { passMs, press, renderApp } from '@/test/renderApp';
import { tapKey } from '@/test/touchGrid';

async function showTransport(choices) {
  const app = await openTestSession({ choices: { bpm: 240, ...choices } });
  await app.fill(0, 0);
  await renderApp(app, `/project/${app.projectId}`);
  return app;
}

async function recordOneBar() {
  await press('Record');
  await tapKey('scene-0');
  await passMs(900);
  await press('Stop');
}

test.each([
  ['4/4', 'Bar 2, beat 3'],
  ['6/8', 'Bar 3, beat 1'],
])('1.7 s into %s at 240 BPM, the counter reads "%s"', async (meter, reading) => {
  await showTransport({ meter });
  await press('Play');
  await passMs(1700);
  expect(screen.getByRole('timer')).toHaveAccessibleName(reading);
});

test('Stop silences the clips and puts the counter back', async () => {
  const { fakes } = await showTransport();
  await tapKey('scene-0');
  await passMs(500);
  await press('Stop');
  await passMs(200);
  expect(fakes.audio.sounding()).toEqual([]);
  expect(screen.getByRole('timer')).toHaveAccessibleName('Bar 1, beat 1');
});

test('Record on a silent grid says what starts the recording', async () => {
  const { messages } = await showTransport();
  await press('Record');
  expect(messages()).toEqual(['Launch a clip or a scene to start recording.']);
});

test('on the Arrange tab, Play plays what Record took', async () => {
  const { session } = await showTransport();
  await recordOneBar();
  await press('Arrange', 'tab');
  await press('Play');
  await passMs(300);
  expect(session.playback.store.getState().song).toBe('playing');
});

test('nothing reads the clock while another screen covers the project', async () => {
  const { session } = await showTransport();
  await press('Play');
  await press('More');
  await press('Settings');
  const position = jest.spyOn(session.playback, 'position');
  await passMs(200);
  expect(position).not.toHaveBeenCalled();
  await press('Back');
  expect(position).toHaveBeenCalled();
});
