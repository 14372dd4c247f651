import { expect } from '@playwright/test';

import { button, createProject, fillPads, pad, skipSetup } from '@/e2e/helpers/app';

import type { WalkThrough } from './scene';
import { stallTheDisk, stopTheAudioClock } from './standStill';

export const walkThrough: WalkThrough = async (page, capture) => {
  await skipSetup(page);
  await createProject(page);
  await fillPads(page, 0, [0, 1, 4, 5, 7]);
  await fillPads(page, 1, [0, 1, 2, 3, 4, 6, 7]);
  await fillPads(page, 2, [0, 1, 2]);
  await button(page, /^Launch Scene 2/).click();
  await expect(page.getByRole('timer')).not.toHaveAccessibleName(/^Bar 1,/, { timeout: 30_000 });
  await capture('grid');

  await button(page, 'Record').click();
  await page.getByRole('tab', { name: 'Mixer' }).click();
  await page.getByRole('switch', { name: 'Mute Bass' }).click();
  await page.getByRole('tab', { name: 'Grid' }).click();
  await button(page, 'Finish recording').waitFor();
  await stopTheAudioClock(page);
  await pad(page, 2, 2).click();
  await stallTheDisk(page);
  for (const col of [5, 6, 3]) await pad(page, 3, col).click();
  await capture('grid-busy');

  if (await button(page, 'Show projects').isVisible()) {
    await button(page, 'Show projects').click();
    await capture('grid-sidebar');
  } else {
    await button(page, 'Projects').click();
    await capture('projects-playing');
  }
};
