import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildChoices } from '@/test/builders';
import { openTestSession } from '@/test/openTestSession';
import { press, renderApp, typeInto } from '@/test/renderApp';

beforeEach(() => {
  Dimensions.set({ window: { width: 1194, height: 834, scale: 2, fontScale: 1 } });
});

async function showWorkspace() {
  const app = await openTestSession();
  await app.core.workspace.create(buildChoices({ name: 'Night Drive', bpm: 124 }));
  await renderApp(app, `/project/${app.projectId}`);
}

test("a tablet's sidebar opens another project", async () => {
  await showWorkspace();
  await press('Show projects');
  await press(/^Night Drive/);
  expect(screen.getByLabelText('Key and tempo: A minor, 124 BPM')).toBeOnTheScreen();
});

test('a name being typed outlasts turning a tablet that then has no sidebar', async () => {
  await showWorkspace();
  await press('Show projects');
  await press('Actions for Night Drive');
  await press('Rename');
  await typeInto('Name', 'Dawn');
  const upright = { width: 744, height: 1133, scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window: upright }));
  expect(screen.getByDisplayValue('Dawn')).toBeOnTheScreen();
});

test('deleting the open project leads back to the list', async () => {
  await showWorkspace();
  await press('More');
  await press('Delete');
  await press('Delete');
  expect(screen.getByText('Choose a project')).toBeOnTheScreen();
});
