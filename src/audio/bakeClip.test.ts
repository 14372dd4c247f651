import * as fc from 'fast-check';

import { METERS } from '@/src/music/meter';
import { barsToFrames } from '@/src/music/time';
import { STRETCHES } from '@/src/project/limits';
import { runToEnd } from '@/src/work/work';
import { hitLoop, toneLoop } from '@/test/loops';
import { onsetFrames } from '@/test/measure/envelope';
import { rmsDb } from '@/test/measure/level';
import { centsBetween, pitchHz } from '@/test/measure/pitch';
import { artefactsDb } from '@/test/measure/purity';
import { seamJumpRatio } from '@/test/measure/seam';

import { bakeClip, bakeKey, needsBaking } from './bakeClip';

const TIMING = { bpm: 120, meter: '4/4' };
const BAR_FRAMES = 96_000;
const CLIP = {
  audioPath: 'takes/one.wav',
  category: 'Drums',
  bars: 1,
  madeIn: { keyRoot: 'A', keyMode: 'minor', bpm: 120 },
  reversed: false,
  stretch: 1,
  stretchMode: 'pitchKept',
  pitchSemitones: 0,
};
const MODES = ['pitchKept', 'tape'];

function bake(original, edits, { timing = TIMING, take = { notes: [] } } = {}) {
  return runToEnd(bakeClip(original, { ...CLIP, ...edits }, take, timing));
}

function expectedHz(hz, { stretch = 1, stretchMode, pitchSemitones = 0 }) {
  return hz * (stretchMode === 'tape' ? stretch : 1) * 2 ** (pitchSemitones / 12);
}

const EVERY_EDIT = STRETCHES.flatMap((stretch) =>
  MODES.flatMap((stretchMode) =>
    [-12, -5, 0, 1, 12].map((pitchSemitones, index) => ({
      stretch,
      stretchMode,
      pitchSemitones,
      reversed: index % 2 === 1,
    })),
  ),
);

describe.each([41, 440])('a %f Hz tone', (hz) => {
  const tone = toneLoop(BAR_FRAMES, hz);

  describe.each(EVERY_EDIT)(
    'at $stretch× $stretchMode, $pitchSemitones st, reversed $reversed',
    (edits) => {
      let baked;
      beforeAll(() => {
        baked = bake(tone, edits);
      });

      it('is within 5 cents of its pitch', () => {
        const heardHz = pitchHz(baked, { lowHz: 8 });

        expect(Math.abs(centsBetween(heardHz, expectedHz(hz, edits)))).toBeLessThan(5);
      });

      it('has no click at the seam', () => {
        expect(seamJumpRatio(baked)).toBeLessThan(1.05);
      });
    },
  );
});

describe.each([1000, 10_000])('resampling a %i Hz tone', (hz) => {
  it.each([
    { stretch: 0.5, stretchMode: 'tape' },
    { stretch: 1.5, stretchMode: 'tape' },
    { stretch: 2, stretchMode: 'tape' },
    { pitchSemitones: -7 },
    { pitchSemitones: 1 },
    { pitchSemitones: 11 },
  ])('keeps artefacts under −60 dB at %j', (edits) => {
    expect(artefactsDb(bake(toneLoop(BAR_FRAMES, hz), edits), expectedHz(hz, edits))).toBeLessThan(
      -60,
    );
  });
});

it('leaves no mirror image of a 20 kHz tone at 0.5× tape', () => {
  const baked = bake(toneLoop(BAR_FRAMES, 20_000), { stretch: 0.5, stretchMode: 'tape' });

  expect(artefactsDb(baked, 10_000)).toBeLessThan(-60);
});

it.each([4, 12])(
  'removes a 10 kHz tone that 2× tape and %i st push past hearing',
  (pitchSemitones) => {
    const tone = toneLoop(BAR_FRAMES, 10_000);
    const baked = bake(tone, { stretch: 2, stretchMode: 'tape', pitchSemitones });

    expect(rmsDb(baked) - rmsDb(tone)).toBeLessThan(-60);
  },
);

it('is exact to the frame for any edit, meter and change of tempo', () => {
  const anyBpm = fc.integer({ min: 400, max: 2400 }).map((tenths) => tenths / 10);
  const anyEdits = fc.record({
    stretch: fc.constantFrom(...STRETCHES),
    stretchMode: fc.constantFrom(...MODES),
    pitchSemitones: fc.integer({ min: -12, max: 12 }),
    reversed: fc.boolean(),
  });
  fc.assert(
    fc.property(
      anyEdits,
      fc.constantFrom(...METERS),
      anyBpm,
      anyBpm,
      (edits, meter, madeBpm, bpm) => {
        const original = hitLoop(barsToFrames(1, { bpm: madeBpm, meter }), [0, 20_000]);
        const timing = { bpm, meter };
        const baked = bake(original, { ...edits, madeIn: { bpm: madeBpm } }, { timing });
        const frames = barsToFrames(1 / edits.stretch, timing);

        expect([baked.left.length, baked.right.length]).toEqual([frames, frames]);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

it('keeps its pitch through a change of tempo, in tape mode too', () => {
  const timing = { ...TIMING, bpm: 128 };
  const baked = bake(toneLoop(BAR_FRAMES, 440), { stretchMode: 'tape' }, { timing });

  expect(Math.abs(centsBetween(pitchHz(baked), 440))).toBeLessThan(5);
});

it('pins a swung note that is too quiet to be found by ear', () => {
  const original = toneLoop(BAR_FRAMES, 5000);
  const MARK = 0.515625;
  original.left[7200] = MARK;
  const notes = [0, 1, 2].map((step) => ({ step, lengthSteps: 1, pitch: 42, velocity: 1 }));

  const baked = bake(original, { stretch: 0.5 }, { take: { notes, swing: 0.6 } });

  expect(baked.left.indexOf(MARK)).toBe(14_400);
});

it.each([-12, -3, 7, 12])('leaves hits within 3 ms of their places at %i st', (pitchSemitones) => {
  const hitFrames = [6000, 24_000, 30_000, 66_000];
  const heard = onsetFrames(bake(hitLoop(BAR_FRAMES, hitFrames), { pitchSemitones }));

  expect(heard.map((frame, index) => Math.abs(frame - hitFrames[index]) < 144)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

it('reverses sample for sample', () => {
  const original = hitLoop(BAR_FRAMES, [0]);

  expect(bake(original, { reversed: true }).right.slice(-100).reverse()).toEqual(
    original.right.slice(0, 100),
  );
});

it('leaves the original as it was', () => {
  const original = hitLoop(BAR_FRAMES, [0]);
  const opening = original.left.slice(0, 100);

  bake(original, { reversed: true });

  expect(original.left.slice(0, 100)).toEqual(opening);
});

describe.each([
  ['reverse', { reversed: true }, TIMING],
  ['stretch', { stretch: 2 }, TIMING],
  ['pitch', { pitchSemitones: -1 }, TIMING],
  ['another tempo', {}, { ...TIMING, bpm: 128 }],
])('%s', (_, edits, timing) => {
  it('needs baking', () => {
    expect(needsBaking({ ...CLIP, ...edits }, timing)).toBe(true);
  });

  it('changes the key', () => {
    expect(bakeKey({ ...CLIP, ...edits }, timing)).not.toBe(bakeKey(CLIP, TIMING));
  });
});

describe.each([
  ['gain', { gainDb: -6 }],
  ['tape mode at 1×', { stretchMode: 'tape' }],
])('%s', (_, edits) => {
  it('needs no baking', () => {
    expect(needsBaking({ ...CLIP, ...edits }, TIMING)).toBe(false);
  });

  it('keeps the key', () => {
    expect(bakeKey({ ...CLIP, ...edits }, TIMING)).toBe(bakeKey(CLIP, TIMING));
  });
});
