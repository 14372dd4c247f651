import * as fc from 'fast-check';

import { buildBlock } from '@/test/buildSong';
import { FakeSource } from '@/test/fakes/fakeWebAudio';
import { createOfflineRig } from '@/test/playback/offlineAudio';
import { constant, framesIn, largestStep } from '@/test/playback/signals';

import { playStateOf } from './playbackState';
import { isSounding } from './playStates';

const COLS = [2, 3];
const ROWS = [0, 1, 2];
const CLIP_COUNT = COLS.length * ROWS.length;
/** Clip n is a constant of 2ⁿ units, so a sample's bits are the clips that are heard in it. */
const UNIT = 1 / 128;

const action = fc.record({
  kind: fc.constantFrom(
    'tap',
    'tap',
    'tap',
    'undo',
    'scene',
    'stopColumn',
    'stopAll',
    'stop',
    'play',
    'song',
  ),
  index: fc.nat(CLIP_COUNT - 1),
  waitMs: fc.constantFrom(0, 3, 17, 35, 120, 260, 700, 745, 765, 785),
});

/** Plays the actions at 0.75 s a bar, and notes what the pads showed at each settled moment. */
async function perform(actions) {
  const rig = createOfflineRig({ bpm: 240, meter: '3/4' });
  const { playback } = rig;
  const clips = [];
  for (const col of COLS) {
    for (const row of ROWS)
      clips.push(await rig.addClip({ row, col }, constant(UNIT * 2 ** clips.length)));
  }
  rig.project.edit((document) => ({ ...document, blocks: [buildBlock(clips[0], 0, 2)] }));
  playback.play();

  const shown = [];
  let undo;
  let seconds = 0;
  await rig.playUntil(seconds);
  for (const { kind, index, waitMs } of actions) {
    ({
      tap: () => (undo = playback.toggleClip(clips[index].id)),
      undo: () => undo?.(),
      scene: () => playback.launchScene(clips[index].row),
      stopColumn: () => playback.stopColumn(clips[index].col),
      song: playback.playSong,
      stopAll: playback.stopAll,
      stop: playback.stop,
      play: playback.play,
    })[kind]();
    seconds += waitMs / 1000;
    await rig.playUntil(seconds);
    const isInFade = (playback.position()?.barProgress ?? 0.5) % 0.99 < 0.01;
    if (waitMs > 100 && !isInFade) shown.push({ seconds, state: playback.store.getState() });
  }
  playback.stop();
  await rig.playUntil(seconds + 0.1);
  const { left } = await rig.render();
  const sources = rig.web.all(FakeSource);
  const leadFrames = sources.flatMap(({ started }) => started?.leadFrames ?? []);
  const sourcesLeft = sources.filter(({ buffer }) => buffer).length;
  return { clips, shown, left, leadFrames, sourcesLeft };
}

const RUNS = fc.sample(fc.array(action, { minLength: 30, maxLength: 30 }), { seed: 1, numRuns: 8 });

describe.each(RUNS.map((actions) => ({ actions })))(
  'after run $# of taps, scene launches and stops',
  ({ actions }) => {
    let run;
    beforeAll(async () => {
      run = await perform(actions);
    });

    it('the pads and the sound agree', () => {
      const bitsShown = ({ state }) =>
        run.clips.reduce(
          (bits, { id }, bit) => bits + (isSounding(playStateOf(state, id)) ? 2 ** bit : 0),
          isSounding(state.song) ? 1 : 0,
        );
      const bitsHeard = ({ seconds }) => Math.round(Math.abs(run.left[framesIn(seconds)]) / UNIT);

      expect(run.shown.map(bitsHeard)).toEqual(run.shown.map(bitsShown));
    });

    it('no column has played two clips', () => {
      const longerThanAFade = 300;
      const steadyBits = new Set();
      for (let frame = longerThanAFade; frame < run.left.length; frame += longerThanAFade) {
        const sample = run.left[frame];
        if (sample === run.left[frame - longerThanAFade]) steadyBits.add(Math.round(sample / UNIT));
      }
      const bitsByColumn = [...steadyBits].flatMap((bits) => [bits % 8, Math.floor(bits / 8)]);

      expect([0, 1, 2, 4]).toEqual(expect.arrayContaining(bitsByColumn));
    });

    it('nothing has clicked', () => {
      const loudestPairFadingIn = ((4 + 32) * UNIT) / framesIn(0.001);

      expect(largestStep(run.left)).toBeLessThan(1.05 * loudestPairFadingIn);
    });

    it('every source was started at least 30 ms ahead', () => {
      expect(Math.min(...run.leadFrames)).toBeGreaterThanOrEqual(framesIn(0.03));
    });

    it('Stop has left no source behind', () => {
      expect(run.sourcesLeft).toBe(0);
    });
  },
);
