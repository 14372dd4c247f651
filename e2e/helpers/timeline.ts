import type { Locator, Page } from '@playwright/test';

import { pointOn, type Point } from './pointer';

/** A block, by its column and the bars that it covers, such as "1–4". */
export function block(page: Page, category: string, bars: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${category}: .*, bars? ${bars}$`) });
}

export async function loopStripAt(page: Page, { x }: Point): Promise<Point> {
  return { x, y: (await pointOn(page.getByTestId('loop-strip'))).y };
}
