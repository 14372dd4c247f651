import { copyInto } from './copyInto';

test.each([
  [-4, [0, 0, 0, 0]],
  [-1, [2, 3, 0, 0]],
  [0, [1, 2, 3, 0]],
  [2, [0, 0, 1, 2]],
  [5, [0, 0, 0, 0]],
])('three samples copied to frame %i leave %j', (frame, expected) => {
  const target = new Float32Array(4);
  copyInto(target, Float32Array.of(1, 2, 3), frame);

  expect([...target]).toEqual(expected);
});
