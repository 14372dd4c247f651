import { act, screen } from '@testing-library/react-native';

import { openTestSession } from '@/test/openTestSession';
import { passMs, renderApp } from '@/test/renderApp';
import { keyLabel } from '@/test/touchGrid';

async function playNote(note) {
  const app = await openTestSession();
  await app.fill(1, 1);
  app.fakes.midi.replay({ plugIn: 'keys', name: 'Keystation 49' });
  await renderApp(app, `/project/${app.projectId}`);

  act(() => app.fakes.midi.replay({ from: 'keys', hex: `90 ${note.toString(16)} 64` }));
  await passMs(200);
}

test('note 45 triggers the pad at row 1, column 1, counted from 0', async () => {
  await playNote(45);

  expect(keyLabel('pad-1-1')).toMatch(/^Bass row 2, Playing/);
});

test('note 30 does nothing', async () => {
  await playNote(30);

  expect(screen.getAllByLabelText(/ row \d, Empty$/)).toHaveLength(63);
  expect(keyLabel('pad-1-1')).toMatch(/^Bass row 2, Loaded/);
});
