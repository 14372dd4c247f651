import { expect, test, type Page } from '@playwright/test';

import { button, createProject, fillPads, pad } from './helpers/app';
import { listenToOutput, outputPeak } from './helpers/output';

async function playModelBass(page: Page) {
  await page.goto('/');
  await button(page, 'Download').click();
  await expect(page.getByText('Ready')).toBeVisible();
  await button(page, 'Continue').click();
  await createProject(page);
  await fillPads(page, 0, [1]);
  await page.getByTestId('scene-0').click();
}

test('the downloaded model makes a clip that plays', async ({ page }) => {
  await listenToOutput(page);

  await playModelBass(page);

  await expect.poll(() => outputPeak(page)).toBeGreaterThan(0.05);
  await pad(page, 0, 1).dblclick();
  await expect(page.getByText(/^Bass · Model · /)).toBeVisible();
});

test('the model is all that the app asks the network for', async ({ page, baseURL }) => {
  const requested = new Set();
  page.on('request', (request) => {
    const { origin, pathname, protocol } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== baseURL)
      requested.add(`${request.method()} ${pathname}`);
  });

  await playModelBass(page);

  expect([...requested]).toEqual(['HEAD /primary', 'GET /primary']);
});
