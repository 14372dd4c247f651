import * as fc from 'fast-check';

import { CATEGORIES } from '@/src/music/categories';
import { PERCUSSION_PIECES } from '@/src/music/drumPieces';
import { METERS } from '@/src/music/meter';
import { barsToFrames, SAMPLE_RATE_HZ } from '@/src/music/time';
import { decaySeconds, onsetFrames } from '@/test/measure/envelope';
import { peak, rms, rmsDb } from '@/test/measure/level';
import { pitchHz } from '@/test/measure/pitch';
import { seamKinkRatio } from '@/test/measure/seam';
import { bandShare } from '@/test/measure/spectrum';
import { during, note, renderNotes } from '@/test/rendering/renderNotes';

import { VOICES } from './voices/voices';

const { clave } = PERCUSSION_PIECES;
const EVERY_EFFECT = { drive: 0.3, tape: 0.5, chorus: 0.5, delay: 0.5, reverb: 0.5 };

function claveTimesMs(notes, fields) {
  const audio = renderNotes({ voice: 'handPercussion' }, notes, fields);
  return onsetFrames(audio).map((frame) => Math.round((1000 * frame) / SAMPLE_RATE_HZ));
}

function difference(first, second) {
  return peak(first.map((sample, frame) => sample - second[frame]));
}

describe('timing', () => {
  test('swing delays every second sixteenth and leaves the eighths', () => {
    const notes = [0, 1, 4, 7].map((step) => note(step, 1, clave));

    expect(claveTimesMs(notes, { swing: 0.65 })).toEqual([0, 130, 400, 730]);
  });

  test('a late note is played behind its step', () => {
    expect(claveTimesMs([note(4, 1, clave, { lateSteps: 0.2 })])).toEqual([420]);
  });

  test('an early first note is played at the end of the loop', () => {
    expect(claveTimesMs([note(0, 1, clave, { lateSteps: -0.5 })])).toEqual([1550]);
  });

  test('a note held past the end goes on at the start', () => {
    const audio = renderNotes({ voice: 'organ' }, [note(12, 8, 69)]);

    expect(rmsDb(during(audio, 0.1, 0.3))).toBeGreaterThan(rmsDb(during(audio, 1.4, 1.6)) - 2);
  });
});

describe('playing', () => {
  const bass = (notes, sound, fields) =>
    renderNotes({ voice: 'subBass', ...sound }, notes, { category: 'Bass', ...fields });

  test('a glide passes through the pitches between two notes', () => {
    const audio = renderNotes({ voice: 'square', movement: 0 }, [
      note(0, 4, 69),
      note(4, 4, 81, { glide: true }),
    ]);
    const [before, midway, after] = [0.3, 0.43, 0.6].map((seconds) =>
      pitchHz(during(audio, seconds, seconds + 0.02)),
    );

    expect(before).toBeCloseTo(440, -1);
    expect(midway).toBeCloseTo(622, -2);
    expect(after).toBeCloseTo(880, -1);
  });

  test('an accent on the acid bass opens its filter', () => {
    const [plain, accented] = [0.7, 1].map((velocity) =>
      bass([note(1, 1, 45, { velocity })], { voice: 'acidBass' }),
    );

    expect(bandShare(accented, 1500, 20_000)).toBeGreaterThan(2 * bandShare(plain, 1500, 20_000));
  });

  test('a softer note is quieter', () => {
    const audio = bass([note(0, 4, 45, { velocity: 1 }), note(8, 4, 45, { velocity: 0.5 })]);

    expect(rms(during(audio, 0.8, 1.2))).toBeLessThan(rms(during(audio, 0, 0.4)) / 2);
  });

  test('a Bass note cuts off the one before', () => {
    const audio = bass([note(0, 12, 33), note(4, 8, 43)]);

    expect(bandShare(during(audio, 0.5, 1.1), 40, 70)).toBeLessThan(0.001);
  });

  test.each(['organ', 'subBass'])('the first %s note cuts off the last with no kink', (voice) => {
    const kinks = [28, 29, 30, 31, 32, 33].map((lastPitch) =>
      seamKinkRatio(bass([note(0, 2, 33), note(15, 1, lastPitch)], { voice })),
    );

    expect(Math.max(...kinks)).toBeLessThan(1.1);
  });

  test('Bass is mono whatever its voice and effects', () => {
    const { left, right } = bass([note(0, 8, 40)], { voice: 'supersaw', ...EVERY_EFFECT });

    expect(difference(left, right)).toBe(0);
  });

  test.each([33, 34, 35, 36])(
    'a drone on note %i does not dip where the loop comes round',
    (pitch) => {
      const audio = bass([note(0, 64, pitch)], { attack: 0.5 }, { bars: 4, bpm: 120 });

      expect(rmsDb(during(audio, 0.2, 0.4))).toBeGreaterThan(rmsDb(audio) - 1.5);
    },
  );

  test('a long pad note keeps its level from start to end', () => {
    const audio = renderNotes({ voice: 'warmPad', movement: 0 }, [note(0, 64, 61)], {
      bars: 4,
      bpm: 120,
    });
    const levelsDb = Array.from({ length: 60 }, (_, tenth) =>
      rmsDb(during(audio, 1 + tenth / 10, 1.1 + tenth / 10)),
    );

    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(1);
  });

  test('the decay knob lengthens a note', () => {
    const [short, long] = [0.2, 0.8].map((decay) =>
      renderNotes({ voice: 'pluck', decay }, [note(0, 2, 69)]),
    );

    expect(decaySeconds(long)).toBeGreaterThan(1.5 * decaySeconds(short));
  });

  test('the attack knob makes a note swell', () => {
    const audio = renderNotes({ voice: 'organ', attack: 0.5 }, [note(0, 9, 69)]);

    expect(rmsDb(during(audio, 0, 0.05))).toBeLessThan(rmsDb(during(audio, 0.5, 0.6)) - 10);
  });
});

describe('any score', () => {
  const sungWith = (seed) =>
    renderNotes({ voice: 'choir', ...EVERY_EFFECT }, [note(0, 8, 64)], { seed }).left;

  test('sounds the same for the same seed', () => {
    expect(difference(sungWith(1), sungWith(1))).toBe(0);
  });

  test('sounds different for another seed', () => {
    expect(difference(sungWith(1), sungWith(2))).toBeGreaterThan(0.01);
  });

  test('is silent when it has no notes', () => {
    expect(peak(renderNotes({ voice: 'piano', ...EVERY_EFFECT }, []))).toBe(0);
  });

  // A bar is 76,800 frames at the first tempo, and 76,291 at the second.
  test.each([150, 151])('is seamless through every effect at %i BPM', (bpm) => {
    const audio = renderNotes(
      { voice: 'warmPad', brightness: 0.2, ...EVERY_EFFECT },
      [note(8, 14, 57)],
      { bpm },
    );

    expect(seamKinkRatio(audio)).toBeLessThan(1.1);
  });

  const amount = fc.oneof(
    fc.constantFrom(0, 1),
    fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100),
  );
  const anyNotes = fc.array(
    fc.record({
      step: fc.integer({ min: 0, max: 47 }).map((quarters) => quarters / 4),
      lengthSteps: fc.constantFrom(0.01, 0.5, 1, 3, 12, 40),
      pitch: fc.integer({ min: 0, max: 127 }),
      velocity: amount,
      lateSteps: fc.constantFrom(-0.4, 0, 0.4),
      glide: fc.boolean(),
    }),
    { minLength: 1, maxLength: 6 },
  );
  const anySound = fc.record({
    brightness: amount,
    decay: amount,
    attack: amount,
    movement: amount,
    drive: amount,
    tape: amount,
    chorus: amount,
    delay: amount,
    reverb: amount,
  });
  const anyBar = fc.record({
    category: fc.constantFrom(...CATEGORIES),
    meter: fc.constantFrom(...METERS),
    bpm: fc.integer({ min: 200, max: 240 }),
  });

  describe.each(Object.keys(VOICES))('played by %s', (voice) => {
    const seed = Object.keys(VOICES).indexOf(voice);
    const scores = fc.sample(fc.tuple(anySound, anyNotes, anyBar), { seed, numRuns: 3 });
    let loops;

    beforeAll(() => {
      loops = scores.map(([sound, notes, bar]) => renderNotes({ ...sound, voice }, notes, bar));
    });

    test('is exactly a bar long', () => {
      const barFrames = scores.map(([, , bar]) => barsToFrames(1, bar));

      expect(loops.map(({ right }) => right.length)).toEqual(barFrames);
    });

    test('stays in range', () => {
      expect(Math.max(...loops.map(peak))).toBeLessThan(0.35);
    });
  });
});
