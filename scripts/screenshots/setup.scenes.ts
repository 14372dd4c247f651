import type { Page } from '@playwright/test';

import { button, createProject } from '@/e2e/helpers/app';

import { reportNoFreeSpace, reportRealFreeSpace } from './freeSpace';
import { LONGEST_NAME, type Capture, type WalkThrough } from './scene';

async function failToDownload(page: Page, capture: Capture): Promise<void> {
  await reportNoFreeSpace(page);
  await button(page, 'Download').click();
  await page.getByText(/^Free .* to download/).waitFor();
  await capture('setup-no-room');
  await reportRealFreeSpace(page);

  await page.route(/\/(primary|mirror)$/, (route) => route.abort());
  await button(page, /^(Download|Retry)$/).click();
  await page.getByText('Source: mirror').waitFor();
  await button(page, 'Retry').waitFor();
  await capture('setup-failed');
  await page.unrouteAll();
}

export const walkThrough: WalkThrough = async (page, capture) => {
  await page.goto('/');
  await button(page, 'Download').waitFor();
  await capture('setup');

  await failToDownload(page, capture);
  await button(page, 'Retry').click();
  await page.getByText(/[3-9]\d%/).waitFor();
  await page.context().setOffline(true);
  await capture('setup-waiting');
  await button(page, 'Pause').click();
  await capture('setup-paused');
  await button(page, 'Resume').click();

  await button(page, 'Continue').click();
  await createProject(page, { name: LONGEST_NAME });
  await capture('grid-downloading');
  await button(page, /^Model download/).click();
  await capture('settings-downloading');

  await page.context().setOffline(false);
  await button(page, 'Delete model').waitFor();
  await capture('settings');
  await button(page, 'Delete model').click();
  await capture('settings-delete-model');
  await button(page, 'Cancel').click();
  await page.getByText(/^Padbloom \d/).scrollIntoViewIfNeeded();
  await capture('settings-end');

  await button(page, 'Credits').click();
  await capture('credits');

  await page.goto('/setup');
  await page.getByText('Ready').waitFor();
  await capture('setup-ready');
};
