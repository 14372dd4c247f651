import { expect, test, type Page } from '@playwright/test';

import { createProject, fillPads, skipSetup } from './helpers/app';
import { listenToOutput, outputPeak } from './helpers/output';
import { touchScreen } from './helpers/pointer';
import { takeRenders, watchRenders } from './helpers/renders';

const DRUMS_COL = 0;
const PAD_COL = 4;

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await watchRenders(page);
  await listenToOutput(page);
  await skipSetup(page);
});

async function waitForScopeToMove(page: Page) {
  const trace = page.getByTestId('scope').locator('path');
  const pictures = new Set();
  const countPictures = async () => pictures.add(await trace.getAttribute('d')).size;
  await expect.poll(countPictures, { intervals: [100] }).toBeGreaterThan(5);
}

async function openMixerWithDrums(page: Page) {
  await createProject(page);
  await fillPads(page, 0, [DRUMS_COL]);
  await page.getByTestId('scene-0').click();
  await page.getByRole('tab', { name: 'Mixer' }).click();
  await waitForScopeToMove(page);
}

/** Puts a finger on each fader and pulls them down together, without letting go. */
async function pullDown(page: Page, names: string[], points: number) {
  const touch = await touchScreen(page);
  const fingers = [];
  for (const name of names) {
    const box = (await page.getByLabel(`${name} volume`).boundingBox())!;
    fingers.push({ x: box.x + box.width / 2, y: box.y + 20 });
  }
  await touch('touchStart', ...fingers);
  for (let moved = 20; moved <= points; moved += 20)
    await touch('touchMove', ...fingers.map(({ x, y }) => ({ x, y: y + moved })));
}

test('the sound follows a fader before the finger lifts', async ({ page }) => {
  await openMixerWithDrums(page);
  await expect.poll(() => outputPeak(page)).toBeGreaterThan(0.05);

  await pullDown(page, ['Drums'], 300);

  await expect.poll(() => outputPeak(page)).toBeLessThan(0.0001);
});

test('two fingers move two faders, and no other strip renders again', async ({ page }) => {
  await openMixerWithDrums(page);
  await takeRenders(page);

  await pullDown(page, ['Bass', 'Pad'], 100);

  await expect(page.getByTestId('strip-Bass')).toContainText(/−\d+\.\d dB/);
  await expect(page.getByTestId('strip-Pad')).toContainText(/−\d+\.\d dB/);
  expect((await takeRenders(page)).testIds.sort()).toEqual(['strip-Bass', 'strip-Pad']);
});

test('the scope moves with no React render', async ({ page }) => {
  // The transport's counter renders on every beat, so the sound is a 48-second audition instead.
  await createProject(page, { bpm: 40 });
  await fillPads(page, 0, [PAD_COL]);
  await page.getByRole('tab', { name: 'Mixer' }).click();
  await waitForScopeToMove(page);
  await takeRenders(page);

  await waitForScopeToMove(page);

  expect((await takeRenders(page)).commits).toBe(0);
});

test('on a phone the strips scroll and the master stays', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await createProject(page);
  await page.getByRole('tab', { name: 'Mixer' }).click();
  await page.getByTestId('strip-Drums').getByRole('heading').hover();
  await expect(page.getByTestId('strip-Perc')).not.toBeInViewport();

  await page.mouse.wheel(1000, 0);

  await expect(page.getByTestId('strip-Perc')).toBeInViewport();
  await expect(page.getByTestId('strip-Master')).toBeInViewport();
});

test('on a small phone a whole strip is in view', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await createProject(page);

  await page.getByRole('tab', { name: 'Mixer' }).click();

  await expect(page.getByTestId('strip-Bass')).toBeInViewport({ ratio: 1 });
});

test('on a small phone Mute and Solo take taps all over 44 points', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await createProject(page);
  await page.getByRole('tab', { name: 'Mixer' }).click();

  for (const name of ['Mute Drums', 'Solo Drums', 'Solo Perc']) {
    const toggle = page.getByRole('switch', { name });
    await toggle.tap({ position: { x: 1, y: 1 } });
    await expect(toggle).toBeChecked();
    await toggle.tap({ position: { x: 43, y: 43 } });
    await expect(toggle).not.toBeChecked();
  }
});
