import { openTestSession } from '@/test/openTestSession';
import { readWav } from '@/test/readWav';
import { press, renderApp } from '@/test/renderApp';
import { dragTrayCard } from '@/test/touchTimeline';

test('exporting stems of a song with 3 columns makes 3 WAV files and opens the share sheet', async () => {
  const app = await openTestSession();
  for (const col of [0, 1, 7]) await app.fill(0, col);
  await renderApp(app, `/project/${app.projectId}/arrange`);
  await dragTrayCard('Add Scene 1', 0.5);

  await press('More');
  await press('Export');
  await press('Stems', 'radio');
  await press('Export stems');

  const { cache, share } = app.fakes;
  expect(share.sheets).toEqual([
    [
      expect.stringMatching('/Test_Drums.wav$'),
      expect.stringMatching('/Test_Bass.wav$'),
      expect.stringMatching('/Test_Perc.wav$'),
    ],
  ]);
  const files = [...cache.contents.values()].map(readWav);
  expect(files.map(({ left, sampleRateHz }) => left.length / sampleRateHz)).toEqual([8, 8, 8]);
});
