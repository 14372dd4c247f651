import { screen } from '@testing-library/react-native';

import { startCore } from '@/src/core/startCore';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { press, renderApp, typeInto } from '@/test/renderApp';

test('offline on a fresh install, Skip and Create lead to an empty grid under its headers', async () => {
  const services = createFakeServices();
  const fetch = jest.fn();
  Object.assign(services.bundleNetwork, { fetch, urls: { primary: 'primary', mirror: 'mirror' } });
  services.bundleNetwork.isOnline.setState(false);
  await renderApp({ core: await startCore(services) });

  await press('Skip');
  await press('Create project');
  await typeInto('Name', 'Test');
  await typeInto('BPM', '120');
  await press('A', 'radio');
  await press('Minor', 'radio');
  await press('Create');

  expect(screen.getAllByLabelText(/ row \d, Empty$/)).toHaveLength(64);
  for (const words of [
    'Test',
    '120 BPM',
    'A minor',
    'Drums',
    'Bass',
    'Lead',
    'Melody',
    'Pad',
    'FX',
    'Vocal',
    'Perc',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(fetch).not.toHaveBeenCalled();
});
