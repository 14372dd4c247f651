import type { FileStore } from '@/src/storage/fileStore';

import type { Pieces, Shelf } from './shelves';

export function createBrowserFileStore(shelf: Shelf): FileStore {
  async function pathsAt(path: string): Promise<string[]> {
    const paths = await shelf.paths();
    return paths.filter((other) => other === path || other.startsWith(`${path}/`));
  }

  async function read(path: string): Promise<Blob> {
    const [pieces] = await shelf.get([path]);
    if (!pieces) throw new Error(`No such file: ${path}`);
    return new Blob(pieces);
  }

  function store(path: string, kept: Pieces, added: string | Uint8Array | Blob): Promise<void> {
    return shelf.put([[path, [...kept, new Blob([added as BlobPart])]]]);
  }

  return {
    readBytes: async (path) => new Uint8Array(await (await read(path)).arrayBuffer()),
    readText: async (path) => (await read(path)).text(),
    write: (path, contents) => store(path, [], contents),
    async append(path, bytes) {
      const [kept = []] = await shelf.get([path]);
      await store(path, kept, bytes);
    },
    copyFile: async (from, to) => store(to, [], await read(from)),
    async rename(from, to) {
      const paths = await pathsAt(from);
      const files = await shelf.get(paths);
      await shelf.put(
        paths.map((path, index) => [to + path.slice(from.length), files[index] ?? []]),
      );
      await shelf.remove(paths);
    },
    remove: async (path) => shelf.remove(await pathsAt(path)),
    async list(folder) {
      const paths = await pathsAt(folder);
      return [...new Set(paths.map((path) => path.slice(folder.length + 1).split('/')[0]))];
    },
    async sizeBytes(path) {
      const files = await shelf.get(await pathsAt(path));
      return files.length === 0 ? null : new Blob(files.flatMap((pieces) => pieces ?? [])).size;
    },
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    uri: (path) => path,
  };
}
