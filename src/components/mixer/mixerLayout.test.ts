import * as fc from 'fast-check';

import { mixerLayout, STRIP_GAP } from './mixerLayout';

function atAnyWidth(isRight) {
  const property = fc.property(fc.integer({ min: 300, max: 1400 }), (width) =>
    isRight(mixerLayout({ width, height: 700 }), width),
  );
  fc.assert(property, { seed: 8, numRuns: 500 });
}

test('Mute and Solo always have 44 points each', () => {
  atAnyWidth(({ stripWidth }) => {
    expect(Math.round(stripWidth + STRIP_GAP)).toBeGreaterThanOrEqual(88);
  });
});

test('strips that scroll always show part of the next one', () => {
  atAnyWidth(({ stripWidth, masterWidth, scrollsSideways }, width) => {
    fc.pre(scrollsSideways);
    expect((width - masterWidth - STRIP_GAP) % (stripWidth + STRIP_GAP)).toBeGreaterThan(20);
  });
});

test('a small phone, less its system bars, shows whole strips without scrolling down', () => {
  expect(mixerLayout({ width: 354, height: 403 }).scrollsDown).toBe(false);
});
