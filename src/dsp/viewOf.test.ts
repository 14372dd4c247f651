import * as fc from 'fast-check';

import { viewOf } from './viewOf';

test('a view covers the frames that subarray would, also of a view and past the end', () => {
  const samples = Float32Array.from({ length: 12 }, (_, frame) => frame).subarray(2, 10);
  const frame = fc.integer({ min: 0, max: 12 });
  fc.assert(
    fc.property(frame, fc.option(frame, { nil: undefined }), (start, end) => {
      expect([...viewOf(samples, start, end)]).toEqual([...samples.subarray(start, end)]);
    }),
    { seed: 1 },
  );
});

test('writing to a view changes the samples', () => {
  const samples = new Float32Array(4);
  viewOf(samples, 1, 3).fill(1);

  expect([...samples]).toEqual([0, 1, 1, 0]);
});
