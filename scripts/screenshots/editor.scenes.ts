import type { Page } from '@playwright/test';

import { button, createProject, fillPads, hold, pad, skipSetup } from '@/e2e/helpers/app';
import { drag, pointOn } from '@/e2e/helpers/pointer';

import type { Capture } from './scene';
import { carryOn, stallTheDisk } from './standStill';

/** Long enough for the playhead to be well into the clip. */
const LISTEN_MS = 2500;

const LONG_PROMPT =
  'warm, jazzy electric piano, like the last set of the night in a half-empty bar, not too busy';

async function promptMelody(page: Page): Promise<void> {
  await hold(pad(page, 0, 3));
  await page.getByRole('textbox', { name: 'Prompt' }).fill(LONG_PROMPT);
  await button(page, 'Generate').click();
  await button(page, 'Use on pad').click();
}

export async function walkThrough(page: Page, capture: Capture): Promise<void> {
  await skipSetup(page);
  await createProject(page);
  await fillPads(page, 0, [0, 1]);
  await fillPads(page, 1, [0, 7]);

  await promptMelody(page);
  await hold(pad(page, 0, 3));
  await button(page, 'Edit clip').click();
  await button(page, 'Play clip').click();
  await page.waitForTimeout(LISTEN_MS);
  await capture('clip-editor');

  for (const name of [/^1\.5×/, 'Tape', 'Reverse']) await page.getByRole('radio', { name }).click();
  const pitch = page.getByRole('slider', { name: 'Pitch' });
  await pitch.scrollIntoViewIfNeeded();
  await drag(page, await pointOn(pitch), await pointOn(pitch, 0.3));
  await capture('clip-editor-edited');

  await stallTheDisk(page);
  await button(page, 'Regenerate').click();
  await capture('clip-regenerating');
  await carryOn(page);
  await button(page, 'Undo').waitFor();
  await capture('clip-undo');
  await button(page, 'Undo').click();

  await button(page, 'Rename').click();
  await capture('clip-rename');
  await button(page, 'Cancel').click();

  await button(page, 'Delete').click();
  await capture('clip-delete');
  await button(page, 'Cancel').click();

  await button(page, 'Duplicate').click();
  await capture('clip-duplicate');
  await button(page, /^Copy to Bass in row 1/).click();
  await capture('clip-replace');
}
