import { screen } from '@testing-library/react-native';

import { serveReleasedBundle } from '@/dev/bundleServer/serveReleasedBundle';
import { connectToBundleServer } from '@/test/fakes/fakeBundleNetwork';
import { passTimeOnScreenUntil, press, renderApp } from '@/test/renderApp';
import { startTestCore } from '@/test/startTestCore';

let server;
afterEach(() => server.close());

test('with the primary blocked, the source becomes the mirror and the download completes', async () => {
  server = await serveReleasedBundle();
  server.behaviour.primary = { status: 403 };
  server.behaviour.mirror = { delayMs: 1 };
  const services = { bundleNetwork: await connectToBundleServer(server.urls) };
  await renderApp(await startTestCore({ services, preferences: { hasSeenModelSetup: false } }));

  await press('Download');
  expect(screen.getByText('Source: primary')).toBeOnTheScreen();

  await passTimeOnScreenUntil(() => !screen.queryByText('Source: primary'));
  expect(screen.getByText('Source: mirror')).toBeOnTheScreen();
  expect(server.requests.filter(({ source }) => source === 'primary')).toHaveLength(3);

  await passTimeOnScreenUntil(() => !screen.queryByText(/^(Downloading|Verifying)$/));
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});
