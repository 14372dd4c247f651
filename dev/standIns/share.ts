import type { ShareSheet } from '@/src/export/shareSheet';
import type { FileStore } from '@/src/storage/fileStore';

/** A browser has no share sheet, so the files are downloaded. Its cache uses paths as addresses. */
export function createBrowserShare(cache: FileStore): ShareSheet {
  return {
    async open(paths) {
      for (const path of paths) {
        const file = new Blob([await cache.readBytes(path)], { type: 'audio/wav' });
        const link = document.createElement('a');
        link.href = URL.createObjectURL(file);
        link.download = path.slice(path.lastIndexOf('/') + 1);
        link.click();
        URL.revokeObjectURL(link.href);
      }
    },
  };
}
