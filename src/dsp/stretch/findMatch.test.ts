import { buildLoop, toneLoop } from '@/test/loops';

import { findMatch } from './findMatch';

const PASSAGE = { startFrame: 5000, frames: 500 };

it('finds a place that is a whole number of cycles away', () => {
  expect(findMatch(toneLoop(6000, 100), PASSAGE, 3800, 4200)).toBe(5000 - 2 * 480);
});

it('reads a bounded number of samples in a tail that dies away to nothing', () => {
  const { left, right } = buildLoop(6000, (frame) => Math.exp(-frame / 40));
  let reads = 0;
  const counted = new Proxy(left, {
    get(samples, frame) {
      reads += 1;
      if (reads > 100_000) throw new Error('The search does not end.');
      return samples[frame];
    },
  });

  expect(() => findMatch({ left: counted, right }, PASSAGE, 0, 3840)).not.toThrow();
});
