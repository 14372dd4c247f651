import { freeSpaceRefusal } from './freeSpace';

const GB = 1e9;

test('1.2 times the size is enough room', () => {
  expect(freeSpaceRefusal({ sizeBytes: GB, downloadedBytes: 0 }, 1.2 * GB)).toBeNull();
});

test('the refusal names the shortfall, rounded up to a tenth of a GB', () => {
  const refusal = freeSpaceRefusal({ sizeBytes: GB, downloadedBytes: 0 }, 0.79 * GB);

  expect(refusal).toBe('Free 0.5 GB to download the model');
});

test('bytes already downloaded need no more room', () => {
  expect(freeSpaceRefusal({ sizeBytes: GB, downloadedBytes: 0.5 * GB }, 0.7 * GB)).toBeNull();
});
