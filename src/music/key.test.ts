import { KEY_ROOTS, isSameKey, keyName, scaleNoteNames, scalePitchClasses } from './key';

test.each([
  ['major', [0, 2, 4, 5, 7, 9, 11]],
  ['minor', [0, 2, 3, 5, 7, 8, 10]],
])('every %s scale has the same steps above its root', (mode, steps) => {
  for (const [tonic, root] of KEY_ROOTS.entries()) {
    expect(scalePitchClasses({ root, mode })).toEqual(steps.map((step) => (tonic + step) % 12));
  }
});

test.each([
  ['D#', 'major', 'E♭ major'],
  ['C#', 'minor', 'C♯ minor'],
  ['A#', 'minor', 'B♭ minor'],
  ['B', 'major', 'B major'],
])('%s %s is written "%s"', (root, mode, name) => {
  expect(keyName({ root, mode })).toBe(name);
});

test('no scale needs a double sharp or a double flat', () => {
  const names = KEY_ROOTS.flatMap((root) =>
    ['major', 'minor'].flatMap((mode) => scaleNoteNames({ root, mode })),
  );
  expect(names.filter((name) => !/^[A-G][♯♭]?$/.test(name))).toEqual([]);
});

test.each([
  ['A', 'minor', true],
  ['A', 'major', false],
  ['C', 'minor', false],
])('%s %s is the same key as A minor: %s', (root, mode, isSame) => {
  expect(isSameKey({ root, mode }, { root: 'A', mode: 'minor' })).toBe(isSame);
});
