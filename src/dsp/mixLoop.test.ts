import * as fc from 'fast-check';

import { total } from '@/src/music/statistics';
import { runToEnd } from '@/src/work/work';

import { mixLoop } from './mixLoop';

const mix = (placements, loopFrames) => [...runToEnd(mixLoop(placements, loopFrames))];

/** The gains are spread evenly from the first frame to the end. */
function placement(samples, startFrame, gains = [1, 1]) {
  const gainLine = gains.map((gain, corner) => ({
    frame: Math.round((corner * samples.length) / (gains.length - 1)),
    gain,
  }));
  return { samples: Float32Array.from(samples), startFrame, gainLine };
}

test('a sound follows its gain line', () => {
  expect(mix([placement([4, 4, 4, 4], 1, [0, 1, 0])], 6)).toEqual([0, 2, 4, 2, 0, 0]);
});

test('a sound that starts early starts at the end of the loop', () => {
  expect(mix([placement([1, 2, 3], -1)], 4)).toEqual([2, 3, 0, 1]);
});

test('a sound longer than the loop comes round onto itself', () => {
  expect(mix([placement([1, 2, 10, 20, 100], 0)], 2)).toEqual([111, 22]);
});

test('a sound shorter than its gain line is repeated', () => {
  const held = { ...placement([0, 0, 0, 0, 0], 0), samples: Float32Array.of(1, 2) };

  expect(mix([held], 6)).toEqual([1, 2, 1, 2, 1, 0]);
});

test('any number of sounds mix to the sum of each one alone', () => {
  const level = fc.integer({ min: 1, max: 8 }).map((eighths) => eighths / 8);
  const anyPlacement = fc
    .tuple(
      fc.array(level, { minLength: 40, maxLength: 200 }),
      fc.integer({ min: -10, max: 99 }),
      fc.oneof(fc.constant([1, 1]), fc.array(level, { minLength: 2, maxLength: 4 })),
    )
    .map((fields) => placement(...fields));
  fc.assert(
    fc.property(fc.array(anyPlacement, { maxLength: 12 }), (placements) => {
      const alone = placements.map((one) => mix([one], 100));
      const errors = mix(placements, 100).map((sample, frame) =>
        Math.abs(sample - total(alone.map((samples) => samples[frame]))),
      );

      expect(Math.max(...errors)).toBeLessThan(1e-5);
    }),
    { seed: 1 },
  );
});
