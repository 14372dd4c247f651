import type { Page } from '@playwright/test';

import { button, createProject, fillPads, skipSetup } from '@/e2e/helpers/app';
import { drag, pointOn, type Point } from '@/e2e/helpers/pointer';

import type { WalkThrough } from './scene';

async function push(page: Page, slider: string, by: Point): Promise<void> {
  const from = await pointOn(page.getByRole('slider', { name: slider }));
  await drag(page, from, { x: from.x + by.x, y: from.y + by.y });
}

export const walkThrough: WalkThrough = async (page, capture) => {
  await skipSetup(page);
  await createProject(page);
  await page.getByRole('tab', { name: 'Mixer' }).click();
  await capture('mixer-silent');

  await page.getByRole('tab', { name: 'Grid' }).click();
  await fillPads(page, 0, [0, 1, 2, 3, 4, 7]);
  await page.getByTestId('scene-0').click();
  await page.getByRole('tab', { name: 'Mixer' }).click();
  await page.getByRole('switch', { name: 'Mute Lead' }).click();
  await capture('mixer');

  await page.getByRole('switch', { name: 'Solo Bass' }).click();
  await page.getByRole('radio', { name: 'Waveform' }).click();
  await capture('mixer-solo');

  await push(page, 'Master volume', { x: 0, y: 150 });
  await push(page, 'Drums pan', { x: -60, y: 0 });
  await push(page, 'Bass duck depth', { x: 90, y: 0 });
  const sidebarButton = button(page, 'Show projects');
  if (await sidebarButton.isVisible()) await sidebarButton.click();
  await capture('mixer-crowded');
};
