import { createPreviewEngine } from '@/src/generation/previewEngine';
import { rmsDb } from '@/test/measure/level';
import { openTestSession } from '@/test/openTestSession';
import { createOfflineAudio } from '@/test/playback/offlineAudio';
import { between } from '@/test/playback/signals';
import { passMs, press, renderApp } from '@/test/renderApp';
import { tapKey } from '@/test/touchGrid';

/** How far the level falls across the beat at this time. House has a kick on every beat. */
function dipDb(heard, beatSeconds) {
  const before = between(heard, beatSeconds - 0.05, beatSeconds - 0.025);
  return rmsDb(before) - rmsDb(between(heard, beatSeconds + 0.025, beatSeconds + 0.05));
}

test('the Bass ducks on kicks, and stops ducking when its sidechain is turned off', async () => {
  const output = createOfflineAudio();
  const app = await openTestSession({ services: { audio: output.engine } });
  const realEngine = createPreviewEngine(app.fakes.yieldToScreen);
  jest
    .spyOn(app.engine, 'generate')
    .mockImplementationOnce((context) => realEngine.generate({ ...context, kit: 'kit909' }, 1));
  await app.fill(0, 0);
  await app.fill(0, 1);
  await renderApp(app, `/project/${app.projectId}`);

  await tapKey('scene-0');
  await press('Mixer', 'tab');
  await press('Solo Bass', 'switch');
  await passMs(700);
  await press('Bass sidechain', 'switch');
  await passMs(500);

  const heard = await output.render();
  expect(dipDb(heard, 0.5)).toBeGreaterThan(4.5);
  expect(dipDb(heard, 1)).toBeCloseTo(0, 1);
});
