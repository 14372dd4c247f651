import { createSilence } from '@/src/dsp/stereoAudio';
import { MemoryFileStore } from '@/test/fakes/memoryFileStore';

import { createTakes } from './takes';

test('only the newest take keeps its samples in memory', async () => {
  const takes = createTakes({
    files: new MemoryFileStore(),
    projectFolder: 'project',
    details: {},
    isNamedByClip: () => true,
  });
  const samples = createSilence(1);
  const save = () => takes.save(new Uint8Array(1), { notes: [], peaks: [] }, samples);

  const saved = [await save(), await save()];

  expect(saved.map(({ audioPath }) => takes.samplesInHand(audioPath))).toEqual([
    undefined,
    samples,
  ]);
});
