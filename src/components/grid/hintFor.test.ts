import { hintFor } from './hintFor';

const clip = (row, changes) => ({ row, state: 'loaded', audioPath: 'take.wav', ...changes });

test.each([
  ['an empty grid', [], /^Tap a pad/],
  ['a grid with only a hidden clip', [clip(0, { isPregenerated: true })], /^Tap a pad/],
  ['the first clip', [clip(0)], /^Tap to play/],
  ['a second clip in its row', [clip(0), clip(0)], /plays its clips together$/],
])('%s gets a hint', (_grid, clips, hint) => {
  expect(hintFor(clips, true)).toMatch(hint);
});

test.each([
  ['a clip that is not ready', [clip(0, { state: 'generating', audioPath: null })]],
  ['a clip that the hint would cover', [clip(3)]],
  ['two clips in different rows', [clip(0), clip(1)]],
  ['three clips', [clip(0), clip(0), clip(0)]],
])('there is no hint for %s', (_grid, clips) => {
  expect(hintFor(clips, true)).toBeNull();
});

test('a player who has launched something is not told how to', () => {
  expect(hintFor([clip(0), clip(0)], false)).toBeNull();
});
