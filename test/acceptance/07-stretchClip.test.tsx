import { centsBetween, pitchHz } from '@/test/measure/pitch';
import { openTestSession } from '@/test/openTestSession';
import { passMs, press, renderApp } from '@/test/renderApp';
import { doubleTapKey } from '@/test/touchGrid';

const BAR_MS = 2000;
const BAR_FRAMES = 96_000;

test('2× tape plays four bars in two, an octave up, and pitch-kept brings the pitch back', async () => {
  const app = await openTestSession();
  async function loopAfterNextBar() {
    await passMs(BAR_MS + 200);
    return app.fakes.audio.sounding()[0].audio;
  }
  await app.fill(0, 1);
  await renderApp(app, `/project/${app.projectId}`);
  await doubleTapKey('pad-0-1');
  await press('Play clip');
  const original = await loopAfterNextBar();
  const centsUp = (loop) => Math.round(centsBetween(pitchHz(loop), pitchHz(original)));
  expect(original.left).toHaveLength(4 * BAR_FRAMES);

  await press('2× · 2 bars', 'radio');
  await press('Tape', 'radio');
  const tape = await loopAfterNextBar();
  expect(tape.left).toHaveLength(2 * BAR_FRAMES);
  expect(centsUp(tape)).toBe(1200);

  await press('Pitch kept', 'radio');
  const pitchKept = await loopAfterNextBar();
  expect(pitchKept.left).toHaveLength(2 * BAR_FRAMES);
  expect(centsUp(pitchKept)).toBeCloseTo(0);
});
