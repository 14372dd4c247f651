import { createPadTaps } from './padTaps';

/** Plays touches, each a [down, up] pair in milliseconds, and returns what the pad did. */
function respondTo(touches, { canUndo = true } = {}) {
  const done = [];
  const taps = createPadTaps();
  const responses = {
    tap() {
      done.push('tap');
      return canUndo ? () => done.push('undo') : null;
    },
    onDoubleTap: () => done.push('editor'),
  };
  for (const [downMs, upMs] of touches) {
    taps.touchDown(downMs);
    taps.release(upMs, responses);
  }
  return done;
}

const FIRST = [1000, 1050];

test('a tap acts on release, without waiting for another', () => {
  expect(respondTo([FIRST])).toEqual(['tap']);
});

test('a second tap within 280 ms undoes the first and opens the editor', () => {
  expect(respondTo([FIRST, [1330, 1400]])).toEqual(['tap', 'undo', 'editor']);
});

test('a second tap any later is a tap of its own', () => {
  expect(respondTo([FIRST, [1331, 1400]])).toEqual(['tap', 'tap']);
});

test('a third quick tap undoes nothing more', () => {
  expect(respondTo([FIRST, [1100, 1150], [1200, 1250]])).toEqual(['tap', 'undo', 'editor', 'tap']);
});

test('a tap that fills a pad never starts a double-tap', () => {
  expect(respondTo([FIRST, [1100, 1150]], { canUndo: false })).toEqual(['tap', 'tap']);
});
