import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { StorageFullError, type FileStore } from '@/src/storage/fileStore';

/** A write that fails with less than this to spare failed for lack of room. */
const NEARLY_FULL_BYTES = 50_000_000;

/**
 * iOS translates its errors, so there the free space decides. Android counts the system's own
 * reserve as free, so there the error's words do.
 */
function isFullDisk(error: unknown): boolean {
  return /ENOSPC|No space left/.test(String(error)) || Paths.availableDiskSpace < NEARLY_FULL_BYTES;
}

async function namingFullDisk(change: () => void | Promise<void>): Promise<void> {
  try {
    await change();
  } catch (error) {
    throw isFullDisk(error) ? new StorageFullError() : error;
  }
}

function withParent<Entry extends File | Directory>(entry: Entry): Entry {
  entry.parentDirectory.create({ intermediates: true, idempotent: true });
  return entry;
}

/**
 * Goes through a handle because, on a full disk, `File.write` writes short without a word on
 * Android, and its append raises an exception that JavaScript cannot catch on iOS.
 */
function appendBytes(file: File, bytes: Uint8Array): void {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export function createDeviceFileStore(root: Directory): FileStore {
  // The library's own joining leaves brackets and the like unescaped, which Android then refuses.
  const uri = (path: string): string =>
    root.uri + path.split('/').map(encodeURIComponent).join('/');
  const fileAt = (path: string): File => new File(uri(path));
  const folderAt = (path: string): Directory => new Directory(uri(path));

  function entryAt(path: string): File | Directory | null {
    const { exists, isDirectory } = Paths.info(uri(path));
    if (!exists) return null;
    return isDirectory ? folderAt(path) : fileAt(path);
  }

  return {
    uri,
    readBytes: (path) => fileAt(path).bytes(),
    readText: (path) => fileAt(path).text(),
    write: (path, contents) =>
      namingFullDisk(() => {
        entryAt(path)?.delete();
        appendBytes(
          fileAt(path),
          typeof contents === 'string' ? new TextEncoder().encode(contents) : contents,
        );
      }),
    append: (path, bytes) => namingFullDisk(() => appendBytes(fileAt(path), bytes)),
    rename: (from, to) =>
      namingFullDisk(() =>
        entryAt(from) instanceof Directory
          ? folderAt(from).move(withParent(folderAt(to)))
          : fileAt(from).move(withParent(fileAt(to))),
      ),
    copyFile: (from, to) => namingFullDisk(() => fileAt(from).copy(withParent(fileAt(to)))),
    remove: async (path) => entryAt(path)?.delete(),
    list: async (folder) =>
      (entryAt(folder) ? folderAt(folder).list() : []).map(({ name }) => name),
    sizeBytes: async (path) => entryAt(path)?.size ?? null,
    freeBytes: async () => Paths.availableDiskSpace,
  };
}
