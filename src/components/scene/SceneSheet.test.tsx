import { screen } from 'expo-router/testing-library';

import { openTestSession } from '@/test/openTestSession';
import { press, renderApp, typeInto } from '@/test/renderApp';

async function openSheet(prepare = () => undefined) {
  const app = await openTestSession({ choices: { bpm: 240 } });
  await prepare(app);
  await renderApp(app, '/scene?row=1');
  return app.session.project;
}

test('Save keeps the name and style', async () => {
  const project = await openSheet();
  await typeInto('Name', ' Drop 🔥 ');
  await press('Techno', 'radio');
  await press('Save');

  expect(project.getState().scenes[1]).toMatchObject({ name: 'Drop 🔥', style: 'techno' });
});

test('saving another style regenerates nothing', async () => {
  const project = await openSheet((app) => app.fill(1, 1));
  const { clips } = project.getState();
  await press('Techno', 'radio');
  await press('Save');

  expect(project.getState().clips).toBe(clips);
});

test('closing asks before a picked style is lost', async () => {
  await openSheet();
  await press('Techno', 'radio');
  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an empty name is refused', async () => {
  const project = await openSheet();
  await typeInto('Name', '  ');
  await press('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(project.getState().scenes[1].name).toBe('Scene 2');
});

test('an empty row has nothing to regenerate', async () => {
  await openSheet();
  expect(screen.queryByRole('button', { name: 'Regenerate row' })).toBeNull();
});

test('Regenerate row remakes its clips in the picked style, with their seeds', async () => {
  const project = await openSheet((app) => app.fill(1, 1));
  const [{ seed }] = project.getState().clips;
  await press('Techno', 'radio');
  await press('Regenerate row');

  expect(project.getState().clips).toMatchObject([{ style: 'techno', seed }]);
});

test('Regenerate row asks first when the arrangement uses the row', async () => {
  await openSheet(async (app) => app.session.song.placeClips([await app.fill(1, 1)], 0));
  await press('Regenerate row');
  expect(screen.getByText('Regenerate “Scene 2”?')).toBeOnTheScreen();
});
