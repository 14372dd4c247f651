import type { Page } from '@playwright/test';

import { button } from '@/e2e/helpers/app';

const IS_EXPORT_PART_WAY = `document.querySelector('[aria-label="Export progress"]')?.ariaValueNow >= 40`;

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

/** No write ends until `carryOn`, so a clip stays in the making however fast the machine is. */
export async function stallTheDisk(page: Page): Promise<void> {
  await page.evaluate(`{
    const { set } = Object.getOwnPropertyDescriptor(IDBTransaction.prototype, 'oncomplete');
    const released = new Promise((resolve) => (window.carryOn = resolve));
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', {
      set(finish) { set.call(this, () => released.then(finish)); },
    });
  } undefined`);
}

/**
 * Starts an export and holds it part of the way until `carryOn`. Between slices of work the preview
 * waits for a message on a new channel, and that message is kept back.
 */
export async function exportStemsPartWay(page: Page): Promise<void> {
  await page.evaluate(`{
    const released = new Promise((resolve) => (window.carryOn = resolve));
    MessageChannel = class extends MessageChannel {
      constructor() {
        super();
        if (!(${IS_EXPORT_PART_WAY})) return;
        const post = this.port2.postMessage.bind(this.port2);
        this.port2.postMessage = (message) => released.then(() => post(message));
      }
    };
  } undefined`);
  await button(page, 'Export stems').click();
  await page.waitForFunction(IS_EXPORT_PART_WAY);
}

export async function carryOn(page: Page): Promise<void> {
  await page.evaluate('carryOn()');
}
