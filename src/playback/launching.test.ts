import { changeClip, removeClip } from '@/src/project/edits';
import { peak } from '@/test/measure/level';
import { createOfflineRig } from '@/test/playback/offlineAudio';
import {
  between,
  constant,
  framesIn,
  largestStep,
  levelsAt,
  ramp,
  tone,
} from '@/test/playback/signals';
import { twoScenes } from '@/test/playback/twoScenes';

describe('launching', () => {
  it('starts a stopped transport at once, at its first bar', async () => {
    const { playback, lead1, playUntil, render } = await twoScenes();
    playback.toggleClip(lead1.id);
    await playUntil(0.5);

    expect(levelsAt(await render(), 0.002)).toEqual([0.01]);
    expect(playback.position()).toEqual({ bar: 0, beat: 1, barProgress: 0.25 });
  });

  it('starts a scene launched mid-bar on the exact frame of the next bar', async () => {
    const { playback, playUntil, render } = await twoScenes();
    playback.play();
    await playUntil(0.7);
    playback.launchScene(1);
    await playUntil(2.1);

    const { left } = await render();
    // The bar's own first frame is the foot of the fade-in.
    expect(left.findIndex((sample) => sample > 1e-4)).toBe(framesIn(2) + 1);
  });

  it('has a new clip whole on the bar line, and the old one whole until 5 ms before', async () => {
    const { playback, lead1, lead2, playUntil, render } = await twoScenes();
    playback.toggleClip(lead1.id);
    await playUntil(1);
    playback.toggleClip(lead2.id);
    await playUntil(2.1);

    expect(levelsAt(await render(), 1.995, 2)).toEqual([0.01, 0.1]);
  });

  it('leaves a column playing where the scene has no clip', async () => {
    const { playback, playUntil, render } = await twoScenes();
    playback.launchScene(0);
    await playUntil(1);
    playback.launchScene(1);
    await playUntil(2.1);

    expect(levelsAt(await render(), 1.9, 2.05)).toEqual([0.03, 0.32]);
  });

  it('stops a playing clip on the next bar when it is tapped', async () => {
    const { playback, lead1, playUntil, render } = await twoScenes();
    playback.launchScene(0);
    await playUntil(1);
    playback.toggleClip(lead1.id);
    await playUntil(2.1);

    expect(levelsAt(await render(), 1.99, 2)).toEqual([0.03, 0.02]);
  });

  it('shows pads as waiting right up to the bar line', async () => {
    const { playback, lead1, lead2, playUntil, stateOf } = await twoScenes();
    playback.toggleClip(lead1.id);
    await playUntil(1);
    playback.toggleClip(lead2.id);

    await playUntil(1.999);
    expect([lead1, lead2].map(stateOf)).toEqual(['stopping', 'starting']);
    await playUntil(2);
    expect([lead1, lead2].map(stateOf)).toEqual(['stopped', 'playing']);
  });

  it('gives a tap that is too late for the bar line the one after', async () => {
    const { playback, lead1, playUntil, render } = await twoScenes();
    playback.play();
    await playUntil(1.98);
    playback.toggleClip(lead1.id);
    await playUntil(4.1);

    expect(levelsAt(await render(), 3.99, 4.01)).toEqual([0, 0.01]);
  });

  it('starts pads together that two fingers tap a moment apart', async () => {
    const { playback, lead1, melody1, playUntil, render } = await twoScenes();
    playback.toggleClip(lead1.id);
    await playUntil(-0.02);
    playback.toggleClip(melody1.id);
    await playUntil(0.1);

    expect(levelsAt(await render(), 0.02)).toEqual([0.03]);
  });

  it('never sounds a launch that is taken back', async () => {
    const { playback, lead1, playUntil, render } = await twoScenes();
    playback.play();
    await playUntil(0.5);
    playback.toggleClip(lead1.id);
    await playUntil(1.5);
    playback.toggleClip(lead1.id);
    await playUntil(2.2);

    expect(peak(await render())).toBe(0);
  });

  it('plays on unbroken when a stop is taken back', async () => {
    const { playback, lead2, playUntil, render } = await twoScenes();
    playback.toggleClip(lead2.id);
    await playUntil(0.5);
    playback.toggleClip(lead2.id);
    await playUntil(1.5);
    playback.toggleClip(lead2.id);
    await playUntil(2.2);

    expect(Math.min(...between(await render(), 1.9, 2.2))).toBeCloseTo(0.1, 3);
  });

  it('stops one column on the bar', async () => {
    const { playback, playUntil, render } = await twoScenes();
    playback.launchScene(0);
    await playUntil(1);
    playback.stopColumn(3);
    await playUntil(2.1);

    expect(levelsAt(await render(), 1.99, 2)).toEqual([0.03, 0.01]);
  });

  it('stops all columns on the bar and keeps counting', async () => {
    const { playback, playUntil, render } = await twoScenes();
    playback.launchScene(0);
    await playUntil(1);
    playback.stopAll();
    await playUntil(2.1);

    expect(levelsAt(await render(), 1.99, 2)).toEqual([0.03, 0]);
    expect(playback.position()?.bar).toBe(1);
  });

  it('falls silent within 35 ms of Stop', async () => {
    const { playback, playUntil, render } = await twoScenes();
    playback.launchScene(0);
    await playUntil(1);
    playback.stop();
    await playUntil(2.1);

    expect(peak(between(await render(), 1.035, 2.1))).toBeCloseTo(0, 5);
  });

  it('brings back on Play the clips that were playing, and not those that were waiting', async () => {
    const { playback, playUntil, render } = await twoScenes();
    playback.launchScene(0);
    await playUntil(0.5);
    playback.launchScene(1);
    playback.stop();
    await playUntil(1);
    playback.play();
    await playUntil(1.2);

    expect(levelsAt(await render(), 0.9, 1.1)).toEqual([0, 0.03]);
  });

  it('silences a clip as soon as it is deleted', async () => {
    const { playback, project, lead1, playUntil, render } = await twoScenes();
    playback.launchScene(0);
    await playUntil(0.5);
    project.edit(removeClip(lead1.id));
    await playUntil(0.6);

    expect(levelsAt(await render(), 0.54)).toEqual([0.02]);
  });

  it('makes no click on starting, switching, changing gain or stopping', async () => {
    const { playback, project, addClip, playUntil, render } = createOfflineRig();
    const first = await addClip({ row: 0, col: 2 }, tone(100));
    const second = await addClip({ row: 1, col: 2 }, constant(0.5));
    playback.toggleClip(second.id);
    await playUntil(1);
    playback.toggleClip(first.id);
    await playUntil(2.302);
    project.edit(changeClip(first.id, { gainDb: -6 }));
    await playUntil(2.502);
    playback.stop();
    await playUntil(2.6);

    expect(largestStep((await render(-0.01)).left)).toBeLessThan(0.011);
  });
});

describe('the phrase', () => {
  it('is joined at the place it has reached', async () => {
    const { playback, addClip, playUntil, render } = createOfflineRig();
    const silent = await addClip({ row: 0, col: 2 }, constant(0));
    const fourBars = await addClip({ row: 0, col: 3, bars: 4 }, ramp(0.4));
    playback.toggleClip(silent.id);
    await playUntil(5);
    playback.toggleClip(fourBars.id);
    await playUntil(6.1);

    expect(levelsAt(await render(6), 0.002)).toEqual([0.3]);
  });

  it('starts afresh when a launch leaves no earlier clip sounding', async () => {
    const { playback, addClip, playUntil, render } = createOfflineRig();
    const silent = await addClip({ row: 0, col: 2 }, constant(0));
    const fourBars = await addClip({ row: 1, col: 2, bars: 4 }, ramp(0.4));
    playback.toggleClip(silent.id);
    await playUntil(5);
    playback.toggleClip(fourBars.id);
    await playUntil(7.1);

    expect(levelsAt(await render(6), 0.002, 1)).toEqual([0, 0.05]);
  });
});
