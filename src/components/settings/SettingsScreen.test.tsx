import { fireEvent, screen } from '@testing-library/react-native';

import { documentsWithModel } from '@/test/documentsWithModel';
import { openTestSession } from '@/test/openTestSession';
import { press, renderApp } from '@/test/renderApp';
import { startTestCore } from '@/test/startTestCore';

test('the model is deleted once that is confirmed', async () => {
  const documents = documentsWithModel();
  await renderApp(await startTestCore({ services: { documents } }), '/settings');

  await press('Delete model');
  await press('Delete');

  expect(documents.paths()).toEqual(['settings.json']);
});

test('a model that would not load says why', async () => {
  const app = await openTestSession({ services: { documents: documentsWithModel() } });
  await app.fill(0, 0);

  await renderApp(app, '/settings');

  expect(screen.getByText(/could not be loaded.*No runtime/)).toBeOnTheScreen();
});

test('storage used counts the projects’ audio', async () => {
  const app = await openTestSession();
  await app.fill(0, 4);

  await renderApp(app, '/settings');

  expect(screen.getByText('3.1 MB')).toBeOnTheScreen();
});

test('pre-generation can be switched off', async () => {
  const app = await startTestCore({ preferences: { pregenerationOn: true } });
  await renderApp(app, '/settings');

  fireEvent(screen.getByLabelText('Pre-generation'), 'valueChange', false);

  expect(app.core.settings.store.getState().pregenerationOn).toBe(false);
});

test('the buffer size shown is the one that the system granted', async () => {
  const grantsDouble = { request: async (seconds) => 2 * seconds };
  await renderApp(await startTestCore({ services: { bufferSize: grantsDouble } }), '/settings');

  await press('128', 'radio');

  expect(screen.getByText('256 in use')).toBeOnTheScreen();
});

test('the title moves into the top bar once the large one has scrolled away', async () => {
  await renderApp(await startTestCore(), '/settings');

  fireEvent.scroll(screen.getByText('Settings'), { nativeEvent: { contentOffset: { y: 200 } } });

  expect(screen.getAllByRole('header', { name: 'Settings' })).toHaveLength(2);
});

test('Credits names the music that the model learned from', async () => {
  await renderApp(await startTestCore(), '/settings');

  await press('Credits');

  expect(screen.getByText('Groove MIDI Dataset')).toBeOnTheScreen();
});
