import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { passMs, press, renderApp, typeInto } from '@/test/renderApp';
import { startTestCore } from '@/test/startTestCore';

const isOpen = () => screen.queryByLabelText('Name') !== null;

async function pullDown(translationY, velocityY = 0) {
  fireGestureHandler(getByGestureTestId('sheet-pull'), [{ translationY, velocityY }]);
  await passMs(0);
}

beforeEach(async () => {
  await renderApp(await startTestCore());
  await press('Create project');
});

test('a new sheet is shielded from touches for as long as a double-tap takes', async () => {
  await passMs(270);
  expect(screen.getByTestId('second-tap-shield')).toBeOnTheScreen();
  await passMs(10);
  expect(screen.queryByTestId('second-tap-shield')).toBeNull();
});

test('a tap outside closes a sheet', () => {
  fireEvent.press(screen.getByTestId('backdrop'));
  expect(isOpen()).toBe(false);
});

test.each([
  [40, true],
  [200, false],
])('after a pull of %d points, the sheet being open is %s', async (distance, expected) => {
  await pullDown(distance);
  expect(isOpen()).toBe(expected);
});

test('a short flick down closes a sheet', async () => {
  await pullDown(40, 1500);
  expect(isOpen()).toBe(false);
});

test("VoiceOver's escape closes a sheet", () => {
  fireEvent(screen.getByLabelText('Close'), 'accessibilityEscape');
  expect(isOpen()).toBe(false);
});

test('two presses on Close that arrive together leave the screen behind open', async () => {
  act(() => router.replace('/credits'));
  act(() => router.push('/new-project'));
  const close = screen.getByLabelText('Close');
  await act(async () => {
    fireEvent.press(close);
    fireEvent.press(close);
  });
  expect(screen).toHavePathname('/credits');
});

test('closing asks before typed text is lost, and can be taken back', async () => {
  await typeInto('Name', 'Night Drive');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Night Drive')).toBeOnTheScreen();
});

test('Discard closes the sheet', async () => {
  await typeInto('Name', 'Night Drive');
  await press('Close');
  await press('Discard');
  expect(isOpen()).toBe(false);
});

if (Platform.OS === 'android') {
  test('the back button asks before typed text is lost', async () => {
    await typeInto('Name', 'Night Drive');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await passMs(0);
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
}
