import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import { StorageFullError } from '@/src/storage/fileStore';

/** A file is the list of pieces appended to it, so that appending never copies what is there. */
export type Pieces = Blob[];

/** Where the browser keeps files, by path. */
export interface Shelf {
  paths(): Promise<string[]>;
  get(paths: string[]): Promise<(Pieces | undefined)[]>;
  put(files: [path: string, pieces: Pieces][]): Promise<void>;
  remove(paths: string[]): Promise<void>;
}

/** Survives a reload. */
export function createDatabaseShelf(name: string): Shelf {
  const database = createStore(name, 'files');
  return {
    paths: () => keys<string>(database),
    get: (paths) => getMany(paths, database),
    put: (files) =>
      setMany(files, database).catch((error: unknown) => {
        const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
        throw isFull ? new StorageFullError() : error;
      }),
    remove: (paths) => delMany(paths, database),
  };
}

/** For exports, which need not survive one, and whose hundreds of appends are slow in IndexedDB. */
export function createMemoryShelf(): Shelf {
  const shelf = new Map<string, Pieces>();
  return {
    paths: async () => [...shelf.keys()],
    get: async (paths) => paths.map((path) => shelf.get(path)),
    put: async (files) => files.forEach(([path, pieces]) => shelf.set(path, pieces)),
    remove: async (paths) => paths.forEach((path) => shelf.delete(path)),
  };
}
