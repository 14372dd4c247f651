import * as fc from 'fast-check';

import { runToEnd } from '@/src/work/work';
import { buildLoop, hitLoop, sineAt, toneLoop } from '@/test/loops';
import { onsetFrames } from '@/test/measure/envelope';
import { peak, peakDb, rmsDb } from '@/test/measure/level';
import { centsBetween, pitchHz } from '@/test/measure/pitch';
import { bandShare } from '@/test/measure/spectrum';

import { loopSlice } from '../loopSlice';
import { createSilence } from '../stereoAudio';
import { stretchLoop } from './stretchLoop';

const BAR_FRAMES = 96_000;
const STEP_FRAMES = 6000;
const THREE_MS_FRAMES = 144;
const SPEEDS = [0.5, 120 / 128, 128 / 120, 1.5, 2];
/** From 240 to 40 BPM at 0.5×, and from 60 to 240. */
const EXTREME_SPEEDS = [1 / 12, 4];

function stretch(loop, speed, { noteFrames = [], isPitched = false } = {}) {
  const frames = loop.left.length;
  const noteStarts = noteFrames.map((frame) => frame / frames);
  return runToEnd(stretchLoop(loop, Math.round(frames / speed), { noteStarts, isPitched }));
}

/** The level of each half-overlapping window, all the way round the loop. */
function levelsDb(loop, windowFrames) {
  const hopFrames = windowFrames / 2;
  return Array.from({ length: loop.left.length / hopFrames }, (_, index) =>
    rmsDb(loopSlice(loop, index * hopFrames, index * hopFrames + windowFrames)),
  );
}

const spread = (values) => Math.max(...values) - Math.min(...values);

function expectHitsAt(loop, frames) {
  const heard = onsetFrames(loop, { thresholdDb: -15, gapFrames: 240 });
  expect(heard).toHaveLength(frames.length);
  heard.forEach((frame, index) =>
    expect(Math.abs(frame - frames[index])).toBeLessThan(THREE_MS_FRAMES),
  );
}

describe.each([...SPEEDS, ...EXTREME_SPEEDS])('drums at %f times the speed', (speed) => {
  const noteFrames = [0.1, 2, 3.3, 4, 7, 8, 9, 10.5, 14, 15].map((step) => step * STEP_FRAMES);
  const drums = hitLoop(BAR_FRAMES, noteFrames);
  const places = noteFrames.map((frame) => frame / speed);

  it('keep every hit within 3 ms of its place, and double none', () => {
    expectHitsAt(stretch(drums, speed, { noteFrames }), places);
  });

  it('keep hits that have no note, such as echoes, in place too', () => {
    expectHitsAt(stretch(drums, speed), places);
  });

  it('keep the first 5 ms of a hit sample for sample', () => {
    const { left } = stretch(drums, speed, { noteFrames });
    const attack = drums.left.subarray(noteFrames[5], noteFrames[5] + 240);
    const start = left.indexOf(attack[0]);

    expect(left.subarray(start, start + 240)).toEqual(attack);
  });
});

describe.each(SPEEDS)('at %f times the speed', (speed) => {
  const chordHz = [220, 261.5, 329.5, 392];
  const chord = toneLoop(BAR_FRAMES, ...chordHz);

  it('a snare’s tail dies away without swelling again', () => {
    const noteFrames = [0, 2 * STEP_FRAMES];
    const snares = stretch(hitLoop(4 * STEP_FRAMES, noteFrames, 2400), speed, { noteFrames });
    const tail = levelsDb(snares, 960).slice(0, (2 * STEP_FRAMES) / speed / 480 - 2);
    const swells = tail.map((level, index) => level - Math.min(...tail.slice(0, index + 1)));

    expect(Math.max(...swells)).toBeLessThan(3);
  });

  it('a held chord keeps its level within 1.5 dB', () => {
    expect(spread(levelsDb(stretch(chord, speed), 4800))).toBeLessThan(1.5);
  });

  it('each note of a chord keeps its pitch within 5 cents', () => {
    const stretched = stretch(chord, speed);

    for (const hz of chordHz) {
      const heardHz = pitchHz(stretched, { lowHz: hz - 15, highHz: hz + 15 });
      expect(Math.abs(centsBetween(heardHz, hz))).toBeLessThan(5);
    }
  });

  it('tied notes on a 41 Hz bass keep their pitch within 5 cents', () => {
    const noteFrames = [0, 2, 4, 6, 8, 10, 12, 14].map((step) => step * STEP_FRAMES);
    const stretched = stretch(toneLoop(BAR_FRAMES, 41), speed, { noteFrames, isPitched: true });

    expect(Math.abs(centsBetween(pitchHz(stretched), 41))).toBeLessThan(5);
  });

  it('a bass held under other hits has no holes', () => {
    const noteFrames = Array.from({ length: 16 }, (_, step) => step * STEP_FRAMES);
    const stretched = stretch(toneLoop(BAR_FRAMES, 52.5), speed, { noteFrames });

    expect(spread(levelsDb(stretched, 914))).toBeLessThan(4);
  });

  it('a bass held under other hits gains no clicks', () => {
    const noteFrames = Array.from({ length: 16 }, (_, step) => step * STEP_FRAMES);
    const stretched = stretch(toneLoop(BAR_FRAMES, 52.5), speed, { noteFrames });

    expect(bandShare(stretched, 500, Infinity)).toBeLessThan(1e-5);
  });

  it('a steep swell keeps its crest within 4 dB', () => {
    const swell = buildLoop(BAR_FRAMES, (frame) =>
      frame < 90_000 ? sineAt(frame, 440) * Math.exp((frame - 90_000) / 4800) : 0,
    );

    expect(peakDb(stretch(swell, speed))).toBeGreaterThan(-4);
  });

  it('a short note does not sound again after it has ended', () => {
    const noteFrames = [0, 4, 8, 12].map((step) => step * STEP_FRAMES);
    const staccato = buildLoop(BAR_FRAMES, (frame) =>
      frame % 24_000 < 9600 ? sineAt(frame, 440) : 0,
    );

    expectHitsAt(
      stretch(staccato, speed, { noteFrames, isPitched: true }),
      noteFrames.map((frame) => frame / speed),
    );
  });
});

it('cuts both channels at the same places, so that the stereo image holds', () => {
  const { left } = toneLoop(BAR_FRAMES, 220, 277);
  const stretched = stretch({ left, right: left.map((sample) => sample / 2) }, 0.5);

  expect(
    peak(stretched.left.map((sample, frame) => sample / 2 - stretched.right[frame])),
  ).toBeLessThan(1e-6);
});

it('leaves silence silent', () => {
  expect(peak(stretch(createSilence(BAR_FRAMES), 0.5))).toBe(0);
});

it('fills every frame, wherever the notes fall and whatever the ratio', () => {
  const steady = buildLoop(24_000, () => 0.5);
  const anyNotes = fc.array(fc.integer({ min: -500, max: 24_500 }), { maxLength: 60, size: 'max' });
  const anyFrames = fc.integer({ min: 1000, max: 240_000 });
  fc.assert(
    fc.property(anyNotes, anyFrames, fc.boolean(), (noteFrames, frames, isPitched) => {
      const { left } = stretch(steady, 24_000 / frames, { noteFrames, isPitched });

      expect(left).toHaveLength(frames);
      expect(peak(left.map((sample) => sample - 0.5))).toBeLessThan(1e-4);
    }),
    { seed: 1 },
  );
});
