import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import { StorageFullError, type FileStore } from '@/src/storage/fileStore';

/** A file is the list of pieces appended to it, so that appending never copies what is there. */
type Pieces = Blob[];

async function namingFullDisk(change: Promise<void>): Promise<void> {
  try {
    await change;
  } catch (error) {
    const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
    throw isFull ? new StorageFullError() : error;
  }
}

/** Files in IndexedDB, by path, so that projects survive a reload. */
export function createBrowserFileStore(name: string): FileStore {
  const database = createStore(name, 'files');

  async function pathsAt(path: string): Promise<string[]> {
    const paths = await keys<string>(database);
    return paths.filter((other) => other === path || other.startsWith(`${path}/`));
  }

  async function read(path: string): Promise<Blob> {
    const pieces = await get<Pieces>(path, database);
    if (!pieces) throw new Error(`No such file: ${path}`);
    return new Blob(pieces);
  }

  function store(path: string, kept: Pieces, added: string | Uint8Array | Blob): Promise<void> {
    return namingFullDisk(set(path, [...kept, new Blob([added as BlobPart])], database));
  }

  return {
    readBytes: async (path) => new Uint8Array(await (await read(path)).arrayBuffer()),
    readText: async (path) => (await read(path)).text(),
    write: (path, contents) => store(path, [], contents),
    append: async (path, bytes) => store(path, (await get<Pieces>(path, database)) ?? [], bytes),
    copyFile: async (from, to) => store(to, [], await read(from)),
    async rename(from, to) {
      const paths = await pathsAt(from);
      const files = await getMany<Pieces>(paths, database);
      await setMany(
        paths.map((path, index) => [to + path.slice(from.length), files[index]]),
        database,
      );
      await delMany(paths, database);
    },
    remove: async (path) => delMany(await pathsAt(path), database),
    async list(folder) {
      const paths = await pathsAt(folder);
      return [...new Set(paths.map((path) => path.slice(folder.length + 1).split('/')[0]))];
    },
    async sizeBytes(path) {
      const files = await getMany<Pieces | undefined>(await pathsAt(path), database);
      return files.length === 0 ? null : new Blob(files.flatMap((pieces) => pieces ?? [])).size;
    },
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    uri: (path) => path,
  };
}
