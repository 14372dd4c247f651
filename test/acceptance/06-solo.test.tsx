import { changeColumn } from '@/src/project/edits';
import { peak } from '@/test/measure/level';
import { openTestSession } from '@/test/openTestSession';
import { createOfflineAudio } from '@/test/playback/offlineAudio';
import { between } from '@/test/playback/signals';
import { passMs, press, renderApp } from '@/test/renderApp';
import { tapKey } from '@/test/touchGrid';

const LEAD = 2;

test('soloing Lead silences every other column, and unsoloing brings them back', async () => {
  const output = createOfflineAudio();
  const app = await openTestSession({ services: { audio: output.engine } });
  // Every clip is the same tone. Lead's peaks at 0.25, and the seven others' at 0.025 each.
  for (let col = 0; col < 8; col += 1) {
    await app.fill(0, col);
    if (col !== LEAD)
      app.session.project.edit(changeColumn(col, { gainDb: -20, sidechainOn: false }));
  }
  await renderApp(app, `/project/${app.projectId}`);
  await tapKey('scene-0');
  await press('Mixer', 'tab');

  await press('Solo Lead', 'switch');
  await passMs(400);
  await press('Solo Lead', 'switch');
  await passMs(400);

  const heard = await output.render();
  expect(peak(between(heard, 0.2, 0.3))).toBeCloseTo(0.25, 3);
  expect(peak(between(heard, 0.6, 0.7))).toBeCloseTo(0.25 + 7 * 0.025, 3);
});
