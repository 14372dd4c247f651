import { File, Paths } from 'expo-file-system';

import { StorageFullError } from '@/src/storage/fileStore';

import { createDeviceFileStore } from './fileStore';

jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: {}, Paths: {} }));

function appendFailing(message, freeBytes) {
  Paths.availableDiskSpace = freeBytes;
  const writeBytes = () => {
    throw new Error(message);
  };
  File.mockImplementation(() => ({ exists: true, open: () => ({ writeBytes, close() {} }) }));
  return createDeviceFileStore({ uri: 'file:///data/' }).append('model.part', new Uint8Array(1));
}

test('Android’s full disk is recognised though the system’s reserve is still free', async () => {
  await expect(appendFailing('No space left on device', 134e6)).rejects.toThrow(StorageFullError);
});

test('iOS’s full disk is recognised in any language', async () => {
  await expect(appendFailing('Nicht genügend Speicher', 1e6)).rejects.toThrow(StorageFullError);
});

test('another failure keeps its own message', async () => {
  await expect(appendFailing('I/O error', 8e9)).rejects.toThrow('I/O error');
});
