import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { MemoryFileStore } from '@/test/fakes/memoryFileStore';
import { peak } from '@/test/measure/level';
import { restartOn } from '@/test/restart';

const FIXTURE = join(__dirname, '../../test/fixtures/format-1');

beforeEach(() => jest.useFakeTimers());

async function launchOnFixture() {
  const paths = readdirSync(FIXTURE, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
  const stored = new MemoryFileStore(
    new Map(paths.map((path) => [relative(FIXTURE, path), readFileSync(path)])),
  );
  const app = await restartOn(stored);
  const [{ id }] = app.core.workspace.projects.getState();
  const manifest = JSON.parse(await stored.readText(`projects/${id}/manifest.json`));
  return { ...app, manifest, session: await app.core.workspace.open(id) };
}

describe('what format 1 stored', () => {
  test('opens with every record as it was saved', async () => {
    const { session, manifest } = await launchOnFixture();

    expect(session.project.getState()).toMatchObject({
      ...manifest,
      formatVersion: expect.any(Number),
    });
  });

  test('still has the notes of each take', async () => {
    const { session } = await launchOnFixture();

    const details = Object.values(session.takes.details.getState());
    expect(details.map(({ notes }) => notes.length > 0)).toEqual([true, true]);
  });

  test('plays', async () => {
    const { session, fakes } = await launchOnFixture();

    session.playback.launchScene(0);
    await jest.advanceTimersByTimeAsync(500);

    expect(fakes.audio.sounding().map(({ audio }) => peak(audio) > 0.05)).toEqual([true, true]);
  });

  test('keeps the settings', async () => {
    const { core } = await launchOnFixture();

    expect(core.settings.store.getState()).toMatchObject({
      appearance: 'dark',
      bufferSizeFrames: 256,
    });
  });

  test('keeps a keyboard’s channel filter', async () => {
    const { core, fakes } = await launchOnFixture();

    fakes.midi.replay({ plugIn: 'keys', name: 'Keystation 49' });
    await jest.advanceTimersByTimeAsync(0);

    expect(core.controllers.store.getState().devices[0].channel).toBe(3);
  });
});
