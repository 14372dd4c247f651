import { button } from '@/e2e/helpers/app';
import { scriptMidi } from '@/e2e/helpers/midi';

import type { WalkThrough } from './scene';

export const walkThrough: WalkThrough = async (page, capture) => {
  await scriptMidi(page);
  await page.goto('/controllers');
  await page.getByText('No controllers connected').waitFor();
  await capture('controllers-empty');

  await page.evaluate("plugIn('Launchpad MK2'); plugIn('Keystation 49')");
  await button(page, 'Test, Launchpad MK2').click();
  await page.evaluate("sendMidi('Launchpad MK2', [0x90, 72, 127])");
  await capture('controllers');
};
