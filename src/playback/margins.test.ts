import { FakeSource } from '@/test/fakes/fakeWebAudio';
import { createOfflineRig } from '@/test/playback/offlineAudio';
import { constant, framesIn } from '@/test/playback/signals';

/** A full row, on a device that takes 10 ms to give each source its audio. */
async function rowOnSlowDevice() {
  const rig = createOfflineRig({ bpm: 240 });
  const clips = [];
  for (let col = 0; col < 8; col += 1)
    clips.push(await rig.addClip({ row: 0, col }, constant(0.1)));
  rig.playback.preload(clips);
  const { createBufferSource } = rig.web;
  rig.web.createBufferSource = () => {
    jest.setSystemTime(Date.now() + 10);
    return createBufferSource();
  };
  return { ...rig, starts: () => rig.web.all(FakeSource).map(({ started }) => started) };
}

it('starts a scene on one frame though the clock moves on in large steps meanwhile', async () => {
  const { playback, engine, playUntil, starts } = await rowOnSlowDevice();
  const { currentFrame } = engine;
  engine.currentFrame = () => {
    jest.setSystemTime(Date.now() + 21);
    return currentFrame();
  };
  playback.launchScene(0);
  await playUntil(0.9);

  expect(starts().map(({ offsetFrames }) => offsetFrames)).toEqual(Array(9).fill(0));
});

describe('when making sources takes time', () => {
  it('a scene starts on one frame, with the clock read after all of them are made', async () => {
    const { playback, playUntil, starts } = await rowOnSlowDevice();
    playback.launchScene(0);
    await playUntil(0.5);

    const timings = starts().map(({ leadFrames, offsetFrames }) => [leadFrames, offsetFrames]);
    expect(timings).toEqual(Array(9).fill([framesIn(0.04), 0]));
  });

  it('a scene whose sources are not made in time takes the next bar line whole', async () => {
    const { playback, playUntil, starts } = await rowOnSlowDevice();
    playback.play();
    await playUntil(0.9);
    playback.launchScene(0);

    expect(starts().map(({ frame }) => frame)).toEqual(Array(9).fill(framesIn(2.04)));
  });
});
