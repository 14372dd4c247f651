import { chromium, type Browser, type ViewportSize } from '@playwright/test';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromiumOptions } from '@/e2e/helpers/chromium';

import { chooseNames, loadNamedFiles } from '../namedFiles';
import { runScript } from '../runScript';

import type { WalkThrough } from './scene';

interface Device {
  viewport: ViewportSize;
  /** The room that its status bar and home bar take. */
  insets: { top: number; bottom: number };
}

const SIZES: Record<string, Device> = {
  tablet: { viewport: { width: 1194, height: 834 }, insets: { top: 24, bottom: 20 } },
  'tablet-upright': { viewport: { width: 834, height: 1194 }, insets: { top: 24, bottom: 20 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  'small-phone': { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 24 } },
};
const SCHEMES = ['dark', 'light'];

/** Longer than the app's slowest transition. */
const SETTLE_MS = 400;
/** The first visit waits for the app to be bundled. */
const PATIENCE_MS = 180_000;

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
  const { viewport, insets } = SIZES[size];
  const page = await browser.newPage({ baseURL: url, viewport, colorScheme });
  page.setDefaultNavigationTimeout(PATIENCE_MS);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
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
