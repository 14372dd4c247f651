import { screen } from '@testing-library/react-native';

import { press, renderApp, typeInto } from '@/test/renderApp';
import { startTestCore } from '@/test/startTestCore';

async function openForm() {
  const app = await startTestCore();
  await renderApp(app);
  await press('Create project');
  return app;
}

test('Create opens the grid of a project with the chosen settings', async () => {
  const { core } = await openForm();
  await typeInto('Name', '  Night Drive 🌙 ');
  await typeInto('BPM', '128,5');
  for (const choice of ['Techno', '7/8', 'Major', 'E♭']) await press(choice, 'radio');
  await press('Create');

  expect(screen.getByText('Tap a pad to make a clip')).toBeOnTheScreen();
  expect(core.workspace.session.getState().project.getState().project).toMatchObject({
    name: 'Night Drive 🌙',
    bpm: 128.5,
    keyRoot: 'D#',
    keyMode: 'major',
    timeSigNum: 7,
    timeSigDen: 8,
    defaultStyle: 'techno',
  });
});

test('a style offers its usual tempo, and leaves 120 until that is taken', async () => {
  await openForm();
  await press('Drum & bass', 'radio');
  expect(screen.getByLabelText('BPM')).toHaveDisplayValue('120');
  await press('Use 174');
  expect(screen.getByLabelText('BPM')).toHaveDisplayValue('174');
});

test('wrong values get a message each, and create nothing', async () => {
  const { core } = await openForm();
  await typeInto('Name', ' ');
  await typeInto('BPM', '300');
  await press('Create');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a tempo from 40 to 240.')).toBeOnTheScreen();
  expect(core.workspace.projects.getState()).toEqual([]);
});

test('on a full disk the form says why and can be sent again', async () => {
  const { fakes } = await openForm();
  fakes.documents.fillUp();
  await press('Create');

  expect(screen.getByText(/^The project could not be created\. .+/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create' })).toBeEnabled();
});

test.each([
  ['7/8', 'radio'],
  ['Use 124', 'button'],
])('Close asks before the choice of %s is lost', async (choice, role) => {
  await openForm();
  await press(choice, role);
  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
