import { chordAtBar, chordPitchClasses } from './chords';
import { KEY_ROOTS } from './key';

const spell = (chord, key) =>
  chordPitchClasses(chord, key)
    .map((tone) => KEY_ROOTS[tone])
    .join(' ');

test.each([
  ['fifth', 'G D'],
  ['triad', 'G B D'],
  ['sus2', 'G A D'],
  ['sus4', 'G C D'],
  ['add9', 'G B D A'],
  ['seventh', 'G B D F'],
  ['ninth', 'G B D F A'],
  ['eleventh', 'G B D F C'],
  ['thirteenth', 'G B F A E'],
])('the %s on the dominant of C major is %s', (shape, tones) => {
  expect(spell({ degree: 4, shape }, { root: 'C', mode: 'major' })).toBe(tones);
});

test("a chord takes its third from the key's mode", () => {
  expect(spell({ degree: 0, shape: 'triad' }, { root: 'C', mode: 'minor' })).toBe('C D# G');
});

test('a progression goes round', () => {
  const chords = [0, 5].map((degree) => ({ degree, shape: 'triad' }));
  expect([0, 1, 2, 7].map((bar) => chordAtBar(chords, bar).degree)).toEqual([0, 5, 0, 5]);
});
