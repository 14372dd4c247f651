import { expect, test, type Page } from '@playwright/test';

import { createProject, fillPads, skipSetup } from './helpers/app';
import { listenToOutput, outputPeak } from './helpers/output';
import { takeRenders, watchRenders } from './helpers/renders';

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await watchRenders(page);
  await listenToOutput(page);
  await skipSetup(page);
  await createProject(page);
  await fillPads(page, 0, [0]);
  await page.getByTestId('scene-0').click();
  await page.getByRole('tab', { name: 'Mixer' }).click();
  await expect.poll(() => outputPeak(page)).toBeGreaterThan(0.05);
});

/** Puts a finger on each fader and pulls them down together, without letting go. */
async function pullDown(page: Page, names: string[], points: number) {
  const fingers = [];
  for (const [id, name] of names.entries()) {
    const box = (await page.getByLabel(`${name} volume`).boundingBox())!;
    fingers.push({ id, x: box.x + box.width / 2, y: box.y + 20 });
  }
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers });
  for (let moved = 20; moved <= points; moved += 20) {
    const touchPoints = fingers.map((finger) => ({ ...finger, y: finger.y + moved }));
    await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
}

test('the sound follows a fader before the finger lifts', async ({ page }) => {
  await pullDown(page, ['Drums'], 300);

  await expect.poll(() => outputPeak(page)).toBeLessThan(0.0001);
});

test('two fingers move two faders, and no other strip renders again', async ({ page }) => {
  await takeRenders(page);

  await pullDown(page, ['Bass', 'Pad'], 100);

  await expect(page.getByTestId('strip-Bass')).toContainText(/−\d+\.\d dB/);
  await expect(page.getByTestId('strip-Pad')).toContainText(/−\d+\.\d dB/);
  expect((await takeRenders(page)).testIds.sort()).toEqual(['strip-Bass', 'strip-Pad']);
});

test('the scope moves with no React render', async ({ page }) => {
  const trace = page.getByTestId('scope').locator('path');
  const pictures = new Set();
  const countPictures = async () => pictures.add(await trace.getAttribute('d')).size;
  await expect.poll(countPictures).toBeGreaterThan(3);
  await takeRenders(page);

  await expect.poll(countPictures).toBeGreaterThan(9);

  expect((await takeRenders(page)).commits).toBe(0);
});
