import { changeProject } from '@/src/project/edits';
import { buildBlock } from '@/test/buildSong';
import { createOfflineRig } from '@/test/playback/offlineAudio';
import { between, constant, largestStep, levelsAt, ramp } from '@/test/playback/signals';
import { twoScenes } from '@/test/playback/twoScenes';

const setBlocks =
  (...blocks) =>
  (document) => ({ ...document, blocks });
const loopBars = (startBar, endBar) =>
  changeProject({ loopRegion: { startBar, endBar, enabled: true } });

/** A song of one four-bar block, whose level is a tenth of the bar it has reached. */
async function rampSong() {
  const rig = createOfflineRig();
  const clip = await rig.addClip({ row: 0, col: 2, bars: 4 }, ramp(0.4));
  rig.project.edit(setBlocks(buildBlock(clip, 0, 4)));
  return { ...rig, clip };
}

describe('the song', () => {
  it('plays each block in its bars', async () => {
    const { playback, project, lead1, lead2, vocal2, playUntil, render } = await twoScenes();
    project.edit(
      setBlocks(buildBlock(lead2, 1, 1), buildBlock(vocal2, 3, 1), buildBlock(lead1, 0, 1)),
    );
    playback.playSong();
    await playUntil(8.1);

    const levels = levelsAt(await render(), 1.995, 2, 3.995, 4, 6, 6.001, 7.995, 8);
    expect(levels).toEqual([0.01, 0.1, 0.1, 0, 0, 0.2, 0.2, 0]);
  });

  it('starts inside a clip from a playhead inside its block', async () => {
    const { playback, playUntil, render } = await rampSong();
    playback.seek(2);
    playback.playSong();
    await playUntil(1);

    expect(levelsAt(await render(), 0.002)).toEqual([0.2]);
    expect(playback.songPosition()).toBe(2.5);
  });

  it('stops at its end, with the playhead back where it started', async () => {
    const { playback, playUntil } = await rampSong();
    playback.seek(2);
    playback.playSong();
    await playUntil(4);

    expect(playback.store.getState()).toMatchObject({ isRunning: false, playheadBar: 2 });
  });

  it('leaves the playhead at the bar reached on Stop', async () => {
    const { playback, playUntil } = await rampSong();
    playback.playSong();
    await playUntil(5);
    playback.stop();

    expect(playback.songPosition()).toBe(2);
  });

  it('starts over from a playhead past its end', async () => {
    const { playback, playUntil } = await rampSong();
    playback.seek(9);
    playback.playSong();
    await playUntil(1);

    expect(playback.songPosition()).toBe(0.5);
  });

  it('does not start when it has no blocks', async () => {
    const { playback } = createOfflineRig();
    playback.playSong();

    expect(playback.store.getState().isRunning).toBe(false);
  });

  it('jumps at once when the playhead is moved', async () => {
    const { playback, playUntil, render } = await rampSong();
    playback.playSong();
    await playUntil(0.46);
    playback.seek(3);
    await playUntil(0.6);

    expect(levelsAt(await render(), 0.502)).toEqual([0.3]);
  });

  it('goes round the loop region', async () => {
    const { playback, project, playUntil, render } = await rampSong();
    project.edit(loopBars(1, 3));
    playback.playSong();
    await playUntil(10.1);

    expect(levelsAt(await render(5), 0.9, 1, 4.9, 5)).toEqual([0.295, 0.1, 0.295, 0.1]);
  });

  it('leaves no gap where the loop cuts into a clip', async () => {
    const { playback, project, addClip, playUntil, render } = createOfflineRig();
    const clip = await addClip({ row: 0, col: 2, bars: 2 }, constant(0.5));
    project.edit(setBlocks(buildBlock(clip, 0, 2)));
    project.edit(loopBars(0, 1));
    playback.playSong();
    await playUntil(4.5);

    expect(largestStep(between(await render(), 0.1, 4.5))).toBeLessThan(1e-4);
  });

  it('follows an edit to the block under the playhead', async () => {
    const { playback, project, clip, playUntil, render } = await rampSong();
    playback.playSong();
    await playUntil(0.5);
    project.edit(setBlocks(buildBlock(clip, 0, 4, -1)));
    await playUntil(1.1);

    expect(levelsAt(await render(), 1)).toEqual([0.35]);
  });

  it('catches up in phase after JavaScript was paused', async () => {
    const { playback, project, clip, playUntil, stallUntil, render } = await rampSong();
    project.edit(setBlocks(buildBlock(clip, 0, 1), buildBlock(clip, 21, 4)));
    playback.playSong();
    await playUntil(1.9);
    stallUntil(44.5);
    await playUntil(45.1);

    expect(levelsAt(await render(44), 1)).toEqual([0.15]);
  });
});

describe('the one transport', () => {
  it('hands over from the grid to the song on the bar', async () => {
    const { playback, project, vocal2, playUntil, render } = await twoScenes();
    project.edit(setBlocks(buildBlock(vocal2, 0, 4)));
    playback.launchScene(0);
    await playUntil(1);
    playback.playSong();
    await playUntil(2.1);

    expect(levelsAt(await render(), 1.995, 2.001)).toEqual([0.03, 0.2]);
  });

  it('leaves the song on the bar when a pad is launched', async () => {
    const { playback, project, lead1, vocal2, playUntil, render } = await twoScenes();
    project.edit(setBlocks(buildBlock(vocal2, 0, 4)));
    playback.playSong();
    await playUntil(1);
    playback.toggleClip(lead1.id);
    await playUntil(2.1);

    expect(levelsAt(await render(), 1.995, 2.001)).toEqual([0.2, 0.01]);
  });

  it('goes back to the song when the tap that left it is undone', async () => {
    const { playback, addClip, playUntil, render } = await rampSong();
    const pad = await addClip({ row: 0, col: 3 }, constant(0.5));
    playback.playSong();
    await playUntil(1.9);
    const undo = playback.toggleClip(pad.id);
    await playUntil(2.1);
    undo();
    await playUntil(3.1);

    expect(levelsAt(await render(), 2.05, 3)).toEqual([0.5, 0.15]);
  });
});
