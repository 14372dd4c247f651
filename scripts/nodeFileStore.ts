import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from '@/src/storage/fileStore';

function sizeOf(location: string): number | null {
  const stats = fs.statSync(location, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.size ?? null;
  return fs
    .readdirSync(location)
    .reduce((total, name) => total + (sizeOf(join(location, name)) ?? 0), 0);
}

/** Real files for scripts. The calls block, as the phone's do, so timings include them. */
function createNodeFileStore(root: string): FileStore {
  const locate = (path: string): string => join(root, path);

  function prepare(path: string): string {
    fs.mkdirSync(dirname(locate(path)), { recursive: true });
    return locate(path);
  }

  return {
    readBytes: async (path) => new Uint8Array(fs.readFileSync(locate(path))),
    readText: async (path) => fs.readFileSync(locate(path), 'utf8'),
    write: async (path, contents) => fs.writeFileSync(prepare(path), contents),
    append: async (path, bytes) => fs.appendFileSync(prepare(path), bytes),
    rename: async (from, to) => fs.renameSync(locate(from), prepare(to)),
    copyFile: async (from, to) => fs.copyFileSync(locate(from), prepare(to)),
    remove: async (path) => fs.rmSync(locate(path), { recursive: true, force: true }),
    list: async (folder) => (fs.existsSync(locate(folder)) ? fs.readdirSync(locate(folder)) : []),
    sizeBytes: async (path) => sizeOf(locate(path)),
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
    uri: (path) => pathToFileURL(locate(path)).href,
  };
}

export async function withTemporaryFiles<Result>(
  job: (files: FileStore) => Promise<Result>,
): Promise<Result> {
  const folder = fs.mkdtempSync(join(tmpdir(), 'padbloom-'));
  try {
    return await job(createNodeFileStore(folder));
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}
