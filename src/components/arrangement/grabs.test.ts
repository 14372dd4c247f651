import * as fc from 'fast-check';

import { edgeScrollSpeed } from './edgeScroll';
import { partAt, snappedRange } from './grabs';
import { grabAt } from './hitTest';

const range = { startBar: 4, endBar: 8 };
const subject = { kind: 'loop' };

describe('taking hold', () => {
  it.each([
    [3, null],
    [3.5, 'start'],
    [4.5, 'start'],
    [6, 'body'],
    [8.5, 'end'],
    [9, null],
  ])('of bars 4 to 8 at bar %d gives %s', (bar, part) => {
    expect(partAt(range, bar, 32)).toBe(part);
  });

  it('leaves the middle of a very narrow block for moving it', () => {
    expect(partAt(range, 6, 4)).toBe('body');
  });

  const blocks = [
    { id: 'first', col: 0, ...range },
    { id: 'second', col: 0, startBar: 8, endBar: 12 },
  ];
  const spot = (row, bar) => ({ row, bar, barWidth: 32 });

  it('scrolls from a block that is neither selected nor held', () => {
    expect(grabAt({ blocks, selectedId: null, loop: null }, spot(0, 6), false)).toBeNull();
  });

  it('gives the selected block’s handle the room over its neighbour', () => {
    const grab = grabAt({ blocks, selectedId: 'first', loop: null }, spot(0, 8.5), true);
    expect(grab).toMatchObject({ subject: { blockId: 'first' }, part: 'end' });
  });

  it('does not reach the selected block from another lane', () => {
    expect(grabAt({ blocks, selectedId: 'first', loop: null }, spot(1, 6), false)).toBeNull();
  });
});

describe('a dragged range', () => {
  it.each([
    ['body', 6, 8.6, { startBar: 7, endBar: 11 }],
    ['body', 6, -9, { startBar: 0, endBar: 4 }],
    ['start', 4.2, 2, { startBar: 2, endBar: 8 }],
    ['start', 4, 20, { startBar: 7, endBar: 8 }],
    ['end', 8, 0, { startBar: 4, endBar: 5 }],
    ['new', 16.2, 11.9, { startBar: 12, endBar: 16 }],
  ])('held by its %s at %d and taken to %d snaps to %j', (part, atBar, fingerBar, expected) => {
    expect(snappedRange({ subject, part, range, atBar }, fingerBar)).toEqual(expected);
  });

  it('is always at least one whole bar inside the song', () => {
    const anyBar = fc.double({ min: -50, max: 2050, noNaN: true });
    fc.assert(
      fc.property(
        fc.constantFrom('body', 'start', 'end', 'new'),
        anyBar,
        anyBar,
        (part, atBar, fingerBar) => {
          const { startBar, endBar } = snappedRange({ subject, part, range, atBar }, fingerBar);
          return (
            [startBar, endBar].every(Number.isInteger) &&
            0 <= startBar &&
            startBar < endBar &&
            endBar <= 2000
          );
        },
      ),
      { seed: 6, numRuns: 1000 },
    );
  });
});

describe('scrolling at the edges', () => {
  it('goes faster the nearer the finger is to the edge', () => {
    expect(edgeScrollSpeed(995, 500, 1000)).toBeGreaterThan(edgeScrollSpeed(970, 500, 1000));
  });

  it('goes back at the left edge', () => {
    expect(edgeScrollSpeed(5, 500, 1000)).toBeLessThan(0);
  });

  it('does not start just because a block was picked up near an edge', () => {
    expect(edgeScrollSpeed(980, 978, 1000)).toBe(0);
  });
});
