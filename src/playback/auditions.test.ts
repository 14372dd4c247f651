import { changeClip, removeClip } from '@/src/project/edits';
import { buildBlock } from '@/test/buildSong';
import { createOfflineRig } from '@/test/playback/offlineAudio';
import { between, constant, largestStep, levelsAt, ramp } from '@/test/playback/signals';
import { twoScenes } from '@/test/playback/twoScenes';

describe('the audition of a fresh clip', () => {
  it('plays it once from its top', async () => {
    const { playback, addClip, playUntil, render } = createOfflineRig();
    const clip = await addClip({ row: 0, col: 2 }, ramp(0.4));
    playback.audition(clip);
    await playUntil(3);

    expect(levelsAt(await render(), 0.5, 1.5, 2.5)).toEqual([0.1, 0.3, 0]);
  });

  it('shows its progress', async () => {
    const { playback, lead1, playUntil } = await twoScenes();
    playback.audition(lead1);
    await playUntil(0.5);

    expect(playback.clipProgress(lead1.id)).toBe(0.25);
  });

  it('leaves its pad and the transport stopped', async () => {
    const { playback, lead1, stateOf, playUntil } = await twoScenes();
    playback.audition(lead1);
    await playUntil(0.5);

    expect([stateOf(lead1), playback.store.getState().isRunning]).toEqual(['stopped', false]);
  });

  it('is listed until it is over', async () => {
    const { playback, lead1, playUntil } = await twoScenes();
    playback.audition(lead1);

    await playUntil(1.9);
    expect(playback.store.getState().auditionClipIds).toEqual([lead1.id]);
    await playUntil(2);
    expect(playback.store.getState().auditionClipIds).toEqual([]);
  });

  it('joins a running phrase straight away, for one pass', async () => {
    const { playback, addClip, playUntil, render } = createOfflineRig();
    await addClip({ row: 0, col: 2 }, constant(0));
    playback.launchScene(0);
    await playUntil(2.9);
    const twoBars = await addClip({ row: 0, col: 3, bars: 2 }, ramp(0.4));
    playback.audition(twoBars);
    await playUntil(7.1);

    expect(levelsAt(await render(), 3, 6.9, 7)).toEqual([0.3, 0.29, 0]);
  });

  it('joins another audition of its row in time', async () => {
    const { playback, addClip, playUntil, render } = createOfflineRig();
    const first = await addClip({ row: 0, col: 2 }, constant(0.01));
    const second = await addClip({ row: 0, col: 3 }, ramp(0.4));
    playback.audition(first);
    await playUntil(0.7);
    playback.audition(second);
    await playUntil(1.1);

    expect(levelsAt(await render(), 1)).toEqual([0.21]);
  });

  it('takes over from an audition in another row', async () => {
    const { playback, lead1, vocal2, playUntil, render } = await twoScenes();
    playback.audition(lead1);
    await playUntil(0.5);
    playback.audition(vocal2);
    await playUntil(0.7);

    expect(levelsAt(await render(), 0.4, 0.6)).toEqual([0.01, 0.2]);
  });

  it.each([
    ['its own column', 'lead1'],
    ['another row', 'vocal2'],
  ])('stays silent while %s is playing', async (_, name) => {
    const rig = await twoScenes();
    rig.playback.toggleClip(rig.lead1.id);
    await rig.playUntil(0.2);
    rig.playback.audition(rig[name]);
    await rig.playUntil(0.5);

    expect(levelsAt(await rig.render(), 0.4)).toEqual([0.01]);
  });

  it('ends on the bar line at which another row is launched', async () => {
    const { playback, melody1, playUntil, render } = await twoScenes();
    playback.play();
    await playUntil(1);
    playback.audition(melody1);
    await playUntil(1.5);
    playback.launchScene(1);
    await playUntil(2.1);

    expect(levelsAt(await render(), 1.99, 2.01)).toEqual([0.02, 0.3]);
  });

  it.each([
    ['its column’s stop', (playback) => playback.stopColumn(2), 0.02],
    ['Stop all', (playback) => playback.stopAll(), 0],
  ])('is ended at once by %s', async (_, stop, levelLeft) => {
    const { playback, lead1, melody1, playUntil, render } = await twoScenes();
    playback.audition(lead1);
    playback.audition(melody1);
    await playUntil(0.5);
    stop(playback);
    await playUntil(0.7);

    expect(levelsAt(await render(), 0.5, 0.6)).toEqual([0.03, levelLeft]);
  });

  it('runs on into the clip’s own launch with no break', async () => {
    const { playback, lead2, vocal2, playUntil, render } = await twoScenes();
    playback.toggleClip(lead2.id);
    await playUntil(1);
    playback.audition(vocal2);
    await playUntil(1.5);
    playback.toggleClip(vocal2.id);
    await playUntil(3.5);

    expect(largestStep(between(await render(), 1.1, 3.5))).toBeLessThan(1e-4);
  });
});

describe('the audition of a variation', () => {
  async function withVariation(loop) {
    const rig = await twoScenes();
    const take = await rig.addClip({ row: 7, col: 2, bars: 2 }, loop);
    rig.project.edit(removeClip(take.id));
    return { ...rig, variation: { ...take, id: rig.lead1.id, row: 0 } };
  }

  it('loops with the transport stopped, until it is ended', async () => {
    const { playback, variation, playUntil, render } = await withVariation(ramp(0.4));
    playback.auditionVariation(variation);
    await playUntil(5.5);
    playback.auditionVariation(null);
    await playUntil(5.7);

    expect(levelsAt(await render(), 1, 5, 5.6)).toEqual([0.1, 0.1, 0]);
  });

  it('plays in time in place of its column’s clip, which then comes back', async () => {
    const { playback, variation, playUntil, render } = await withVariation(ramp(0.4));
    playback.launchScene(0);
    await playUntil(2.5);
    playback.auditionVariation(variation);
    await playUntil(5.2);
    playback.auditionVariation(null);
    await playUntil(5.4);

    expect(levelsAt(await render(), 2.4, 3, 5, 5.3)).toEqual([0.03, 0.32, 0.12, 0.03]);
  });

  it('keeps to the phrase of the block that it replaces in the song', async () => {
    const { playback, project, lead1, variation, playUntil, render } = await withVariation(
      ramp(0.4),
    );
    project.edit((document) => ({ ...document, blocks: [buildBlock(lead1, 1, 2)] }));
    playback.playSong();
    await playUntil(2.5);
    playback.auditionVariation(variation);
    await playUntil(3.1);

    expect(levelsAt(await render(), 3)).toEqual([0.1]);
  });

  it('plays on with no return to the old take when it is chosen', async () => {
    const { playback, project, variation, playUntil, render } = await withVariation(constant(0.4));
    playback.launchScene(0);
    await playUntil(0.2);
    playback.auditionVariation(variation);
    await playUntil(1);
    project.edit(changeClip(variation.id, variation));
    playback.auditionVariation(null);
    await playUntil(2.5);

    expect(largestStep(between(await render(), 0.5, 2.5))).toBeLessThan(1e-4);
  });
});
