import { encodePart } from '@/src/model/encoding/part';

import { countBaseline } from './countedBaseline';

/** One Bass note in a bar of A minor. */
function bassBar(degree, pitch, step = 0) {
  const notes = [{ step, lengthSteps: 4, pitch, velocity: 1 }];
  const setting = {
    origin: 'band',
    category: 'Bass',
    meter: '4/4',
    chords: [{ degree, shape: 'triad' }],
  };
  return { setting, frames: encodePart('Bass', notes, { root: 'A', mode: 'minor' }, 16).frames };
}

const roots = [bassBar(0, 33), bassBar(3, 38)];
const lossOf = countBaseline(Array(50).fill(roots).flat(), roots);

test('what it has always seen costs almost nothing', () => {
  expect(lossOf(bassBar(0, 33))).toBeLessThan(0.01);
});

test('it knows the chord', () => {
  expect(lossOf(bassBar(3, 33))).toBeGreaterThan(3);
});

test('it knows the place in the bar', () => {
  expect(lossOf(bassBar(0, 33, 5))).toBeGreaterThan(3);
});
