import type { Page } from '@playwright/test';

import { button, createProject, fillPads, hold, pad, skipSetup } from '@/e2e/helpers/app';
import { scriptMidi } from '@/e2e/helpers/midi';
import { damageFiles, fillTheDisk } from '@/e2e/helpers/storage';

import { LONGEST_NAME, type Capture, type WalkThrough } from './scene';

async function crowdTheScene(page: Page, capture: Capture): Promise<void> {
  await hold(page.getByTestId('scene-0'));
  await page.getByRole('textbox', { name: 'Name' }).fill(`${LONGEST_NAME}, again`);
  await button(page, 'Save').click();
  await capture('scene-refused');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_NAME);
  await button(page, 'Save').click();
}

async function changeKey(page: Page, capture: Capture): Promise<void> {
  await button(page, /^Key and tempo/).click();
  await page.getByRole('radio', { name: 'D', exact: true }).click();
  await page.getByRole('textbox', { name: 'BPM' }).fill('17');
  await button(page, 'Apply').click();
  await capture('key-and-tempo-refused');
  await page.getByRole('textbox', { name: 'BPM' }).fill('171.25');
  await button(page, 'Apply').click();
  await capture('key-and-tempo-longest-name');
  await button(page, 'Done').click();
}

async function crowdTheEditor(page: Page, capture: Capture): Promise<void> {
  await hold(pad(page, 0, 1));
  await button(page, 'Edit clip').click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_NAME);
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: /^1\.5×/ }).click();
  await capture('clip-editor-longest-name');
  await button(page, 'Close').click();
}

/** The most that a screen can be asked to hold, and what it shows when storage lets it down. */
export const walkThrough: WalkThrough = async (page, capture) => {
  await scriptMidi(page);
  await skipSetup(page);
  await createProject(page, { name: LONGEST_NAME, bpm: 173.25, choices: ['Drum & bass', '7/8'] });
  await fillPads(page, 0, [1]);
  await capture('grid-first-clip');
  await fillPads(page, 0, [0]);
  await capture('grid-second-clip');

  await fillPads(page, 0, [2]);
  await crowdTheScene(page, capture);
  await changeKey(page, capture);
  await crowdTheEditor(page, capture);

  await page.evaluate("plugIn('APC40 mkII')");
  await capture('grid-badges-and-apc40');

  await fillTheDisk(page);
  await pad(page, 3, 7).click();
  await button(page, /^Perc row 4, Failed/).waitFor();
  await capture('grid-disk-full');
  await hold(page.getByTestId('scene-7'));
  await capture('problem-in-sheet');

  await page.goto('/');
  await button(page, /^Actions for/).waitFor();
  await damageFiles(page, 'manifest.json');
  await page.reload();
  await button(page, 'Actions for Unreadable project').waitFor();
  await capture('projects-unreadable');
};
