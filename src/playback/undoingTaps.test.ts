import { createOfflineRig } from '@/test/playback/offlineAudio';
import { constant, levelsAt, ramp } from '@/test/playback/signals';
import { twoScenes } from '@/test/playback/twoScenes';

describe('undoing a tap', () => {
  it('stops the transport that the tap started, and keeps the set for Play', async () => {
    const { playback, lead1, lead2, playUntil, stateOf } = await twoScenes();
    playback.toggleClip(lead1.id);
    await playUntil(0.5);
    playback.stop();
    const undo = playback.toggleClip(lead2.id);
    await playUntil(0.7);
    undo();
    expect(playback.store.getState().isRunning).toBe(false);

    playback.play();
    await playUntil(1);
    expect([lead1, lead2].map(stateOf)).toEqual(['playing', 'stopped']);
  });

  it('brings back the request that the tap replaced', async () => {
    const { playback, lead1, lead2, playUntil, stateOf } = await twoScenes();
    playback.play();
    await playUntil(0.5);
    playback.toggleClip(lead1.id);
    playback.toggleClip(lead2.id)();

    expect([lead1, lead2].map(stateOf)).toEqual(['starting', 'stopped']);
  });

  it('brings back the replaced clip in its old phrase, after the bar line has passed', async () => {
    const { playback, addClip, playUntil, render } = createOfflineRig();
    const fourBars = await addClip({ row: 0, col: 2, bars: 4 }, ramp(0.4));
    const other = await addClip({ row: 1, col: 2 }, constant(0.5));
    playback.toggleClip(fourBars.id);
    await playUntil(1.9);
    const undo = playback.toggleClip(other.id);
    await playUntil(2.1);
    undo();
    await playUntil(4.1);

    expect(levelsAt(await render(), 2.05, 2.2, 4)).toEqual([0.5, 0.11, 0.2]);
  });

  it('leaves what another finger launched meanwhile', async () => {
    const { playback, lead1, melody1, playUntil, stateOf } = await twoScenes();
    const undo = playback.toggleClip(lead1.id);
    playback.toggleClip(melody1.id);
    await playUntil(0.2);
    undo();

    expect([lead1, melody1].map(stateOf)).toEqual(['stopped', 'playing']);
  });
});
