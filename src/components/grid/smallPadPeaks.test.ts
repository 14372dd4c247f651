import { CATEGORIES } from '@/src/music/categories';

import { smallPadPeaks } from './smallPadPeaks';

const PEAKS = [1, 0.2, 0.8, 0.4];
const twoBarsOf = (category) => ({ col: CATEGORIES.indexOf(category), bars: 2 });

test('a small pad shows one bar of a groove', () => {
  expect(smallPadPeaks(PEAKS, twoBarsOf('Drums'))).toEqual([1, 0.2]);
});

test('a small pad shows the whole of a sweep', () => {
  expect(smallPadPeaks(PEAKS, twoBarsOf('FX'))).toEqual(PEAKS);
});
