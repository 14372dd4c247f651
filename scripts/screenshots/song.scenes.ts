import type { Page } from '@playwright/test';

import { button, createProject, fillPads, openExport, skipSetup } from '@/e2e/helpers/app';
import { carry, drag, pointOn, tapAt } from '@/e2e/helpers/pointer';
import { block, loopStripAt } from '@/e2e/helpers/timeline';

import { reportNoFreeSpace } from './freeSpace';
import type { Capture, WalkThrough } from './scene';
import { carryOn, exportStemsPartWay } from './standStill';

async function exportStems(page: Page, capture: Capture): Promise<void> {
  await openExport(page);
  await page.getByRole('radio', { name: 'Stems' }).click();
  await capture('export');

  await page.getByRole('radio', { name: 'Loop region' }).click();
  await exportStemsPartWay(page);
  await capture('export-running');
  await button(page, 'Cancel').click();
  await carryOn(page);
  await page.getByText(/^Export cancelled/).waitFor();
  await capture('export-cancelled');

  await button(page, 'Export stems').click();
  await page.getByText('Ready to share').waitFor({ timeout: 120_000 });
  await capture('export-done');
}

/** The preview shares a file by downloading it from an object URL. */
async function failToShare(page: Page, capture: Capture): Promise<void> {
  await page.evaluate(
    "URL.createObjectURL = () => { throw new Error('No app can open these files'); }; undefined",
  );
  await button(page, 'Share').click();
  await page.getByText(/^Sharing did not work/).waitFor();
  await capture('export-share-failed');
  await button(page, 'Close').click();
}

export const walkThrough: WalkThrough = async (page, capture) => {
  await skipSetup(page);
  await createProject(page);
  await fillPads(page, 0, [0, 1, 4, 5, 7]);
  await fillPads(page, 1, [0, 1, 2, 3, 4, 6, 7]);
  await fillPads(page, 2, [1, 2, 3, 5]);

  await openExport(page);
  await capture('export-empty');
  await button(page, 'Open the arrangement').click();
  await capture('arrangement-empty');

  await button(page, 'Add Scene 1').click();
  await carry(
    page,
    await pointOn(button(page, 'Add Scene 2'), 0.2),
    await pointOn(block(page, 'Bass', '1–8'), 1.06),
  );
  await capture('arrangement-dragging');
  await page.mouse.up();

  await button(page, 'Add Scene 3').click();
  await button(page, 'Add Scene 1').click();
  await page.getByRole('radio', { name: 'Clips' }).click();
  await button(page, 'Go to start').click();
  await capture('arrangement-clips');

  await page.getByRole('radio', { name: 'Scenes' }).click();
  const groove = block(page, 'Drums', '9–16');
  await drag(
    page,
    await loopStripAt(page, await pointOn(groove, 0)),
    await loopStripAt(page, await pointOn(groove, 1)),
  );
  await tapAt(page, await pointOn(block(page, 'Bass', '1–8')));
  await button(page, 'Play song from playhead').click();
  await capture('arrangement');
  await button(page, 'Stop the song').click();

  await exportStems(page, capture);
  await failToShare(page, capture);

  await reportNoFreeSpace(page);
  await openExport(page);
  await page.getByText(/^Free .* to export/).waitFor();
  await capture('export-no-room');
};
