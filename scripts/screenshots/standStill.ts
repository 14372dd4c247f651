import type { Page } from '@playwright/test';

/** The next bar never comes, so whatever waits for it can be pictured. */
export async function stopTheAudioClock(page: Page): Promise<void> {
  await page.evaluate(`{
    const { get } = Object.getOwnPropertyDescriptor(BaseAudioContext.prototype, 'currentTime');
    let stoppedAt;
    Object.defineProperty(BaseAudioContext.prototype, 'currentTime', {
      get() { return (stoppedAt ??= get.call(this)); },
    });
  } undefined`);
}

/** Writes stop ending, so a clip or an export stays in the making however fast the machine is. */
export async function stallTheDisk(page: Page, { afterWrites = 0 } = {}): Promise<void> {
  await page.evaluate(`{
    const { set } = Object.getOwnPropertyDescriptor(IDBTransaction.prototype, 'oncomplete');
    const released = new Promise((resolve) => (window.releaseTheDisk = resolve));
    let writes = 0;
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', {
      set(finish) {
        writes += 1;
        set.call(this, writes > ${afterWrites} ? () => released.then(finish) : finish);
      },
    });
  } undefined`);
}

export async function releaseTheDisk(page: Page): Promise<void> {
  await page.evaluate('releaseTheDisk()');
}
