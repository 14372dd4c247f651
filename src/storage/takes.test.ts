import { createSilence } from '@/src/dsp/stereoAudio';
import { MemoryFileStore } from '@/test/fakes/memoryFileStore';

import { createTakes } from './takes';

const SAMPLES = createSilence(1);
const decode = async (wav) => `decoded ${wav}`;

/** Two takes, whose files hold the bytes 1 and 2. */
async function saveTwoTakes() {
  const files = new MemoryFileStore();
  const takes = createTakes({
    files,
    projectFolder: 'project',
    details: {},
    isNamedByClip: () => true,
  });
  const save = (byte) => takes.save(Uint8Array.of(byte), { notes: [], peaks: [] }, SAMPLES);
  return { files, takes, older: await save(1), newest: await save(2) };
}

test('the newest take’s audio comes from memory', async () => {
  const { takes, newest } = await saveTwoTakes();

  expect(await takes.readAudio(newest.audioPath, decode)).toBe(SAMPLES);
});

test('an older take’s audio is decoded from its file', async () => {
  const { takes, older } = await saveTwoTakes();

  expect(await takes.readAudio(older.audioPath, decode)).toBe('decoded 1');
});

test('a take whose file has gone says so', async () => {
  const { files, takes, older } = await saveTwoTakes();
  await files.remove(`project/${older.audioPath}`);

  await expect(takes.readAudio(older.audioPath, decode)).rejects.toThrow('missing');
});
