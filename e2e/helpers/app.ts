import { expect, type Locator, type Page } from '@playwright/test';

/** Past the 400 ms at which a press becomes a hold. */
const HOLD_MS = 700;

interface NewProject {
  name?: string;
  bpm?: number;
  /** The labels of the pills to choose, such as "Lo-fi" and "7/8". */
  choices?: string[];
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function pad(page: Page, row: number, col: number): Locator {
  return page.getByTestId(`pad-${row}-${col}`);
}

export function hold(target: Locator): Promise<void> {
  return target.click({ delay: HOLD_MS });
}

/** Opens a fresh install and skips the model. */
export async function skipSetup(page: Page): Promise<void> {
  await page.goto('/');
  await button(page, 'Skip').click();
}

/** From the empty Projects screen to the new project's grid. */
export async function createProject(
  page: Page,
  { name = 'Night Drive', bpm = 124, choices = [] }: NewProject = {},
): Promise<void> {
  await button(page, 'Create project').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'BPM' }).fill(String(bpm));
  for (const choice of choices)
    await page.getByRole('radio', { name: choice, exact: true }).click();
  await button(page, 'Create').click();
  await pad(page, 0, 0).waitFor();
}

/** Taps empty pads of a row and waits until each has its clip. */
export async function fillPads(page: Page, row: number, cols: number[]): Promise<void> {
  for (const col of cols) await pad(page, row, col).click();
  for (const col of cols) {
    await expect(pad(page, row, col)).toHaveAccessibleName(/Loaded/, { timeout: 60_000 });
  }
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
