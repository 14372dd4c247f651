import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildChoices } from '@/test/builders';
import { openTestSession } from '@/test/openTestSession';
import { passMs, press, renderApp, typeInto } from '@/test/renderApp';
import { restartOn } from '@/test/restart';
import { startTestCore } from '@/test/startTestCore';

async function showOneProject() {
  const app = await startTestCore();
  await app.core.workspace.create(buildChoices({ bpm: 128.5 }));
  await renderApp(app);
  return app;
}

async function showDamagedProject() {
  const { core, fakes } = await startTestCore();
  const id = await core.workspace.create(buildChoices());
  await fakes.documents.write(`projects/${id}/manifest.json`, '{"formatVer');
  await renderApp(await restartOn(fakes.documents));
}

async function choose(action) {
  await press('Actions for Test');
  await press(action);
}

test('a row shows the tempo, the key and when the project was modified', async () => {
  await showOneProject();
  expect(screen.getByText(/^128\.5 BPM · A minor · .*\d/)).toBeOnTheScreen();
});

test('a renamed project shows its new name', async () => {
  await showOneProject();
  await choose('Rename');
  await typeInto('Name', ' 夜 drive ');
  await press('Save');
  expect(screen.getByRole('button', { name: 'Actions for 夜 drive' })).toBeOnTheScreen();
});

test('a rename that cannot be saved says why and keeps what was typed', async () => {
  const { fakes } = await showOneProject();
  fakes.documents.fillUp();
  await choose('Rename');
  await typeInto('Name', 'Night Drive');
  await press('Save');
  expect(screen.getByText(/^The name could not be saved\. .+/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Night Drive')).toBeOnTheScreen();
});

test('the name takes the focus once its dialog is up', async () => {
  await showOneProject();
  await choose('Rename');
  TextInput.prototype.focus.mockClear();
  await passMs(200);
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('a tap outside a rename asks before the typed name is lost', async () => {
  await showOneProject();
  await choose('Rename');
  await typeInto('Name', 'Night Drive');
  fireEvent.press(screen.getByTestId('backdrop'));
  await press('Keep editing');
  expect(screen.getByDisplayValue('Night Drive')).toBeOnTheScreen();
});

test('holding a project opens its menu', async () => {
  await showOneProject();
  fireEvent(screen.getByText('Test'), 'longPress');
  await passMs(0);
  expect(screen.getByLabelText('Rename')).toBeOnTheScreen();
});

test('a duplicate joins the list', async () => {
  await showOneProject();
  await choose('Duplicate');
  expect(screen.getByText('2 projects')).toBeOnTheScreen();
});

test('a duplicate that does not fit says so', async () => {
  const { fakes } = await showOneProject();
  fakes.documents.fillUp();
  await choose('Duplicate');
  expect(screen.getByText(/^“Test” could not be duplicated\. .+/)).toBeOnTheScreen();
});

test('cancelling a delete keeps the project', async () => {
  await showOneProject();
  await choose('Delete');
  await press('Cancel');
  expect(screen.getByText('1 project')).toBeOnTheScreen();
});

test('an unreadable project stays in the list with the reason', async () => {
  await showDamagedProject();
  expect(screen.getByRole('button', { name: 'Unreadable project' })).toHaveTextContent(
    /is damaged/,
  );
});

test('opening an unreadable project explains, and leads back to the list', async () => {
  await showDamagedProject();
  await press(/^Unreadable project/);
  expect(screen.getByText('This project could not be opened')).toBeOnTheScreen();
  await press('Back to projects');
  expect(screen.getByText('1 project')).toBeOnTheScreen();
});

test('a project that plays on behind the list can be stopped from its row', async () => {
  const app = await openTestSession();
  await renderApp(app);
  act(() => app.session.playback.play());
  await passMs(100);
  await press('Stop Test');
  expect(app.session.playback.store.getState().isRunning).toBe(false);
});
