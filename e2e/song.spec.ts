import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { rmsDb } from '@/test/measure/level';
import { readWav } from '@/test/readWav';

import { button, createProject, fillPads, openExport, skipSetup } from './helpers/app';
import { carry, drag, pointOn, tapAt, touchScreen } from './helpers/pointer';
import { block, loopStripAt } from './helpers/timeline';

test.beforeEach(async ({ page }) => {
  await skipSetup(page);
  await createProject(page, { name: '50% #1 夜', bpm: 120 });
  await fillPads(page, 0, [0, 1]);
  await page.getByRole('tab', { name: 'Arrange' }).click();
  await expect(page.getByText('Drag scenes here to build a song')).toBeVisible();
});

test('a scene is dragged in, resized, looped and exported as a WAV file', async ({ page }) => {
  await drag(
    page,
    await pointOn(button(page, 'Add Scene 1')),
    await pointOn(page.getByTestId('timeline'), 0.01),
  );

  const bass = block(page, 'Bass', '1–4');
  await tapAt(page, await pointOn(bass));
  await drag(page, await pointOn(bass, 1), await pointOn(bass, 2));

  const longBass = block(page, 'Bass', '1–8');
  await drag(
    page,
    await loopStripAt(page, await pointOn(longBass, 0.25)),
    await loopStripAt(page, await pointOn(longBass, 1)),
  );
  await expect(page.getByLabel('Loop region, bars 3–8')).toBeVisible();

  await openExport(page);
  await page.getByRole('radio', { name: 'Loop region' }).click();
  await page.getByRole('radio', { name: '44.1 kHz' }).click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Export mixdown').click();

  const download = await downloading;
  const wav = readWav(await readFile(await download.path()));
  expect(download.suggestedFilename()).toBe('50% #1 夜.wav');
  expect(wav.left.length).toBe(12 * 44_100);
  expect(rmsDb(wav.left.subarray(-4 * 44_100))).toBeGreaterThan(-40);
});

test('holding a scene at the edge scrolls the timeline on', async ({ page }) => {
  const timeline = page.getByTestId('timeline');
  await carry(page, await pointOn(button(page, 'Add Scene 1')), await pointOn(timeline, 0.3));
  const edge = await pointOn(timeline, 0.995);
  await page.mouse.move(edge.x, edge.y, { steps: 8 });

  await expect(timeline.getByText(/^bars ([5-9]\d|\d{3,})–/)).toBeVisible();
});

test.describe('with two hands', () => {
  test.use({ hasTouch: true });

  test('a thumb on the tray leaves the block under the other hand where it is', async ({
    page,
  }) => {
    const touch = await touchScreen(page);
    await button(page, 'Add Scene 1').click();
    const finger = await pointOn(block(page, 'Bass', '1–4'));
    const thumb = await pointOn(button(page, 'Add Scene 1'), 0.9);

    await touch('touchStart', finger);
    await page.getByTestId('timeline').getByText('bars 1–4').waitFor();
    await touch('touchStart', finger, thumb);
    for (const lift of [10, 20, 30])
      await touch('touchMove', finger, { ...thumb, y: thumb.y - lift });
    await touch('touchEnd');

    await page
      .getByTestId('timeline')
      .getByText(/^bars /)
      .waitFor({ state: 'hidden' });
    await expect(block(page, 'Bass', '1–4')).toBeVisible();
  });

  test('switching the tray lets go of the card that is being carried', async ({ page }) => {
    const timeline = page.getByTestId('timeline');
    await carry(page, await pointOn(button(page, 'Add Scene 1')), await pointOn(timeline, 0.3));
    await timeline.getByText(/^bars /).waitFor();

    await page.getByRole('radio', { name: 'Clips' }).tap();

    await expect(page.getByText('Drag scenes here to build a song')).toBeVisible();
  });
});
