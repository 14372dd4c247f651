import type { Page } from '@playwright/test';

import { button, createProject, fillPads, hold, pad, skipSetup } from '@/e2e/helpers/app';
import { fillTheDisk } from '@/e2e/helpers/storage';

import type { Capture } from './scene';
import { carryOn, stallTheDisk } from './standStill';

/** Long enough for the playhead to be well into the clip. */
const LISTEN_MS = 2000;
/** Long enough for the next pad to be pre-generated. Stalled half way, it would hold up the queue. */
const PRE_GENERATION_MS = 4000;

async function generateBass(page: Page, capture: Capture): Promise<void> {
  await hold(pad(page, 0, 1));
  await button(page, 'Generate').waitFor();
  await capture('generate-empty');

  await page.getByRole('textbox', { name: 'Prompt' }).fill('dark rolling acid, not too busy');
  await stallTheDisk(page);
  await button(page, 'Generate').click();
  await capture('generate-waiting');
  await carryOn(page);
  await button(page, 'Play variation 2').click();
  await page.waitForTimeout(LISTEN_MS);
  await capture('generate');
  await button(page, 'Use on pad').click();
}

async function waitForPads(page: Page, capture: Capture): Promise<void> {
  await page.waitForTimeout(PRE_GENERATION_MS);
  await stallTheDisk(page);
  for (const col of [2, 3]) await pad(page, 1, col).click();
  await hold(pad(page, 1, 3));
  await capture('generate-pad-queued');
  await button(page, 'Cancel').click();
  await button(page, 'Close').click();

  await hold(pad(page, 1, 2));
  await capture('generate-pad-generating');
  await button(page, 'Cancel').click();
  await button(page, 'Close').click();
  await carryOn(page);
}

async function mistypeVocal(page: Page, capture: Capture): Promise<void> {
  const prompt = page.getByRole('textbox', { name: 'Prompt' });
  await prompt.fill('una voz lejana');
  await button(page, 'Generate').click();
  await page.getByLabel('Results').getByRole('alert').nth(2).waitFor({ timeout: 60_000 });
  await capture('generate-variations-failed');

  await prompt.fill('a breathy choir, far away, '.repeat(12));
  await page.getByRole('textbox', { name: 'Seed' }).fill('1.5');
  await button(page, 'Generate again').click();
  await capture('generate-invalid');
}

export async function walkThrough(page: Page, capture: Capture): Promise<void> {
  await skipSetup(page);
  await createProject(page);
  await fillPads(page, 0, [0, 7]);
  await fillPads(page, 1, [0]);
  await generateBass(page, capture);
  await waitForPads(page, capture);

  await hold(page.getByTestId('scene-0'));
  await page.getByRole('radio', { name: 'Techno' }).click();
  await capture('scene');
  await page.getByRole('radio', { name: 'House' }).click();
  await button(page, 'Close').click();

  await button(page, /^Key and tempo/).click();
  await page.getByRole('textbox', { name: 'BPM' }).fill('128');
  await page.getByRole('radio', { name: 'D', exact: true }).click();
  await button(page, 'Apply').click();
  await capture('key-and-tempo');
  await button(page, 'Done').click();

  await hold(pad(page, 0, 1));
  await button(page, 'Regenerate').waitFor();
  await capture('generate-loaded');
  await button(page, 'Regenerate').click();
  await button(page, 'Undo').waitFor();
  await capture('generate-undo');
  await button(page, 'Undo').click();
  await button(page, 'Close').click();

  await fillTheDisk(page);
  await pad(page, 2, 6).click();
  await button(page, /^Vocal row 3, Failed/).waitFor();
  await hold(pad(page, 2, 6));
  while (await button(page, 'Dismiss').isVisible()) await button(page, 'Dismiss').click();
  await capture('generate-failed');
  await mistypeVocal(page, capture);
}
