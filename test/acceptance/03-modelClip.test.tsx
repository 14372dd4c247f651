import { createNodeInference } from '@/scripts/nodeInference';
import { documentsWithModel } from '@/test/documentsWithModel';
import { openTestSession } from '@/test/openTestSession';
import { passMs, passTimeOnScreenUntil, renderApp } from '@/test/renderApp';
import { keyLabel, tapKey } from '@/test/touchGrid';

const BAR_FRAMES = 96_000;

test('with the released model ready, Bass is a 4-bar model clip that plays in time', async () => {
  const app = await openTestSession({
    services: { documents: documentsWithModel(), inference: createNodeInference() },
  });
  await renderApp(app, `/project/${app.projectId}`);

  for (const pad of ['pad-0-0', 'pad-0-1']) {
    await tapKey(pad);
    await passTimeOnScreenUntil(() => keyLabel(pad).includes('Loaded'), 2);
    await passMs(300);
    await tapKey(pad);
  }
  await passMs(2000);

  expect(app.session.project.getState().clips[1]).toMatchObject({
    col: 1,
    bars: 4,
    source: 'model',
  });
  const [drums, bass] = app.fakes.audio.sounding();
  expect(bass.audio.left).toHaveLength(4 * BAR_FRAMES);
  const loopStartFrame = (voice) => voice.startFrame - voice.offsetFrames;
  expect(loopStartFrame(bass)).toBe(loopStartFrame(drums));
});
