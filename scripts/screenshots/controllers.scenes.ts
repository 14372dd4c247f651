import { button } from '@/e2e/helpers/app';
import { scriptMidi } from '@/e2e/helpers/midi';

import type { WalkThrough } from './scene';

const LONG_DEVICE_NAME = 'Native Instruments Komplete Kontrol S88 MK3 USB MIDI Port 1';

export const walkThrough: WalkThrough = async (page, capture) => {
  await scriptMidi(page);
  await page.goto('/controllers');
  await page.getByText('No controllers connected').waitFor();
  await capture('controllers-empty');

  await page.evaluate("plugIn('Launchpad MK2'); plugIn('Keystation 49')");
  await button(page, 'Test, Launchpad MK2').click();
  await page.evaluate("sendMidi('Launchpad MK2', [0x90, 72, 127])");
  await capture('controllers');

  await page.evaluate("unplug('Launchpad MK2'); unplug('Keystation 49')");
  await page.evaluate("plugIn('APC40 mkII', () => { throw new Error('Busy'); })");
  await page.evaluate(`plugIn('${LONG_DEVICE_NAME}')`);
  await page.getByText('Its lights are not answering').waitFor();
  await button(page, `Test, ${LONG_DEVICE_NAME}`).click();
  await capture('controllers-trouble');

  await page.addInitScript(
    "navigator.requestMIDIAccess = () => Promise.reject(new Error('No MIDI service'))",
  );
  await page.reload();
  await page.getByText('MIDI is not available').waitFor();
  await capture('controllers-unavailable');
};
