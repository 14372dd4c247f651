import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { chromiumOptions } from '@/e2e/helpers/chromium';

const ICON_PIXELS = 1024;
/** Android crops an adaptive icon to a shape within its middle two thirds. */
const ADAPTIVE = 'scale: 0.68;';

const ICON_STYLES = {
  icon: 'color: white; background: radial-gradient(#24242c, #0a0a0d);',
  'icon-foreground': `${ADAPTIVE} color: white;`,
  'icon-monochrome': `${ADAPTIVE} filter: brightness(0) invert(1);`,
  'splash-light': `${ADAPTIVE} color: black;`,
};

/** Draws every icon and splash image in assets/ from bloom.svg. */
async function main(): Promise<void> {
  const bloom = readFileSync('assets/bloom.svg', 'utf8');
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: ICON_PIXELS, height: ICON_PIXELS } });
  for (const [name, style] of Object.entries(ICON_STYLES)) {
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; ${style} }</style>${bloom}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
