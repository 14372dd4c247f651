import { SCOPE_FRAMES } from '@/src/audio/audioEngine';
import { gainToDecibels } from '@/src/dsp/decibels';
import { changeClip, changeColumn, changeProject } from '@/src/project/edits';
import { FakeAnalyser } from '@/test/fakes/fakeWebAudio';
import { hitLoop } from '@/test/loops';
import { peak } from '@/test/measure/level';
import { createOfflineRig } from '@/test/playback/offlineAudio';
import { between, constant, kicks, largestStep, levelsAt, tone } from '@/test/playback/signals';
import { twoScenes } from '@/test/playback/twoScenes';

describe('the mixer', () => {
  it('silences every other column on solo, and brings them back after', async () => {
    const { playback, project, playUntil, render } = await twoScenes();
    playback.launchScene(0);
    await playUntil(0.2);
    project.edit(changeColumn(2, { soloed: true }));
    await playUntil(0.4);
    project.edit(changeColumn(2, { soloed: false }));
    await playUntil(0.6);

    expect(levelsAt(await render(), 0.1, 0.3, 0.5)).toEqual([0.03, 0.01, 0.03]);
  });

  it.each([
    ['muted, even if soloed', { muted: true, soloed: true }],
    ['at −60 dB', { gainDb: -60 }],
  ])('gives silence from a column that is %s', async (_, changes) => {
    const { playback, project, lead2, playUntil, render } = await twoScenes();
    project.edit(changeColumn(2, changes));
    playback.toggleClip(lead2.id);
    await playUntil(0.1);

    expect(peak(await render())).toBe(0);
  });

  it.each([
    ['fader', changeColumn(2, { gainDb: -60 })],
    ['mute', changeColumn(2, { muted: true })],
    ['solo', changeColumn(3, { soloed: true })],
    ['pan', changeColumn(2, { pan: 100 })],
    ['master fader', changeProject({ masterGainDb: -60 })],
  ])('glides with no click on a change of %s', async (_, edit) => {
    const { playback, project, addClip, playUntil, render } = createOfflineRig();
    await addClip({ row: 0, col: 2 }, constant(0.3));
    playback.launchScene(0);
    await playUntil(0.2);
    project.edit(edit);
    await playUntil(0.4);

    const output = await render();
    expect(levelsAt(output, 0.19, 0.3)).toEqual([0.3, 0]);
    expect(largestStep(between(output, 0.1, 0.4))).toBeLessThan(0.001);
  });

  it('stays under full scale with every fader at +6 dB', async () => {
    const { playback, project, addClip, playUntil, render } = createOfflineRig();
    for (let col = 0; col < 8; col += 1) {
      await addClip({ row: 0, col, gainDb: 6 }, tone(440));
      project.edit(changeColumn(col, { gainDb: 6 }));
    }
    project.edit(changeProject({ masterGainDb: 6 }));
    playback.launchScene(0);
    await playUntil(0.2);

    const highest = peak(await render());
    expect(highest).toBeGreaterThan(0.95);
    expect(highest).toBeLessThan(1);
  });

  it('leaves a level just under −3 dBFS as it is', async () => {
    const { playback, addClip, playUntil, render } = createOfflineRig();
    await addClip({ row: 0, col: 2 }, constant(0.7));
    playback.launchScene(0);
    await playUntil(0.1);

    expect(peak(await render())).toBeCloseTo(0.7, 4);
  });
});

describe('the sidechain', () => {
  const BASS_LEVEL = 0.5;
  const hats = (frames) => hitLoop(frames, [0, 12_000, 24_000, 36_000]);

  /** The Bass is a soloed constant, so the output is the duck itself. */
  async function bassUnder(drums) {
    const rig = createOfflineRig();
    const drumClip = await rig.addClip({ row: 0, col: 0 }, drums);
    await rig.addClip({ row: 0, col: 1 }, constant(BASS_LEVEL));
    rig.project.edit(changeColumn(1, { soloed: true }));
    rig.playback.launchScene(0);
    await rig.playUntil(0.2);

    async function deepestDuckDb(fromSeconds, toSeconds) {
      await rig.playUntil(toSeconds);
      const { left } = await rig.render(fromSeconds, toSeconds);
      return -gainToDecibels(Math.min(...left) / BASS_LEVEL);
    }
    return { ...rig, drumClip, deepestDuckDb };
  }

  it.each([6, 12, 24])('reaches a depth of %i dB on a kick', async (duckDb) => {
    const { project, deepestDuckDb } = await bassUnder(kicks());
    project.edit(changeColumn(1, { duckDb }));

    expect(await deepestDuckDb(0.5, 0.52)).toBeCloseTo(duckDb, 1);
  });

  it('lets go between kicks', async () => {
    const { deepestDuckDb } = await bassUnder(kicks());

    expect(await deepestDuckDb(0.8, 0.99)).toBeCloseTo(0);
  });

  it('does not duck on hats', async () => {
    const { deepestDuckDb } = await bassUnder(hats);

    expect(await deepestDuckDb(0.2, 1)).toBeCloseTo(0);
  });

  it('is taken before the Drums fader', async () => {
    const { project, deepestDuckDb } = await bassUnder(kicks());
    project.edit(changeColumn(0, { gainDb: -60 }));

    expect(await deepestDuckDb(0.5, 0.6)).toBeCloseTo(6, 1);
  });

  it.each([
    ['it is turned off', changeColumn(1, { sidechainOn: false })],
    ['the Drums are muted', changeColumn(0, { muted: true })],
  ])('ends when %s', async (_, edit) => {
    const { project, deepestDuckDb } = await bassUnder(kicks());
    project.edit(edit);

    expect(await deepestDuckDb(0.5, 0.6)).toBeCloseTo(0);
  });

  it('ends when the Drums stop', async () => {
    const { playback, deepestDuckDb } = await bassUnder(kicks());
    playback.stopColumn(0);

    expect(await deepestDuckDb(1.9, 2.6)).toBeCloseTo(0);
  });

  it('follows the drums of a new scene from its first kick', async () => {
    const { playback, addClip, deepestDuckDb } = await bassUnder(hats);
    await addClip({ row: 1, col: 0 }, kicks());
    playback.launchScene(1);

    expect(await deepestDuckDb(1.9, 2.02)).toBeCloseTo(6, 1);
  });

  it('follows the drums as they are edited', async () => {
    const { project, drumClip, deepestDuckDb } = await bassUnder(kicks());
    project.edit(changeClip(drumClip.id, { reversed: true }));

    expect(await deepestDuckDb(2.45, 2.49)).toBeCloseTo(6, 1);
  });

  it('never ducks the Drums themselves', async () => {
    const { playback, project, addClip, playUntil, render } = createOfflineRig();
    await addClip({ row: 0, col: 0 }, constant(0.5));
    project.edit(changeColumn(0, { sidechainOn: true }));
    playback.launchScene(0);
    await playUntil(0.2);

    expect(levelsAt(await render(), 0.1)).toEqual([0.5]);
  });
});

describe('the meters', () => {
  async function toneAtMinus20Db() {
    const rig = createOfflineRig();
    await rig.addClip({ row: 0, col: 2 }, tone(3000));
    rig.project.edit(changeColumn(2, { gainDb: -20 }));
    rig.project.edit(changeProject({ masterGainDb: 6 }));
    rig.playback.launchScene(0);
    await rig.playUntil(0.3);
    await rig.render();
    return { ...rig, meters: rig.playback.meters };
  }

  it('read each column after its fader', async () => {
    const { meters } = await toneAtMinus20Db();

    expect(meters.columnPeak(2)).toBeCloseTo(0.05, 3);
    expect(meters.columnPeak(3)).toBe(0);
  });

  it('read the master after its fader', async () => {
    const { meters } = await toneAtMinus20Db();

    expect(meters.masterPeak()).toBeCloseTo(0.1, 3);
  });

  it('give the scope the output’s waveform', async () => {
    const { meters } = await toneAtMinus20Db();
    const samples = new Float32Array(SCOPE_FRAMES);
    meters.readWaveform(samples);

    expect(peak(samples)).toBeCloseTo(0.1, 3);
  });

  it('give the scope the output’s spectrum', async () => {
    const { meters } = await toneAtMinus20Db();
    const decibels = new Float32Array(SCOPE_FRAMES / 2);
    meters.readSpectrum(decibels);

    expect((decibels.indexOf(Math.max(...decibels)) * 48_000) / SCOPE_FRAMES).toBe(3000);
  });

  it('are not read unless someone asks', async () => {
    const { web } = await toneAtMinus20Db();

    expect(web.all(FakeAnalyser).filter(({ readCount }) => readCount > 0)).toEqual([]);
  });
});
