import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A point half way down an element, and this share of the way across it. */
export async function pointOn(target: Locator, share = 0.5): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on screen`);
  return { x: box.x + box.width * share, y: box.y + box.height / 2 };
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

type Touch = (
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  ...fingers: Point[]
) => Promise<unknown>;

/** For several fingers at once. Each call lists all that are down, in the order they came down. */
export async function touchScreen(page: Page): Promise<Touch> {
  const browser = await page.context().newCDPSession(page);
  return (type, ...fingers) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map((finger, id) => ({ id, ...finger })),
    });
}
