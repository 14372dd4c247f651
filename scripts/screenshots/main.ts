import { chromium, type Browser, type ViewportSize } from '@playwright/test';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromiumOptions } from '@/e2e/helpers/chromium';

import { chooseNames, loadNamedFiles } from '../namedFiles';
import { runScript } from '../runScript';

import type { WalkThrough } from './scene';

const SIZES: Record<string, ViewportSize> = {
  tablet: { width: 1194, height: 834 },
  'tablet-upright': { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
  'small-phone': { width: 360, height: 640 },
};
const SCHEMES = ['dark', 'light'];

/** Longer than the app's slowest transition. */
const SETTLE_MS = 400;

interface Shoot {
  url: string;
  out: string;
  size: string;
  scheme: string;
}

async function shoot(
  browser: Browser,
  walkThrough: WalkThrough,
  { url, out, size, scheme }: Shoot,
): Promise<void> {
  const colorScheme = scheme === 'dark' ? 'dark' : 'light';
  const page = await browser.newPage({ baseURL: url, viewport: SIZES[size], colorScheme });
  // Saving a source file would otherwise reload the page half way through.
  await page.routeWebSocket(/.*/, () => undefined);
  await walkThrough(page, async (name) => {
    await page.waitForTimeout(SETTLE_MS);
    const path = join(out, `${name}.${size}.${scheme}.png`);
    await page.screenshot({ path });
    console.log(path);
  });
  await page.close();
}

/** Pictures every screen of a running `npm run dev`, at each size, light and dark. */
runScript(async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      url: { type: 'string', default: 'http://localhost:8081' },
      out: { type: 'string', default: 'out/screenshots' },
      size: { type: 'string', multiple: true, default: [] },
      scheme: { type: 'string', multiple: true, default: [] },
    },
  });
  const scenes = loadNamedFiles<{ walkThrough: WalkThrough }>(__dirname, '.scenes.ts', positionals);
  const browser = await chromium.launch(chromiumOptions());
  for (const [, { walkThrough }] of scenes) {
    for (const size of chooseNames(values.size, Object.keys(SIZES))) {
      for (const scheme of chooseNames(values.scheme, SCHEMES)) {
        await shoot(browser, walkThrough, { ...values, size, scheme });
      }
    }
  }
  await browser.close();
});
