import { TOP_LANE } from '@/src/model/encoding/frame';

import { allowOnly, createBias } from './bias';

test('allowing no value at all is refused', () => {
  expect(() => allowOnly(createBias(), TOP_LANE, [])).toThrow('nothing to choose from');
});
