import { expect, test } from '@playwright/test';

import { button, createProject, fillPads, hold, pad, skipSetup } from './helpers/app';
import { listenToOutput, outputPeak } from './helpers/output';
import { pointOn, touchScreen } from './helpers/pointer';

const AUDIBLE = 0.02;
const SILENT = 0.0001;

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await listenToOutput(page);
  await skipSetup(page);
  await createProject(page);
  await fillPads(page, 0, [0, 1]);
});

test('a scene of fresh clips is heard until Stop', async ({ page }) => {
  // Fresh clips are auditioned once. What follows the silence can only be the scene.
  await expect.poll(() => outputPeak(page)).toBeGreaterThan(AUDIBLE);
  await expect.poll(() => outputPeak(page)).toBeLessThan(SILENT);

  await button(page, /^Launch Scene 1/).click();
  await expect(pad(page, 0, 1)).toHaveAccessibleName(/Playing/);
  await expect.poll(() => outputPeak(page)).toBeGreaterThan(AUDIBLE);

  await button(page, 'Stop').click();
  await expect.poll(() => outputPeak(page)).toBeLessThan(SILENT);
});

test('clips are still there, and still play, after a reload', async ({ page }) => {
  const drums = await pad(page, 0, 0).getAttribute('aria-label');
  await button(page, 'Play').click();
  await expect(page.getByRole('timer')).not.toHaveAccessibleName(/^Bar 1,/);

  await page.reload();
  await expect(pad(page, 0, 0)).toHaveAccessibleName(String(drums));
  await pad(page, 0, 1).click();
  await expect.poll(() => outputPeak(page)).toBeGreaterThan(AUDIBLE);
});

test('two fingers launch two pads at once', async ({ page }) => {
  const touch = await touchScreen(page);
  const fingers = [await pointOn(pad(page, 0, 0)), await pointOn(pad(page, 0, 1))];
  await Promise.all([touch('touchStart', ...fingers), touch('touchEnd')]);
  await expect(pad(page, 0, 0)).toHaveAccessibleName(/Playing/);
  await expect(pad(page, 0, 1)).toHaveAccessibleName(/Playing/);
});

test('a hold and a double-tap open their sheets and launch nothing', async ({ page }) => {
  await hold(pad(page, 0, 0));
  await expect(page).toHaveURL(/generate/);
  await button(page, 'Close').click();

  await pad(page, 0, 0).dblclick({ delay: 30 });
  await expect(page).toHaveURL(/clip/);
  await button(page, 'Close').click();

  await expect(pad(page, 0, 0)).toHaveAccessibleName(/Loaded/);
  await expect(button(page, 'Play')).toBeVisible();
});

test('on a phone a scene’s button shows the name that it was given', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });

  await hold(page.getByTestId('scene-0'));
  await page.getByRole('textbox', { name: 'Name' }).fill('Intro');
  await button(page, 'Save').click();

  await expect(page.getByTestId('scene-0').getByText('Intro')).toBeInViewport({ ratio: 1 });
});
