import { measureControls } from './controls';
import { encodePart } from './part';

/** Two bars of 4/4 over A minor, from notes written as [step, pitch]. */
function measureLine(...line) {
  const notes = line.map(([step, pitch]) => ({ step, pitch, lengthSteps: 1, velocity: 1 }));
  const part = encodePart('Lead', notes, { root: 'A', mode: 'minor' }, 32);
  return measureControls(part, '4/4', [{ degree: 0, shape: 'triad' }]);
}

test('density is the share of steps that are struck', () => {
  expect(measureLine([0, 69], [8, 69], [16, 69], [24, 69]).density).toEqual([4 / 32, 0, 0, 0, 0]);
});

test('syncopation tells offbeat eighths from the sixteenths between them', () => {
  expect(measureLine([0, 69], [2, 69], [6, 69], [7, 69])).toMatchObject({
    offbeats: 0.5,
    sixteenths: 0.25,
  });
});

test('a bar with the same rhythm and one of two pitches changed is a part echo', () => {
  const { form } = measureLine([0, 69], [3, 72], [16, 69], [19, 76]);
  expect(form[1].echoes[0]).toEqual({ rhythm: 1, notes: 0.5 });
});

test('a line that stops on the second degree does not end on the chord', () => {
  expect(measureLine([0, 69], [16, 71]).endsOnChord).toBe(false);
});
