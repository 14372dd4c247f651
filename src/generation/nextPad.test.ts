import { buildClip, buildProject } from '@/test/builders';

import { likelyNextPad } from './nextPad';

/** One string a row, with an x for each clip. */
function gridOf(...rows) {
  const document = buildProject();
  const clips = rows.flatMap((marks, row) =>
    [...marks].flatMap((mark, col) => (mark === 'x' ? buildClip(document, { row, col }) : [])),
  );
  return { ...document, clips };
}

const FULL = 'xxxxxxxx';

test('it is the first empty pad of the row, from the left', () => {
  expect(likelyNextPad(gridOf('', 'x.x..x'), { row: 1, col: 5 })).toEqual({ row: 1, col: 1 });
});

test('under a full row it is the column last touched', () => {
  expect(likelyNextPad(gridOf(FULL), { row: 0, col: 5 })).toEqual({ row: 1, col: 5 });
});

test('if that pad is taken, the scan goes on from there', () => {
  expect(likelyNextPad(gridOf(FULL, '.....xxx'), { row: 0, col: 5 })).toEqual({ row: 2, col: 0 });
});

test('after the last row comes the first', () => {
  const grid = gridOf(...Array(7).fill(''), FULL);
  expect(likelyNextPad(grid, { row: 7, col: 2 })).toEqual({ row: 0, col: 2 });
});

test('a full grid has none', () => {
  expect(likelyNextPad(gridOf(...Array(8).fill(FULL)), { row: 3, col: 3 })).toBeUndefined();
});
