import { buildBlock } from '@/test/buildSong';
import { peak } from '@/test/measure/level';
import { createOfflineRig } from '@/test/playback/offlineAudio';
import { kicks, largestDifference, ramp } from '@/test/playback/signals';
import { twoScenes } from '@/test/playback/twoScenes';

describe('Record', () => {
  it('gives a song that plays back as the jam was performed', async () => {
    const { playback, addClip, playUntil, render } = createOfflineRig({ bpm: 240 });
    const drums = await addClip({ row: 0, col: 0, bars: 2 }, kicks());
    const bass = await addClip({ row: 0, col: 1, bars: 4 }, ramp(0.3));
    await addClip({ row: 1, col: 1, bars: 2, stretch: 1.5, stretchMode: 'tape' }, ramp(-0.2));
    await addClip({ row: 1, col: 2, bars: 4 }, ramp(0.1));
    playback.setRecording(true);
    for (const [seconds, act] of [
      [-0.04, () => playback.toggleClip(drums.id)],
      [0.5, () => playback.toggleClip(bass.id)],
      [2.3, () => playback.stopColumn(0)],
      [3.6, () => playback.launchScene(1)],
      [4.2, () => playback.toggleClip(drums.id)],
      [6.5, () => playback.stopAll()],
      [7.5, () => playback.stop()],
      [9.96, () => playback.playSong()],
    ]) {
      await playUntil(seconds);
      act();
    }
    await playUntil(18);

    const [jam, song] = [await render(0, 8), await render(10, 18)];
    expect(peak(jam)).toBeGreaterThan(0.25);
    expect(largestDifference(jam.left, song.left)).toBeLessThan(1e-4);
  });

  it('begins at the coming bar line, with each clip where its phrase has got to', async () => {
    const { playback, project, lead1, playUntil } = await twoScenes();
    playback.toggleClip(lead1.id);
    await playUntil(5);
    playback.setRecording(true);
    await playUntil(9);
    playback.setRecording(false);

    expect(project.getState().blocks).toMatchObject([
      { clipId: lead1.id, startBar: 0, lengthBars: 2, clipOffsetBars: 3 },
    ]);
  });

  async function launchAfterSilence() {
    const rig = await twoScenes();
    rig.playback.setRecording(true);
    rig.playback.play();
    await rig.playUntil(5);
    rig.playback.toggleClip(rig.lead1.id);
    return rig;
  }

  it('is only armed until a clip plays', async () => {
    const { playback, playUntil } = await launchAfterSilence();

    expect(playback.store.getState().recording).toBe('armed');
    await playUntil(6);
    expect(playback.store.getState().recording).toBe('on');
  });

  it('leaves out the silence before the first clip', async () => {
    const { playback, project, playUntil } = await launchAfterSilence();
    await playUntil(7);
    playback.stop();

    expect(project.getState().blocks).toMatchObject([{ startBar: 0, lengthBars: 1 }]);
  });

  it('leaves out a tap that was undone', async () => {
    const { playback, project, lead1, lead2, playUntil } = await twoScenes();
    playback.setRecording(true);
    playback.toggleClip(lead1.id);
    await playUntil(1.9);
    const undo = playback.toggleClip(lead2.id);
    await playUntil(2.1);
    undo();
    await playUntil(3);
    playback.stop();

    expect(project.getState().blocks).toMatchObject([{ clipId: lead1.id, lengthBars: 2 }]);
  });

  it.each([
    ['a call comes in', (rig) => rig.interrupt()],
    ['the project is closed', (rig) => rig.playback.dispose()],
  ])('keeps what was played when %s', async (_, cutOff) => {
    const rig = await twoScenes();
    rig.playback.setRecording(true);
    rig.playback.toggleClip(rig.lead1.id);
    await rig.playUntil(3);
    cutOff(rig);

    expect(rig.project.getState().blocks).toMatchObject([{ lengthBars: 2 }]);
  });

  it('records from the first bar when it was armed during a song that then ended', async () => {
    const { playback, project, lead1, playUntil } = await twoScenes();
    project.edit((document) => ({ ...document, blocks: [buildBlock(lead1, 0, 3)] }));
    playback.playSong();
    await playUntil(5);
    playback.setRecording(true);
    await playUntil(7);
    playback.toggleClip(lead1.id);
    await playUntil(8);
    playback.stop();

    expect(project.getState().blocks[1]).toMatchObject({ startBar: 3, lengthBars: 1 });
  });
});
