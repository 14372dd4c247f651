import { button } from '@/e2e/helpers/app';

import type { WalkThrough } from './scene';

export const walkThrough: WalkThrough = async (page, capture) => {
  await page.goto('/');
  await button(page, 'Download').waitFor();
  await capture('setup');

  await page.route(/\/(primary|mirror)$/, (route) => route.abort());
  await button(page, 'Download').click();
  await button(page, 'Retry').waitFor();
  await capture('setup-failed');

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await page.getByText(/[3-9]\d%/).waitFor();
  await page.context().setOffline(true);
  await capture('setup-waiting');

  await button(page, 'Continue').click();
  await button(page, /^Model download/).click();
  await capture('settings-downloading');

  await page.context().setOffline(false);
  await button(page, 'Delete model').waitFor();
  await capture('settings');

  await button(page, 'Credits').click();
  await capture('credits');
};
