import * as fc from 'fast-check';

import { toneLoop } from '@/test/loops';

import { isSilent, SILENT_LEVEL } from './silence';

test('what is left of a sound that has died away is a rest', () => {
  expect(isSilent(new Float32Array(1000).fill(SILENT_LEVEL / 2), 0, 1000)).toBe(true);
});

test('a millisecond of sound is found wherever it starts', () => {
  const blip = toneLoop(49, 440).left.subarray(1);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999 }), (startFrame) => {
      const samples = new Float32Array(1100);
      samples.set(blip, startFrame);

      expect(isSilent(samples, 0, 1000)).toBe(false);
    }),
    { seed: 1 },
  );
});
