import type { Page } from '@playwright/test';

import { button, pad, skipSetup } from '@/e2e/helpers/app';
import { fillTheDisk } from '@/e2e/helpers/storage';

import { LONGEST_NAME, type Capture, type WalkThrough } from './scene';

async function submitAs(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await button(page, 'Create').click();
  await pad(page, 0, 0).waitFor();
}

async function meetDeadEnds(page: Page, capture: Capture): Promise<void> {
  await page.goto('/project/missing');
  await button(page, 'Try again').waitFor();
  await capture('project-unopened');

  await page.goto('/no/such/screen');
  await button(page, 'Back to projects').waitFor();
  await capture('link-not-found');
}

export const walkThrough: WalkThrough = async (page, capture) => {
  await skipSetup(page);
  await capture('projects-empty');

  await button(page, 'Create project').click();
  await page.getByRole('radio', { name: 'Drum & bass' }).click();
  await capture('new-project');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByRole('textbox', { name: 'BPM' }).fill('300');
  await button(page, 'Create').click();
  await capture('new-project-refused');
  await button(page, 'Close').click();
  await capture('new-project-discard');
  await button(page, 'Keep editing').click();

  await button(page, 'Use 174').click();
  await submitAs(page, 'Night Drive');
  await page.goto('/new-project');
  await submitAs(page, LONGEST_NAME);
  await capture('grid-empty');
  await button(page, /^Launch Scene 1/).click();
  await capture('grid-empty-scene');
  await button(page, 'Dismiss').waitFor({ state: 'hidden' });
  await button(page, 'More').click();
  await capture('project-menu');
  await button(page, 'Delete').click();
  await capture('project-delete');

  await page.goto('/');
  await button(page, 'Actions for Night Drive').waitFor();
  await capture('projects');
  await button(page, 'Actions for Night Drive').click();
  await button(page, 'Duplicate').click();
  await button(page, 'Actions for Night Drive').click();
  await button(page, 'Rename').click();
  await capture('project-rename');

  await page.goto('/new-project');
  await button(page, 'Create').waitFor();
  await fillTheDisk(page);
  await button(page, 'Create').click();
  await capture('new-project-failed');

  await meetDeadEnds(page, capture);
};
