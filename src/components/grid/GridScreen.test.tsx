import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { changeProject } from '@/src/project/edits';
import { openTestSession } from '@/test/openTestSession';
import { passMs, renderApp } from '@/test/renderApp';
import { doubleTapKey, holdKey, keyLabel, tapKey, touchAndSlideOff } from '@/test/touchGrid';

/** At 240 BPM in 4/4. */
const BAR_MS = 1000;
const START_UP_MS = 300;

/** Drums and Bass in row 1, and Drums in row 2. */
async function showGrid() {
  const app = await openTestSession({ choices: { bpm: 240 } });
  const drums = await app.fill(0, 0);
  await app.fill(0, 1);
  await app.fill(1, 0);
  await renderApp(app, `/project/${app.projectId}`);
  return { ...app, drums };
}

async function showPlayingGrid() {
  const app = await showGrid();
  await tapKey('scene-0');
  await passMs(START_UP_MS);
  return app;
}

const stateOf = (key) => keyLabel(key).split(', ')[1];
const statesOfClips = () => ['pad-0-0', 'pad-0-1', 'pad-1-0'].map(stateOf);
const propsOfPads = () => screen.getAllByTestId(/^pad-/).map((pad) => pad.props);

test('tapped pads generate one at a time, in order', async () => {
  const { engine } = await showGrid();
  engine.delayMs = 100;
  await tapKey('pad-2-0');
  await tapKey('pad-2-7');
  expect(['pad-2-0', 'pad-2-7'].map(stateOf)).toEqual(['Generating', 'Queued']);
  await passMs(150);
  expect(['pad-2-0', 'pad-2-7'].map(stateOf)).toEqual(['Loaded', 'Generating']);
});

test('a tap on a failed pad tries again', async () => {
  const { engine } = await showGrid();
  engine.failure = new Error('Out of memory');
  await tapKey('pad-2-0');
  expect(stateOf('pad-2-0')).toBe('Failed');
  engine.failure = null;
  await tapKey('pad-2-0');
  expect(stateOf('pad-2-0')).toBe('Loaded');
});

test('the haptic comes on touch-down', async () => {
  const { fakes } = await showGrid();
  await touchAndSlideOff('pad-2-0');
  expect(fakes.playedHaptics).toEqual(['light']);
});

test('a finger that slides off a pad does nothing', async () => {
  await showGrid();
  await touchAndSlideOff('pad-2-0');
  expect(stateOf('pad-2-0')).toBe('Empty');
});

test("a tapped clip waits for the bar, then takes its column's place", async () => {
  await showPlayingGrid();
  await tapKey('pad-1-0');
  expect(statesOfClips()).toEqual(['Queued to stop', 'Playing', 'Queued to play']);
  await passMs(BAR_MS);
  expect(statesOfClips()).toEqual(['Loaded', 'Playing', 'Playing']);
});

test('a tap and the bar that follows re-render only the pads they changed', async () => {
  await showPlayingGrid();
  const before = propsOfPads();
  await tapKey('pad-1-0');
  await passMs(BAR_MS);
  const rendered = propsOfPads().filter((props) => !before.includes(props));
  expect(rendered.map(({ testID }) => testID)).toEqual(['pad-0-0', 'pad-1-0']);
});

test.each([
  ['stop-1', ['Playing', 'Queued to stop', 'Loaded']],
  ['stop-all', ['Queued to stop', 'Queued to stop', 'Loaded']],
])('the %s button stops its clips on the bar', async (key, states) => {
  await showPlayingGrid();
  await tapKey(key);
  expect(statesOfClips()).toEqual(states);
});

test('the button of an empty row says what to do', async () => {
  await showGrid();
  await tapKey('scene-5');
  expect(screen.getByText(/^Tap this row’s pads/)).toBeOnTheScreen();
});

test('a double-tap opens the editor and leaves the sound as it was', async () => {
  const { drums } = await showPlayingGrid();
  await doubleTapKey('pad-0-0');
  expect(screen).toHavePathnameWithParams(`/clip?id=${drums.id}`);
  expect(stateOf('pad-0-0')).toBe('Playing');
});

test('a double-tap counts when a busy JS thread hears of its second tap late', async () => {
  await showPlayingGrid();
  await tapKey('pad-0-0');
  fireGestureHandler(getByGestureTestId('pad-0-0-tap'));
  jest.setSystemTime(Date.now() + 1000);
  await passMs(0);
  expect(screen).toHavePathname('/clip');
});

test('a hold opens the Generate sheet and leaves the sound as it was', async () => {
  await showPlayingGrid();
  await holdKey('pad-0-1');
  expect(screen).toHavePathnameWithParams('/generate?row=0&col=1');
  expect(stateOf('pad-0-1')).toBe('Playing');
});

test("VoiceOver's double-tap is one tap on the pad", async () => {
  await showPlayingGrid();
  fireEvent(screen.getByTestId('pad-1-0'), 'accessibilityTap');
  await passMs(0);
  expect(stateOf('pad-1-0')).toBe('Queued to play');
});

test('a screen reader opens the editor without a double-tap', async () => {
  const { drums } = await showGrid();
  fireEvent(screen.getByTestId('pad-0-0'), 'accessibilityAction', {
    nativeEvent: { actionName: 'edit' },
  });
  await passMs(0);
  expect(screen).toHavePathnameWithParams(`/clip?id=${drums.id}`);
});

test('a pad tells its clip, its length and both of its badges', async () => {
  const { session } = await showGrid();
  act(() => session.project.edit(changeProject({ keyRoot: 'C' })));
  await passMs(0);
  expect(keyLabel('pad-0-1')).toBe(
    'Bass row 1, Loaded, Bass tone, 4 bars, preview, key or tempo mismatch',
  );
});

async function plugInApc40() {
  const { fakes } = await showGrid();
  await act(async () => fakes.midi.replay({ plugIn: 'usb-1', name: 'APC40 mkII' }));
  await passMs(100);
  return fakes.midi;
}

test('the five rows that an APC40 shows are outlined', async () => {
  await plugInApc40();
  expect(screen.getByTestId('controller-rows-from-0')).toHaveStyle({ flex: 5 });
});

test('the outline goes when the APC40 is unplugged', async () => {
  const midi = await plugInApc40();
  await act(async () => midi.replay({ unplug: 'usb-1' }));
  expect(screen.queryByTestId('controller-rows-from-0')).toBeNull();
});
