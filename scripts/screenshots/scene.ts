import type { Page } from '@playwright/test';

/** Saves what is on screen under this name. */
export type Capture = (name: string) => Promise<void>;

/** Each `*.scenes.ts` file in this folder exports one as `walkThrough`. It gets a fresh install. */
export type WalkThrough = (page: Page, capture: Capture) => Promise<void>;

export const LONGEST_NAME = 'A slow Sunday morning sketch with the window open, take five';
