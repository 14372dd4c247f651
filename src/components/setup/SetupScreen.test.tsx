import { screen } from '@testing-library/react-native';

import { createFakeBundleNetwork } from '@/test/fakes/fakeBundleNetwork';
import { press, renderApp } from '@/test/renderApp';
import { startTestCore } from '@/test/startTestCore';

/** It stays offline, so these addresses are never asked for. */
function offlineNetwork() {
  const network = createFakeBundleNetwork({ primary: 'primary', mirror: 'mirror' });
  network.isOnline.setState(false);
  return network;
}

async function launchFirstTime(bundleNetwork, freeBytes = 2e9) {
  const app = await startTestCore({
    services: { bundleNetwork },
    preferences: { hasSeenModelSetup: false },
  });
  app.fakes.documents.capacityBytes = freeBytes;
  await renderApp(app);
}

test('the free space is shown', async () => {
  await launchFirstTime(offlineNetwork());

  expect(screen.getByText('2.0 GB')).toBeOnTheScreen();
});

test('offline, Download waits for a connection', async () => {
  await launchFirstTime(offlineNetwork());

  await press('Download');

  expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
});

test('Pause turns into Resume', async () => {
  await launchFirstTime(offlineNetwork());
  await press('Download');

  await press('Pause');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('the download follows the user to Projects as a chip', async () => {
  await launchFirstTime(offlineNetwork());
  await press('Download');

  await press('Continue');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Model download, 0%/)).toBeOnTheScreen();
});

test('with too little room, Download says how much to free', async () => {
  await launchFirstTime(offlineNetwork(), 1e6);

  await press('Download');

  expect(screen.getByText('Free 0.1 GB to download the model')).toBeOnTheScreen();
});

test('a build with no addresses says so in place of Download', async () => {
  await launchFirstTime(createFakeBundleNetwork(null));

  expect(screen.getByText(/This build has no address/)).toBeOnTheScreen();
  expect(screen.queryByText('Download')).toBeNull();
});

test('a build with no addresses has nothing to skip, and goes on with Continue', async () => {
  await launchFirstTime(createFakeBundleNetwork(null));

  await press('Continue');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});
