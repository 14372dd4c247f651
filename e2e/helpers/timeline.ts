import type { Locator, Page } from '@playwright/test';

import { button } from './app';

interface Point {
  x: number;
  y: number;
}

/** A block, by its column and the bars that it covers, such as "1–4". */
export function block(page: Page, category: string, bars: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${category}: .*, bars? ${bars}$`) });
}

/** A point half way down an element, and this share of the way across it. */
export async function pointOn(target: Locator, share = 0.5): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on screen`);
  return { x: box.x + box.width * share, y: box.y + box.height / 2 };
}

export async function loopStripAt(page: Page, { x }: Point): Promise<Point> {
  return { x, y: (await pointOn(page.getByTestId('loop-strip'))).y };
}

export async function tapAt(page: Page, { x, y }: Point): Promise<void> {
  await page.mouse.click(x, y);
}

/** Leaves the button down, so that the caller can look before letting go. */
export async function carry(page: Page, from: Point, to: Point): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 16 });
}

export async function drag(page: Page, from: Point, to: Point): Promise<void> {
  await carry(page, from, to);
  await page.mouse.up();
}

/** On a phone, Export is in the top bar's menu. */
export async function openExport(page: Page): Promise<void> {
  if (!(await button(page, 'Export').isVisible())) await button(page, 'More').click();
  await page
    .getByLabel('Export', { exact: true })
    .or(page.getByText('Export', { exact: true }))
    .last()
    .click();
}
