import { peak } from '@/test/measure/level';
import { openTestSession } from '@/test/openTestSession';
import { createOfflineAudio } from '@/test/playback/offlineAudio';
import { between, framesIn } from '@/test/playback/signals';
import { passMs, press, renderApp } from '@/test/renderApp';
import { keyLabel, tapKey } from '@/test/touchGrid';

test('at 120 BPM, scene 2 launched mid-bar starts exactly on the next 2-second bar line', async () => {
  const audio = createOfflineAudio();
  const app = await openTestSession({ services: { audio: audio.engine } });
  await app.fill(1, 0);
  await app.fill(1, 2);
  await renderApp(app, `/project/${app.projectId}`);
  const padStates = () => ['pad-1-0', 'pad-1-2'].map((key) => keyLabel(key).split(', ')[1]);

  await press('Play');
  await passMs(700);
  await tapKey('scene-1');
  await passMs(audio.msUntil(1.999));
  expect(padStates()).toEqual(['Queued to play', 'Queued to play']);
  await passMs(audio.msUntil(2));
  expect(padStates()).toEqual(['Playing', 'Playing']);

  const output = await audio.render(0, 2.1);
  // The bar's own first frame is the foot of a 1 ms fade-in.
  expect(output.left.findIndex((sample) => Math.abs(sample) > 1e-5)).toBe(framesIn(2) + 1);
  // Each clip is the same tone at a quarter of full scale.
  expect(peak(between(output, 2, 2.003))).toBeCloseTo(0.5, 3);
});
