import { MemoryFileStore } from '@/test/fakes/memoryFileStore';
import { restartOn } from '@/test/restart';
import { startTestCore } from '@/test/startTestCore';

jest.useFakeTimers();

async function startWithSettingsFile(text) {
  const documents = new MemoryFileStore();
  await documents.write('settings.json', text);
  return restartOn(documents);
}

test('a setting survives a restart', async () => {
  const { core, fakes } = await startTestCore();
  await core.settings.change({ appearance: 'dark' });

  const restarted = await restartOn(fakes.documents);

  expect(restarted.core.settings.store.getState().appearance).toBe('dark');
});

test('one unreadable value leaves the others as they were', async () => {
  const { core } = await startWithSettingsFile('{"appearance":"plaid","bufferSizeFrames":128}');

  expect(core.settings.store.getState()).toMatchObject({
    appearance: 'system',
    bufferSizeFrames: 128,
  });
});

test('a damaged settings file is reported', async () => {
  const { messages } = await startWithSettingsFile('{"appear');

  expect(messages()).toEqual(['Your settings could not be read, so the defaults are in use.']);
});

test('a setting that cannot be saved is reported', async () => {
  const { core, fakes, messages } = await startTestCore();
  fakes.documents.fillUp();

  await core.settings.change({ appearance: 'dark' });

  expect(messages()).toEqual([expect.stringContaining('out of storage')]);
});

test('the saved appearance reaches the system at launch', async () => {
  const setSystemAppearance = jest.fn();

  await startTestCore({ services: { setSystemAppearance }, preferences: { appearance: 'dark' } });

  expect(setSystemAppearance).toHaveBeenLastCalledWith('dark');
});
