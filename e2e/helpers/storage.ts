import type { Page } from '@playwright/test';

/** Every write fails from now until the page is reloaded. */
export async function fillTheDisk(page: Page): Promise<void> {
  await page.evaluate(`IDBObjectStore.prototype.put = () => {
    throw new DOMException('No room', 'QuotaExceededError');
  }; undefined`);
}

/** Empties every stored file whose path contains this. */
export async function damageFiles(page: Page, pathPart: string): Promise<void> {
  await page.evaluate(`new Promise((resolve) => {
    indexedDB.open('padbloom-documents').onsuccess = (opened) => {
      const files = opened.target.result.transaction('files', 'readwrite').objectStore('files');
      files.transaction.oncomplete = () => resolve();
      files.getAllKeys().onsuccess = (listed) => {
        for (const path of listed.target.result) {
          if (path.includes(${JSON.stringify(pathPart)})) files.put([], path);
        }
      };
    };
  })`);
}
