import { expect, test } from '@playwright/test';

import { button, createProject, fillPads, hold, pad, skipSetup } from './helpers/app';
import { listenToOutput, outputPeak } from './helpers/output';
import { drag, pointOn } from './helpers/pointer';

test.beforeEach(async ({ page }) => {
  await listenToOutput(page);
  await skipSetup(page);
  await createProject(page);
  await fillPads(page, 0, [1]);
  await hold(pad(page, 0, 1));
  await button(page, 'Edit clip').click();
});

test('a drag past the end of the pitch slider gives an octave', async ({ page }) => {
  const pitch = page.getByRole('slider', { name: 'Pitch' });
  await pitch.hover();

  await drag(page, await pointOn(pitch), await pointOn(pitch, 1.1));

  await expect(pitch).toHaveAttribute('aria-valuetext', '+12 st');
});

test('a stretched clip is heard, with its playhead moving', async ({ page }) => {
  await page.getByRole('radio', { name: '0.5× · 8 bars' }).click();

  await button(page, 'Play clip').click();

  await expect.poll(() => outputPeak(page)).toBeGreaterThan(0.01);
  const playheadX = async () => (await pointOn(page.getByTestId('clip-playhead'))).x;
  const startX = await playheadX();
  await expect.poll(playheadX).not.toBe(startX);
});

test('a duplicate keeps the edits of its clip', async ({ page }) => {
  await page.getByRole('radio', { name: '0.5× · 8 bars' }).click();

  await button(page, 'Duplicate').click();
  await button(page, 'Copy to Bass in row 2').click();

  await expect(pad(page, 1, 1)).toHaveAccessibleName(/Loaded.*8 bars/);
});
