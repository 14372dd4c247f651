import { createProject, fillPads, skipSetup } from '@/e2e/helpers/app';

import type { WalkThrough } from './scene';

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
};
