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

async function launchAndStop() {
  await tapKey('scene-0');
  await passMs(500);
  await press('Stop');
  await passMs(200);
}

test('Stop silences the clips', async () => {
  const { fakes } = await showTransport();
  await launchAndStop();
  expect(fakes.audio.sounding()).toEqual([]);
});

test('Stop puts the counter back', async () => {
  await showTransport();
  await launchAndStop();
  expect(screen.getByRole('timer')).toHaveAccessibleName('Bar 1, beat 1');
});

test('Play with no clips to bring back says how to hear one', async () => {
  const { messages } = await showTransport();
  await press('Play');
  expect(messages()).toEqual(['Launch a clip or a scene to hear it.']);
});

test('Play that brings clips back says nothing', async () => {
  const { messages } = await showTransport();
  await launchAndStop();
  await press('Play');
  expect(messages()).toEqual([]);
});

test('Record on a silent grid says what starts the recording', async () => {
  const { messages } = await showTransport();
  await press('Record');
  expect(messages()).toEqual(['Launch a clip or a scene to start recording.']);
});

test('that advice goes as soon as it is followed', async () => {
  const { messages } = await showTransport();
  await press('Record');
  await tapKey('scene-0');
  expect(messages()).toEqual([]);
});

test('on the Arrange tab, Play plays what Record took', async () => {
  const { session } = await showTransport();
  await recordOneBar();
  await press('Arrange', 'tab');
  await press('Play');
  await passMs(300);
  expect(session.playback.store.getState().song).toBe('playing');
});

describe('on the Mixer tab', () => {
  async function playAndReadSong({ playback }) {
    await press('Play');
    await passMs(300);
    return playback.store.getState().song;
  }

  test.each([
    ['Arrange', 'playing'],
    ['Grid', 'stopped'],
  ])('coming from %s, Play leaves the song %s', async (tab, song) => {
    const { session } = await showTransport();
    await recordOneBar();
    await press(tab, 'tab');
    await press('Mixer', 'tab');

    expect(await playAndReadSong(session)).toBe(song);
  });

  test.each([
    ['Arrange', 'Grid', 'playing'],
    ['Grid', 'Arrange', 'stopped'],
  ])('Play brings back what %s started, even after a look at %s', async (started, seen, song) => {
    const { session } = await showTransport();
    await recordOneBar();
    await press(started, 'tab');
    await press('Play');
    await passMs(300);
    await press(seen, 'tab');
    await press('Mixer', 'tab');
    await press('Stop');

    expect(await playAndReadSong(session)).toBe(song);
  });
});

async function playBehindSettings() {
  const { session } = await showTransport();
  await press('Play');
  await press('More');
  await press('Settings');
  return jest.spyOn(session.playback, 'position');
}

test('nothing reads the clock while another screen covers the project', async () => {
  const position = await playBehindSettings();
  await passMs(200);
  expect(position).not.toHaveBeenCalled();
});

test('the clock is read again once the project is back in sight', async () => {
  const position = await playBehindSettings();
  await press('Back');
  expect(position).toHaveBeenCalled();
});
