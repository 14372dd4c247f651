import * as fc from 'fast-check';

import { KIT_PIECES, PERCUSSION_PIECES } from '@/src/music/drumPieces';
import { KEY_MODES, KEY_ROOTS, scalePitchClasses } from '@/src/music/key';

import { decodePart, encodePart } from './part';

const A_MINOR = { root: 'A', mode: 'minor' };
const note = (step, lengthSteps, pitch, more = {}) => ({
  step,
  lengthSteps,
  pitch,
  velocity: 0.75,
  ...more,
});
const roundTrip = (category, notes, key = A_MINOR) =>
  decodePart(encodePart(category, notes, key, 16));

describe('pitched parts', () => {
  test('a line comes back with its rests, lengths and glides', () => {
    const line = [note(0, 3, 69), note(3, 1, 72, { glide: true }), note(8, 8, 64)];
    expect(roundTrip('Lead', line)).toEqual(line);
  });

  test('a chord comes back whole, top note first', () => {
    const chord = [note(2, 2, 67), note(2, 2, 64), note(2, 2, 60), note(2, 2, 57)];
    expect(roundTrip('Melody', chord)).toEqual(chord);
  });

  test('a Bass keeps the lowest note of a chord', () => {
    expect(roundTrip('Bass', [note(0, 4, 40), note(0, 4, 33)])).toEqual([note(0, 4, 33)]);
  });

  test('a Pad goes on holding the voices that do not move', () => {
    const turning = [note(0, 16, 57), note(0, 8, 64), note(8, 8, 67)];
    expect(roundTrip('Pad', turning).slice(2)).toEqual([note(8, 8, 67), note(8, 8, 57)]);
  });

  test('one tune gives the same frames in any key and octave', () => {
    const framesOf = (root, semitones) =>
      encodePart(
        'Lead',
        [note(0, 2, 69 + semitones), note(4, 2, 76 + semitones)],
        { root, mode: 'minor' },
        16,
      ).frames;
    expect(framesOf('C', 15)).toEqual(framesOf('A', 0));
  });

  test('any pitches come back in the key', () => {
    const keys = fc.record({
      root: fc.constantFrom(...KEY_ROOTS),
      mode: fc.constantFrom(...KEY_MODES),
    });
    const lines = fc.array(fc.integer({ min: 30, max: 100 }), { minLength: 1, maxLength: 16 });
    const property = fc.property(keys, lines, (key, pitches) =>
      roundTrip(
        'Lead',
        pitches.map((pitch, step) => note(step, 1, pitch)),
        key,
      ).every(({ pitch }) => scalePitchClasses(key).includes(pitch % 12)),
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('drums', () => {
  test.each([
    ['Drums', KIT_PIECES],
    ['Perc', PERCUSSION_PIECES],
  ])('every piece of %s comes back', (category, pieces) => {
    const hits = Object.values(pieces).map((pitch, step) => note(step, 1, pitch));
    expect(roundTrip(category, hits)).toEqual(hits);
  });

  test('timing comes back to the nearest twentieth of a step', () => {
    const [hit] = roundTrip('Drums', [note(4, 1, KIT_PIECES.snare, { lateSteps: -0.11 })]);
    expect(hit.lateSteps).toBeCloseTo(-0.1);
  });

  test('a roll comes back as its strokes', () => {
    const roll = [note(2, 0.5, KIT_PIECES.closedHat), note(2.5, 0.5, KIT_PIECES.closedHat)];
    expect(roundTrip('Drums', roll)).toEqual(roll);
  });
});
