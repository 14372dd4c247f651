import { levelsAt } from '@/test/playback/signals';
import { twoScenes } from '@/test/playback/twoScenes';

/** Android runs no timer in the background. */
const withNoTimeGoingBy = () => jest.advanceTimersByTimeAsync(0);

async function playingScene() {
  const rig = await twoScenes();
  rig.playback.launchScene(0);
  await rig.playUntil(0.5);
  return rig;
}

describe('leaving the app', () => {
  it('lets a running transport play on', async () => {
    const { isInForeground, playUntil, render } = await playingScene();
    isInForeground.setState(false);
    await playUntil(3);

    expect(levelsAt(await render(), 2.9)).toEqual([0.03]);
  });

  it('gives a silent output back at once', async () => {
    const { playback, isInForeground, playUntil, web } = await playingScene();
    playback.stop();
    await playUntil(1);
    isInForeground.setState(false);
    await withNoTimeGoingBy();

    expect(web.state).toBe('suspended');
  });

  it('gives the output back when a controller then stops the transport', async () => {
    const { playback, isInForeground, web } = await playingScene();
    isInForeground.setState(false);
    playback.stop();
    await withNoTimeGoingBy();

    expect(web.state).toBe('suspended');
  });

  it('ends a variation, which would loop over other apps', async () => {
    const { playback, lead1, isInForeground, playUntil } = await twoScenes();
    playback.auditionVariation(lead1);
    await playUntil(0.5);
    isInForeground.setState(false);

    expect(playback.store.getState().variationAudioPath).toBeNull();
  });

  it('does not take the output for a clip that is finished afterward', async () => {
    const { playback, lead1, isInForeground, web } = await twoScenes();
    playback.audition(new Promise((resolve) => setTimeout(resolve, 1000, lead1)));
    isInForeground.setState(false);
    await jest.advanceTimersByTimeAsync(1500);

    expect(web.state).toBe('suspended');
  });

  it('and coming back leaves Play working, with the same set', async () => {
    const { playback, isInForeground, playUntil, render } = await playingScene();
    playback.stop();
    await playUntil(1);
    isInForeground.setState(false);
    await jest.advanceTimersByTimeAsync(60_000);
    isInForeground.setState(true);
    playback.play();
    await playUntil(1.2);

    expect(levelsAt(await render(), 1.1)).toEqual([0.03]);
  });
});
