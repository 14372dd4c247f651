import type { Page } from '@playwright/test';

/** Whatever looks for room before it starts finds none. Writes still work. */
export async function reportNoFreeSpace(page: Page): Promise<void> {
  await page.evaluate('navigator.storage.estimate = async () => ({ quota: 0 }); undefined');
}

export async function reportRealFreeSpace(page: Page): Promise<void> {
  await page.evaluate('delete navigator.storage.estimate');
}
