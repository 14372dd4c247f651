import { act, screen } from '@testing-library/react-native';

import { passMs, press, renderApp } from '@/test/renderApp';
import { startTestCore } from '@/test/startTestCore';

let app;
beforeEach(async () => {
  app = await startTestCore();
  await renderApp(app, '/controllers');
});

async function replay(event) {
  act(() => app.fakes.midi.replay(event));
  await passMs(0);
}

const device = () => app.core.controllers.store.getState().devices[0];

test('with nothing plugged in it says what is supported', () => {
  expect(screen.getByText('No controllers connected')).toBeOnTheScreen();
  expect(screen.getByText('Mini MK3, X, Pro MK3 and MK2')).toBeOnTheScreen();
});

test('a device that is unplugged stays listed as not connected', async () => {
  await replay({ plugIn: 'push', name: 'Push 2 Live Port' });
  await replay({ unplug: 'push' });

  expect(screen.getByText('Not connected · Push 2')).toBeOnTheScreen();
});

test('Test shows the last pad pressed', async () => {
  await replay({ plugIn: 'push', name: 'Push 2 Live Port' });
  await press(/^Test/);

  await replay({ from: 'push', hex: '90 25 7F' });

  expect(screen.getByText('Bass, row 8')).toBeOnTheScreen();
});

test('leaving the screen ends a test', async () => {
  await replay({ plugIn: 'keys', name: 'Keystation' });
  await press(/^Test/);

  await press('Back');

  expect(device().isTesting).toBe(false);
});

test('a keyboard can be held to one channel', async () => {
  await replay({ plugIn: 'keys', name: 'Keystation' });

  await press('10', 'radio');

  expect(device().channel).toBe(10);
});
