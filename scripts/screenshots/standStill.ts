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

/** No write ever ends, so a clip stays in the making however fast the machine is. */
export async function stallTheDisk(page: Page): Promise<void> {
  await page.evaluate(
    `Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set() {} }); undefined`,
  );
}
