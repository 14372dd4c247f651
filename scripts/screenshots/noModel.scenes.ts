import { button } from '@/e2e/helpers/app';

import type { WalkThrough } from './scene';

const MODEL_ADDRESSES = /http:\/\/[\d.:]+\/(primary|mirror)/g;

/** A build that was given no address for the model. Expo writes those into the app's bundle. */
export const walkThrough: WalkThrough = async (page, capture) => {
  await page.route(/index\.ts\.bundle/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace(MODEL_ADDRESSES, '') });
  });
  await page.goto('/setup');
  await page.getByText('Not in this build').waitFor();
  await capture('setup-not-in-build');

  await button(page, 'Continue').click();
  await button(page, 'Settings').click();
  await capture('settings-not-in-build');
};
