import { screen } from 'expo-router/testing-library';

import { openTestSession } from '@/test/openTestSession';
import { passMs, press, renderApp, typeInto } from '@/test/renderApp';

async function openSheet(...filledCols) {
  const app = await openTestSession();
  for (const col of filledCols) await app.fill(0, col);
  await renderApp(app, '/key-and-tempo');
  return app.session.project;
}

test('nothing changes until Apply', async () => {
  const project = await openSheet();
  await typeInto('BPM', ' 128,5 ');
  await press('D', 'radio');
  expect(project.getState().project).toMatchObject({ bpm: 120, keyRoot: 'A' });
});

test('Apply takes the key and the tempo as typed', async () => {
  const project = await openSheet();
  await typeInto('BPM', ' 128,5 ');
  await press('D', 'radio');
  await press('Apply');
  expect(project.getState().project).toMatchObject({ bpm: 128.5, keyRoot: 'D' });
});

test('it closes when no clip is affected', async () => {
  await openSheet(0);
  await press('Major', 'radio');
  await press('Apply');
  expect(screen).not.toHavePathname('/key-and-tempo');
});

test('a tempo out of range is refused', async () => {
  const project = await openSheet();
  await typeInto('BPM', '241');
  await press('Apply');

  expect(screen.getByText('Enter a tempo from 40 to 240.')).toBeOnTheScreen();
  expect(project.getState().project.bpm).toBe(120);
});

test.each([
  ['Faster', '128,5', '129'],
  ['Slower', '128,5', '128'],
  ['Faster', '240', '240'],
])('%s takes %s to %s', async (button, typed, shown) => {
  await openSheet();
  await typeInto('BPM', typed);
  await press(button);
  expect(screen.getByLabelText('BPM')).toHaveDisplayValue(shown);
});

test('a change leaves the clips alone', async () => {
  const project = await openSheet(0, 1);
  const { clips } = project.getState();
  await typeInto('BPM', '128');
  await press('Apply');

  expect(project.getState().clips).toBe(clips);
});

test('a change lists the affected row', async () => {
  await openSheet(0, 1);
  await typeInto('BPM', '128');
  await press('Apply');

  expect(screen.getByText('2 clips at 120 BPM')).toBeOnTheScreen();
});

test('Regenerate row brings the row into the new key and off the list', async () => {
  const project = await openSheet(1);
  await press('D', 'radio');
  await press('Apply');
  await press(/^Regenerate row 1/);

  expect(project.getState().clips[0].madeIn.keyRoot).toBe('D');
  expect(screen.queryByText('1 clip in A minor')).toBeNull();
});

test('Regenerate all brings every row into the new key', async () => {
  const app = await openTestSession();
  await app.fill(0, 1);
  await app.fill(5, 1);
  await renderApp(app, '/key-and-tempo');
  await press('D', 'radio');
  await press('Apply');

  await press('Regenerate all');
  await passMs(100);

  const { clips } = app.session.project.getState();
  expect(clips.map(({ madeIn }) => madeIn.keyRoot)).toEqual(['D', 'D']);
});
