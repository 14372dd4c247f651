import { gainToDecibels } from '@/src/dsp/decibels';
import { changeClip, changeColumn, changeProject } from '@/src/project/edits';
import { buildBlock } from '@/test/buildSong';
import { createExportRig } from '@/test/exportRig';
import { toneLoop } from '@/test/loops';
import { peak, peakDb, rmsDb } from '@/test/measure/level';
import { centsBetween, pitchHz } from '@/test/measure/pitch';
import {
  between,
  constant,
  kicks,
  largestDifference,
  levelsAt,
  ramp,
  tone,
} from '@/test/playback/signals';

const [DRUMS, BASS, LEAD, MELODY, PAD] = [0, 1, 2, 3, 4];

function differenceDb(first, second) {
  return gainToDecibels(
    Math.max(
      largestDifference(first.left, second.left),
      largestDifference(first.right, second.right),
    ),
  );
}

/** Two bars of one Lead clip, which does not duck. */
async function soloSong(loop, fields = {}) {
  const rig = createExportRig();
  const lead = await rig.addClip({ row: 0, col: LEAD, ...fields }, loop);
  rig.setBlocks(buildBlock(lead, 0, 2));
  return { ...rig, lead };
}

/** Three bars with a change of clip, a late entry, an early exit, two duck depths, gains and pans. */
async function bandSong(choices) {
  const rig = createExportRig(choices);
  const wide = (leftHz, rightHz) => (frames) => ({
    left: toneLoop(frames, leftHz).left,
    right: toneLoop(frames, rightHz).right,
  });
  const beat = await rig.addClip({ row: 0, col: DRUMS }, kicks());
  const softBeat = await rig.addClip({ row: 1, col: DRUMS }, kicks(0.2));
  const bass = await rig.addClip({ row: 0, col: BASS, gainDb: -12 }, tone(110));
  const lead = await rig.addClip({ row: 0, col: LEAD, bars: 2, reversed: true }, ramp(0.1));
  const melody = await rig.addClip({ row: 0, col: MELODY, gainDb: -18 }, wide(660, 880));
  const pad = await rig.addClip({ row: 0, col: PAD, gainDb: -15 }, wide(220, 330));
  rig.setBlocks(
    buildBlock(beat, 0, 1),
    buildBlock(softBeat, 1, 1),
    buildBlock(bass, 0, 3),
    buildBlock(lead, 1, 2, 1),
    buildBlock(melody, 0, 2),
    buildBlock(pad, 0, 3),
  );
  rig.project.edit(changeColumn(MELODY, { pan: 70, gainDb: -3 }));
  rig.project.edit(changeColumn(PAD, { pan: -40, duckDb: 12 }));
  return rig;
}

describe.each([
  [44_100, 16],
  [44_100, 24],
  [48_000, 16],
  [48_000, 24],
])('a file of %i Hz and %i bits, opened by another reader,', (sampleRateHz, bitDepth) => {
  let file;
  beforeAll(async () => {
    [file] = await (await soloSong(tone(440))).exportFiles({ sampleRateHz, bitDepth });
  });

  it('has that format', () => {
    expect([file.sampleRateHz, file.bitDepth]).toEqual([sampleRateHz, bitDepth]);
  });

  it('is exactly as long as the song', () => {
    expect(file.left.length).toBe(4 * sampleRateHz);
  });

  it('is in tune', () => {
    expect(Math.abs(centsBetween(pitchHz(file, { sampleRateHz }), 440))).toBeLessThan(0.5);
  });
});

describe('the mixdown', () => {
  it.each([120, 133])('matches the live graph at %i BPM, ducking and pan included', async (bpm) => {
    const rig = await bandSong({ bpm });
    const [mixdown] = await rig.exportFiles();
    rig.playback.playSong();
    await rig.playUntil(7);
    expect(differenceDb(mixdown, await rig.render())).toBeLessThan(-60);
  });

  it('of a recorded jam sounds as the jam did', async () => {
    const rig = createExportRig();
    const drums = await rig.addClip({ row: 0, col: DRUMS }, kicks());
    const bass = await rig.addClip({ row: 0, col: BASS, bars: 2 }, ramp(0.3));
    rig.playback.setRecording(true);
    rig.playback.toggleClip(drums.id);
    await rig.playUntil(1);
    rig.playback.toggleClip(bass.id);
    await rig.playUntil(3);
    rig.playback.stopColumn(DRUMS);
    await rig.playUntil(5);
    rig.playback.stopAll();
    await rig.playUntil(6.5);
    const jam = await rig.render();
    rig.playback.stop();

    const [mixdown] = await rig.exportFiles();
    expect(mixdown.left.length).toBe(6 * 48_000);
    expect(differenceDb(mixdown, jam)).toBeLessThan(-60);
  });

  it.each([
    ['is muted', changeColumn(LEAD, { muted: true })],
    ['is silenced by a solo', changeColumn(BASS, { soloed: true })],
  ])('leaves out a column that %s', async (_reason, edit) => {
    const rig = await soloSong(tone(440));
    rig.project.edit(edit);
    expect(peak((await rig.exportFiles())[0])).toBe(0);
  });

  it('follows the master fader', async () => {
    const rig = await soloSong(constant(0.5));
    rig.project.edit(changeProject({ masterGainDb: -20 }));
    expect(levelsAt((await rig.exportFiles())[0], 1)).toEqual([0.05]);
  });

  it.each([44_100, 48_000])(
    'stays under full scale at %i Hz however hard it is driven',
    async (sampleRateHz) => {
      const rig = await soloSong(tone(5000), { gainDb: 6 });
      rig.project.edit(changeColumn(LEAD, { gainDb: 6 }));
      expect(peak((await rig.exportFiles({ sampleRateHz }))[0])).toBeLessThan(0.99);
    },
  );

  it('follows a clip’s edits', async () => {
    const rig = await soloSong(tone(440));
    rig.project.edit(changeClip(rig.lead.id, { stretch: 2, stretchMode: 'tape' }));
    expect(pitchHz((await rig.exportFiles())[0])).toBeCloseTo(880, 0);
  });

  it('of a loop region that starts inside a block starts inside its clip', async () => {
    const rig = await soloSong(ramp(0.4), { bars: 2 });
    rig.project.edit(changeProject({ loopRegion: { startBar: 1, endBar: 2, enabled: true } }));
    expect(levelsAt((await rig.exportFiles({ range: 'loop' }))[0], 0.5, 1.5)).toEqual([0.25, 0.35]);
  });

  it('keeps, by dither, a tone that is smaller than a 16-bit step', async () => {
    const rig = await soloSong(tone(440), { gainDb: -24 });
    rig.project.edit(changeColumn(LEAD, { gainDb: -40 }));
    rig.project.edit(changeProject({ masterGainDb: -30 }));
    expect(pitchHz((await rig.exportFiles({ bitDepth: 16 }))[0])).toBeCloseTo(440, 0);
  });
});

describe('stems', () => {
  it('add up to the mixdown', async () => {
    const rig = await bandSong();
    const [mixdown] = await rig.exportFiles();
    const stems = await rig.exportFiles({ mode: 'stems' });
    const sumOf = (side) =>
      mixdown[side].map((_, frame) => stems.reduce((sum, stem) => sum + stem[side][frame], 0));
    expect(differenceDb(mixdown, { left: sumOf('left'), right: sumOf('right') })).toBeLessThan(-90);
  });

  it('all run the whole length, wherever their blocks lie', async () => {
    const stems = await (await bandSong()).exportFiles({ mode: 'stems' });
    expect(stems.map((stem) => stem.left.length / 48_000)).toEqual([6, 6, 6, 6, 6]);
  });

  it('ignore mute, solo and the master', async () => {
    const rig = await bandSong();
    const plain = await rig.exportFiles({ mode: 'stems' });
    rig.project.edit(changeColumn(DRUMS, { muted: true }));
    rig.project.edit(changeColumn(LEAD, { soloed: true }));
    rig.project.edit(changeProject({ masterGainDb: -12 }));
    const stems = await rig.exportFiles({ mode: 'stems' });
    expect(stems.map((stem, index) => differenceDb(stem, plain[index]))).toEqual(
      Array(5).fill(-Infinity),
    );
  });

  it('carry the ducking', async () => {
    const [, bass] = await (await bandSong()).exportFiles({ mode: 'stems' });
    const onKickDb = rmsDb(between(bass, 0.51, 0.54)) - rmsDb(between(bass, 4.51, 4.54));
    expect(onKickDb).toBeCloseTo(-6, 1);
  });

  it('each have their own dither, so that its hiss does not pile up', async () => {
    const rig = await soloSong(constant(0));
    const melody = await rig.addClip({ row: 0, col: MELODY }, constant(0));
    rig.setBlocks(buildBlock(rig.lead, 0, 1), buildBlock(melody, 0, 1));
    const [first, second] = await rig.exportFiles({ mode: 'stems', bitDepth: 16 });
    const sum = first.left.map((sample, frame) => sample + second.left[frame]);
    expect(rmsDb(sum) - rmsDb(first.left)).toBeCloseTo(3, 0);
  });

  describe('when one would clip', () => {
    let rig;
    let stems;
    beforeAll(async () => {
      rig = createExportRig();
      const loud = await rig.addClip({ row: 0, col: LEAD, gainDb: 6 }, constant(1));
      const quiet = await rig.addClip({ row: 0, col: MELODY }, constant(0.1));
      rig.setBlocks(buildBlock(loud, 0, 1), buildBlock(quiet, 0, 1));
      stems = await rig.exportFiles({ mode: 'stems' });
    });

    it('are all lowered equally', () => {
      expect(stems.map(peakDb)).toEqual([expect.closeTo(6 - 6.5, 1), expect.closeTo(-20 - 6.5, 1)]);
    });

    it('say by how much', () => {
      expect(rig.exporter.store.getState()).toMatchObject({ status: 'done', loweredDb: 6.5 });
    });
  });
});
