import { openTestSession } from '@/test/openTestSession';
import { passMs, renderApp } from '@/test/renderApp';
import { tapKey } from '@/test/touchGrid';

const TOP_LEFT_ORANGE = { pulsing: '92 51 09', dim: '90 51 0A', bright: '90 51 09' };

test('a pad’s LED pulses while it generates, is dim when loaded and bright when playing', async () => {
  const app = await openTestSession();
  const topLeftLight = () => app.fakes.midi.sent.findLast(({ hex }) => /^9. 51/.test(hex)).hex;
  app.engine.delayMs = 600;
  app.fakes.midi.replay({ plugIn: 'pad', name: 'Launchpad Mini MK3', portCount: 2 });
  await renderApp(app, `/project/${app.projectId}`);

  await tapKey('pad-0-0');
  await passMs(400);
  expect(topLeftLight()).toBe(TOP_LEFT_ORANGE.pulsing);

  await passMs(400);
  expect(topLeftLight()).toBe(TOP_LEFT_ORANGE.dim);

  await tapKey('pad-0-0');
  await passMs(400);
  expect(topLeftLight()).toBe(TOP_LEFT_ORANGE.bright);
});
