import { chordName, progressionName } from './chordNames';

const A_MINOR = { root: 'A', mode: 'minor' };

test.each([
  [0, 'triad', 'Am'],
  [0, 'fifth', 'A5'],
  [0, 'add9', 'Am(add9)'],
  [1, 'seventh', 'Bm7♭5'],
  [3, 'ninth', 'Dm9'],
  [5, 'seventh', 'Fmaj7'],
  [6, 'thirteenth', 'G13'],
  [6, 'sus4', 'Gsus4'],
])('in A minor, degree %d as a %s is %s', (degree, shape, name) => {
  expect(chordName({ degree, shape }, A_MINOR)).toBe(name);
});

test('a flat key spells its chords with flats', () => {
  expect(chordName({ degree: 3, shape: 'triad' }, { root: 'D#', mode: 'major' })).toBe('A♭');
});

test('a chord that lasts two bars is named once', () => {
  const chords = [0, 0, 5, 0].map((degree) => ({ degree, shape: 'triad' }));
  expect(progressionName(chords, A_MINOR)).toBe('Am F Am');
});
