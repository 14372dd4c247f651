import { excludeFromBackup } from '@/modules/backup-exclusion';

import { createDeviceDocuments } from './documents';

jest.mock('@/modules/backup-exclusion', () => ({ excludeFromBackup: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///Documents' },
  Directory: jest.fn((...parts) => ({ uri: parts.join('/'), create() {} })),
}));

test('the folder that holds the projects is kept out of iCloud backups', () => {
  createDeviceDocuments();

  expect(excludeFromBackup).toHaveBeenCalledWith('file:///Documents/Padbloom');
});
