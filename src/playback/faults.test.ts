import { ExplainedError } from '@/src/notices/explain';
import { clipById } from '@/src/project/queries';
import { FakeAudioEngine } from '@/test/fakes/fakeAudioEngine';
import { FakeSource } from '@/test/fakes/fakeWebAudio';
import { createPlaybackRig } from '@/test/playback/playbackRig';
import { levelsAt } from '@/test/playback/signals';
import { twoScenes } from '@/test/playback/twoScenes';

describe('a clip that is slow to load', () => {
  it('holds its whole scene back until the first bar for which it is ready', async () => {
    const { playback, delayReads, playUntil, render } = await twoScenes();
    playback.play();
    await playUntil(1);
    delayReads(700);
    playback.launchScene(1);
    await playUntil(4.1);

    expect(levelsAt(await render(), 3.99, 4.01)).toEqual([0, 0.3]);
  });

  it('makes the bar from the last beat if a row near its own is playing', async () => {
    const { playback, delayReads, playUntil, render } = await twoScenes();
    playback.launchScene(0);
    await playUntil(1.9);
    delayReads(200);
    playback.launchScene(1);
    await playUntil(2.1);

    expect(levelsAt(await render(), 2.01)).toEqual([0.32]);
  });

  it('makes the bar if it was preloaded on touch-down', async () => {
    const { playback, lead2, delayReads, playUntil, render } = await twoScenes();
    playback.play();
    await playUntil(1.7);
    delayReads(200);
    playback.preload([lead2]);
    await playUntil(1.85);
    playback.toggleClip(lead2.id);
    await playUntil(2.1);

    expect(levelsAt(await render(), 2.01)).toEqual([0.1]);
  });
});

describe.each([
  ['missing', (files, path) => files.remove(path)],
  [
    'damaged',
    async (files, path) => files.write(path, (await files.readBytes(path)).slice(0, 1000)),
  ],
])('a WAV that is %s', (fault, spoil) => {
  async function launchSpoiledScene() {
    const rig = await twoScenes();
    await spoil(rig.files, rig.pathOf(rig.lead1));
    rig.playback.launchScene(0);
    await rig.playUntil(0.2);
    return rig;
  }

  it('marks its clip Failed and says why', async () => {
    const { project, notices, lead1 } = await launchSpoiledScene();

    expect(clipById(project.getState(), lead1.id).state).toBe('failed');
    expect(notices.store.getState()).toEqual([
      { tone: 'problem', message: expect.stringMatching(`“Lead” cannot be played.*${fault}`) },
    ]);
  });

  it('does not disturb a set that leaves it alone', async () => {
    const { playback, files, pathOf, lead2, notices, playUntil } = await twoScenes();
    await spoil(files, pathOf(lead2));
    playback.launchScene(0);
    await playUntil(5);

    expect(notices.store.getState()).toEqual([]);
  });

  it('lets the rest of its scene play', async () => {
    const { render } = await launchSpoiledScene();

    expect(levelsAt(await render(), 0.1)).toEqual([0.02]);
  });
});

describe('the output', () => {
  it('stops the transport when a call takes it', async () => {
    const { playback, playUntil, interrupt } = await twoScenes();
    playback.launchScene(0);
    await playUntil(1);
    interrupt();

    expect(playback.store.getState()).toMatchObject({ isRunning: false, clips: {} });
  });

  it('comes back with the same set on Play after a call', async () => {
    const { playback, playUntil, interrupt, render } = await twoScenes();
    playback.launchScene(0);
    await playUntil(1);
    interrupt();
    await jest.advanceTimersByTimeAsync(60_000);
    playback.play();
    await playUntil(1.2);

    expect(levelsAt(await render(), 1.01, 1.1)).toEqual([0, 0.03]);
  });

  it('is resumed on Play if the system suspended it without a word', async () => {
    const { playback, playUntil, render, web } = await twoScenes();
    playback.launchScene(0);
    await playUntil(0.5);
    playback.stop();
    await playUntil(1);
    await web.suspend();
    playback.play();
    await playUntil(1.2);

    expect(levelsAt(await render(), 1.1)).toEqual([0.03]);
  });

  it('is resumed again if it stops just as it has started', async () => {
    const { playback, engine, playUntil, web } = await twoScenes();
    const { resume } = engine;
    jest.spyOn(engine, 'resume').mockImplementationOnce(() => resume().then(() => web.suspend()));
    playback.play();
    await playUntil(2.5);

    expect(playback.position()?.bar).toBe(1);
  });

  it('is kept while the transport runs in silence', async () => {
    const { playback, playUntil } = await twoScenes();
    playback.play();
    await playUntil(100);

    expect(playback.position().bar).toBe(50);
  });

  it('is given back a while after the last sound', async () => {
    const { playback, lead1, playUntil, web } = await twoScenes();
    playback.audition(lead1);
    await playUntil(60);

    expect(web.state).toBe('suspended');
  });

  it('is left with no source when the project is closed', async () => {
    const { playback, playUntil, web } = await twoScenes();
    playback.launchScene(0);
    await playUntil(1);
    playback.launchScene(1);
    playback.dispose();
    await playUntil(3);

    expect(web.all(FakeSource).filter(({ buffer }) => buffer)).toEqual([]);
  });

  it('leaves the transport stopped, with the reason, when the system refuses it', async () => {
    jest.useFakeTimers();
    const audio = new FakeAudioEngine();
    audio.refusal = new ExplainedError('A call is using the audio.');
    const { playback, notices } = createPlaybackRig(audio);
    playback.play();
    await jest.advanceTimersByTimeAsync(0);

    expect(playback.store.getState().isRunning).toBe(false);
    expect(notices.store.getState()[0].message).toBe(
      'Sound could not start. A call is using the audio.',
    );
  });
});
