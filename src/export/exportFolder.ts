import type { FileStore } from '@/src/storage/fileStore';

/** In the cache, because Android's share sheet can read from nowhere else. */
export const EXPORTS_FOLDER = 'exports';

/** Removes one export's folder, or all of them. Never fails: the next export or launch tries again. */
export async function clearExports(cache: FileStore, folder = EXPORTS_FOLDER): Promise<void> {
  try {
    await cache.remove(folder);
  } catch {
    // Exports can be made again, so nothing of the user's is at stake.
  }
}

/** The free space, with what the last export will give back when the next one starts. */
export async function roomForExportBytes(cache: FileStore): Promise<number> {
  return (await cache.freeBytes()) + ((await cache.sizeBytes(EXPORTS_FOLDER)) ?? 0);
}
