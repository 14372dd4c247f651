import { fireEvent, screen } from '@testing-library/react-native';

import { openTestSession } from '@/test/openTestSession';
import { press, renderApp } from '@/test/renderApp';

test('deleting a project takes it off the list and removes its audio files', async () => {
  const app = await openTestSession();
  const audioFiles = () => app.fakes.documents.paths().filter((path) => path.endsWith('.wav'));
  await app.fill(0, 0);
  await app.fill(0, 1);
  await renderApp(app);
  expect(audioFiles()).toHaveLength(2);

  fireEvent(screen.getByText('Test'), 'longPress');
  await press('Delete');
  expect(screen.getByText('Delete “Test”?')).toBeOnTheScreen();
  await press('Delete');

  expect(screen.queryByText('Test')).toBeNull();
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(audioFiles()).toEqual([]);
});
