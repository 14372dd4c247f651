import { openTestSession } from '@/test/openTestSession';
import { passMs, renderApp } from '@/test/renderApp';
import { keyLabel, tapKey } from '@/test/touchGrid';

test('with no model, tapping Drums in row 1 loads a 2-bar clip with the preview badge', async () => {
  const app = await openTestSession({ withRealEngine: true });
  await renderApp(app, `/project/${app.projectId}`);
  expect(keyLabel('pad-0-0')).toBe('Drums row 1, Empty');

  await tapKey('pad-0-0');
  await passMs(100);

  expect(keyLabel('pad-0-0')).toMatch(/^Drums row 1, Loaded, .+, 2 bars, preview$/);
});
