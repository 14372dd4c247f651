import { secondsPerBar } from '@/src/music/time';
import { changeClip, changeProject } from '@/src/project/edits';
import { buildLoop, hitLoop } from '@/test/loops';
import { onsetFrames } from '@/test/measure/envelope';
import { createOfflineRig } from '@/test/playback/offlineAudio';
import { constant, framesIn, largestStep, levelsAt, ramp } from '@/test/playback/signals';
import { FakeSource } from '@/test/fakes/fakeWebAudio';

const ONE_MS_FRAMES = framesIn(0.001);

describe('drift', () => {
  it.each([133, 174])(
    'leaves loops within 1 ms of the bar after an hour at %i BPM',
    async (bpm) => {
      const { playback, addClip, playUntil, render } = createOfflineRig({ bpm });
      const tickOnDownbeat = (frames) => buildLoop(frames, (frame) => (frame === 0 ? 0.1 : 0));
      for (const [index, bars] of [1, 2, 4, 8].entries()) {
        await addClip({ row: 0, col: index + 2, bars }, tickOnDownbeat);
      }
      const phraseSeconds = 8 * secondsPerBar({ bpm, meter: '4/4' });
      const downbeatSeconds = Math.ceil(3600 / phraseSeconds) * phraseSeconds;
      playback.launchScene(0);
      await playUntil(downbeatSeconds + 1);

      const { left } = await render(downbeatSeconds - 0.1, downbeatSeconds + 0.1);
      const onTheBar = left.subarray(framesIn(0.1) - ONE_MS_FRAMES, framesIn(0.1) + ONE_MS_FRAMES);
      expect(onTheBar.reduce((sum, sample) => sum + sample)).toBeCloseTo(4 * 0.1, 1.5);
    },
  );

  it('is taken up by a fresh source with no dip in level', async () => {
    const { playback, addClip, playUntil, render, web } = createOfflineRig({ bpm: 133 });
    await addClip({ row: 0, col: 2 }, constant(0.5));
    playback.launchScene(0);
    await playUntil(60);

    const swapSeconds = web.all(FakeSource)[1].started.frame / framesIn(1);
    const { left } = await render(swapSeconds - 0.2, swapSeconds + 0.2);
    expect(largestStep(left)).toBeLessThan(1e-4);
  });
});

describe('while JavaScript is paused', () => {
  it('clips loop on, and a launch that was waiting still lands', async () => {
    const { playback, addClip, playUntil, stallUntil, render } = createOfflineRig();
    const first = await addClip({ row: 0, col: 2 }, constant(0.1));
    const second = await addClip({ row: 0, col: 3 }, constant(0.2));
    playback.toggleClip(first.id);
    await playUntil(0.5);
    playback.toggleClip(second.id);
    await playUntil(1);
    stallUntil(600);

    expect(levelsAt(await render(599), 0.5)).toEqual([0.3]);
  });

  it('the phrase keeps counting, so a later launch is in step', async () => {
    const { playback, addClip, playUntil, stallUntil, render } = createOfflineRig();
    const silent = await addClip({ row: 0, col: 2 }, constant(0));
    const fourBars = await addClip({ row: 0, col: 3, bars: 4 }, ramp(0.4));
    playback.toggleClip(silent.id);
    await playUntil(1);
    stallUntil(803);
    playback.toggleClip(fourBars.id);
    await playUntil(804.1);

    expect(levelsAt(await render(803), 0.99, 1.002)).toEqual([0, 0.2]);
  });
});

describe('editing a playing clip', () => {
  it('changes its gain at once', async () => {
    const { playback, project, addClip, playUntil, render } = createOfflineRig();
    const clip = await addClip({ row: 0, col: 2 }, constant(0.5));
    playback.launchScene(0);
    await playUntil(0.5);
    project.edit(changeClip(clip.id, { gainDb: -20 }));
    await playUntil(0.7);

    expect(levelsAt(await render(), 0.49, 0.6)).toEqual([0.5, 0.05]);
  });

  it('brings other edits in on the bar line, in phase', async () => {
    const { playback, project, addClip, playUntil, render } = createOfflineRig();
    const clip = await addClip({ row: 0, col: 2, bars: 4 }, ramp(0.4));
    playback.launchScene(0);
    await playUntil(0.5);
    project.edit(changeClip(clip.id, { reversed: true }));
    await playUntil(3.1);

    expect(levelsAt(await render(), 1.9, 2, 3)).toEqual([0.095, 0.3, 0.25]);
  });

  it('brings a new take in on the bar line', async () => {
    const { playback, project, addClip, playUntil, render } = createOfflineRig();
    const clip = await addClip({ row: 0, col: 2 }, constant(0.1));
    const { audioPath } = await addClip({ row: 1, col: 2 }, constant(0.2));
    playback.launchScene(0);
    await playUntil(0.5);
    project.edit(changeClip(clip.id, { audioPath }));
    await playUntil(2.1);

    expect(levelsAt(await render(), 1.99, 2)).toEqual([0.1, 0.2]);
  });

  it('lets a clip at 1.5× loop freely across bar lines', async () => {
    const { playback, addClip, playUntil, render } = createOfflineRig();
    await addClip({ row: 0, col: 2, stretch: 1.5, stretchMode: 'tape' }, ramp(0.4));
    playback.launchScene(0);
    await playUntil(3.1);

    expect(levelsAt(await render(), 1, 2, 3)).toEqual([0.3, 0.2, 0.1]);
  });
});

describe('changing 120 to 128 BPM while playing', () => {
  const hitsOn = (beat) => (frames) => hitLoop(frames, [Math.round((frames * beat) / 4)]);

  it('keeps old and new clips on one grid', async () => {
    const { playback, project, addClip, playUntil, render } = createOfflineRig();
    await addClip({ row: 0, col: 7 }, hitsOn(1));
    playback.launchScene(0);
    await playUntil(1);
    project.edit(changeProject({ bpm: 128 }));
    await addClip({ row: 0, col: 5 }, hitsOn(3));
    playback.launchScene(0);
    const beatSeconds = 60 / 128;
    const tenBarsOn = 2 + 40 * beatSeconds;
    await playUntil(tenBarsOn + 4 * beatSeconds);

    const onsets = onsetFrames(await render(tenBarsOn));
    expect(onsets).toHaveLength(2);
    expect(Math.abs(onsets[0] - framesIn(beatSeconds))).toBeLessThan(3 * ONE_MS_FRAMES);
    expect(Math.abs(onsets[1] - framesIn(3 * beatSeconds))).toBeLessThan(3 * ONE_MS_FRAMES);
  });

  it('holds the old tempo until every sounding clip is ready', async () => {
    const { playback, project, addClip, delayReads, playUntil, render } = createOfflineRig();
    await addClip({ row: 0, col: 2 }, ramp(0.1));
    await addClip({ row: 0, col: 3 }, ramp(0.3));
    playback.launchScene(0);
    await playUntil(1);
    delayReads(700);
    project.edit(changeProject({ bpm: 128 }));
    await playUntil(4 + 1.875);

    expect(levelsAt(await render(), 3, 3.9)).toEqual([0.2, 0.38]);
    expect(playback.position()).toEqual({ bar: 3, beat: 0, barProgress: 0 });
  });
});

describe('the clock', () => {
  it('counts the felt beats of 7/8', async () => {
    const { playback, playUntil } = createOfflineRig({ meter: '7/8' });
    playback.play();
    await playUntil(1.75 + 1.7);

    expect(playback.position()).toMatchObject({ bar: 1, beat: 2 });
  });

  it('tells how far a clip is through its loop', async () => {
    const { playback, addClip, playUntil } = createOfflineRig();
    const clip = await addClip({ row: 0, col: 2, bars: 2 }, constant(0.1));
    playback.launchScene(0);
    await playUntil(7);

    expect(playback.clipProgress(clip.id)).toBe(0.75);
  });

  it('changes no state just because bars go by', async () => {
    const { playback, addClip, playUntil } = createOfflineRig();
    await addClip({ row: 0, col: 2 }, constant(0.1));
    playback.launchScene(0);
    await playUntil(1);
    const before = playback.store.getState();
    await playUntil(20);

    expect(playback.store.getState()).toBe(before);
  });
});
