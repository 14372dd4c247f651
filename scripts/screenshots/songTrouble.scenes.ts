import type { Page } from '@playwright/test';

import {
  button,
  createProject,
  fillPads,
  hold,
  openExport,
  pad,
  skipSetup,
} from '@/e2e/helpers/app';
import { pointOn, tapAt } from '@/e2e/helpers/pointer';

import { LONGEST_NAME, type Capture, type WalkThrough } from './scene';
import { carryOn, exportStemsPartWay } from './standStill';

const SCENE_REPEATS = 4;

async function saveLongestName(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_NAME);
  await button(page, 'Save').click();
}

async function nameSceneAndBass(page: Page): Promise<void> {
  await hold(page.getByTestId('scene-0'));
  await saveLongestName(page);
  await hold(pad(page, 0, 1));
  await button(page, 'Edit clip').click();
  await button(page, 'Rename').click();
  await saveLongestName(page);
  await button(page, 'Close').click();
}

async function arrange(page: Page, capture: Capture): Promise<void> {
  await button(page, /^Record/).click();
  await page.getByTestId('scene-0').click();
  await page.getByRole('tab', { name: 'Arrange' }).click();
  await button(page, 'Finish recording').waitFor();
  await capture('arrangement-recording');
  await button(page, 'Stop').click();

  await page.getByRole('tab', { name: 'Mixer' }).click();
  await page.getByRole('switch', { name: 'Mute Drums' }).click();
  await page.getByRole('switch', { name: 'Solo Bass' }).click();
  await page.getByRole('tab', { name: 'Arrange' }).click();
  for (let count = 0; count < SCENE_REPEATS; count += 1)
    await button(page, `Add ${LONGEST_NAME}`).click();
  await button(page, 'Go to start').click();
  await tapAt(page, await pointOn(button(page, /^Bass: .*, bars? 1(–\d+)?$/), 0.2));
  await capture('arrangement-longest-name');
}

async function askAboutBlocks(page: Page, capture: Capture): Promise<void> {
  await page.getByRole('tab', { name: 'Grid' }).click();
  await hold(pad(page, 0, 1));
  await capture('generate-longest-name');
  await button(page, 'Regenerate').click();
  await capture('generate-question');
  await button(page, 'Cancel').click();
  await button(page, 'Close').click();
}

async function failToExport(page: Page, capture: Capture): Promise<void> {
  await openExport(page);
  await capture('export-notes');

  await page.getByRole('radio', { name: 'Stems' }).click();
  await exportStemsPartWay(page);
  await button(page, 'Close').click();
  await capture('export-stop');

  // The preview keeps whatever is written in a Blob.
  await page.evaluate("Blob = function () { throw new Error('Input/output error'); }; undefined");
  await carryOn(page);
  await page.getByText(/^Nothing was exported/).waitFor();
  await capture('export-failed');
}

/** A song with nothing to build from, with the longest names, and with an export that fails. */
export const walkThrough: WalkThrough = async (page, capture) => {
  await skipSetup(page);
  await createProject(page, { name: LONGEST_NAME, bpm: 60 });
  await page.getByRole('tab', { name: 'Arrange' }).click();
  await capture('arrangement-no-clips');
  await button(page, 'Open the grid').click();

  await fillPads(page, 0, [0, 1, 2]);
  await nameSceneAndBass(page);
  await arrange(page, capture);
  await askAboutBlocks(page, capture);
  await failToExport(page, capture);
};
