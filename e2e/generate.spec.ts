import { expect, test } from '@playwright/test';

import { button, createProject, hold, pad, skipSetup } from './helpers/app';
import { listenToOutput, outputPeak } from './helpers/output';

test('a prompted variation is heard, and then put on its pad', async ({ page }) => {
  await listenToOutput(page);
  await skipSetup(page);
  await createProject(page);

  await hold(pad(page, 0, 1));
  await page.getByRole('textbox', { name: 'Prompt' }).fill('dark acid');
  await button(page, 'Generate').click();
  await button(page, 'Play variation 2').click();
  await expect.poll(() => outputPeak(page)).toBeGreaterThan(0.02);

  await button(page, 'Use on pad').click();
  await expect(pad(page, 0, 1)).toHaveAccessibleName(/^Bass row 1, Loaded, .*acid/i);
  await expect.poll(() => outputPeak(page)).toBeLessThan(0.001);
});
