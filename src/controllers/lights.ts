import type { Category } from '@/src/music/categories';

/** Each colour's index and nominal RGB in the palette that the Launchpads and the APC40 mkII share. */
export const PALETTE = {
  white: { bright: 3, dim: 1, brightRgb: [255, 255, 255], dimRgb: [30, 30, 30] },
  red: { bright: 5, dim: 6, brightRgb: [255, 0, 0], dimRgb: [89, 0, 0] },
  orange: { bright: 9, dim: 10, brightRgb: [255, 84, 0], dimRgb: [89, 29, 0] },
  yellow: { bright: 13, dim: 14, brightRgb: [255, 255, 0], dimRgb: [89, 89, 0] },
  green: { bright: 21, dim: 22, brightRgb: [0, 255, 0], dimRgb: [0, 89, 0] },
  teal: { bright: 33, dim: 34, brightRgb: [0, 255, 153], dimRgb: [0, 89, 53] },
  blue: { bright: 41, dim: 42, brightRgb: [0, 85, 255], dimRgb: [0, 29, 89] },
  indigo: { bright: 49, dim: 50, brightRgb: [84, 0, 255], dimRgb: [25, 0, 100] },
  purple: { bright: 53, dim: 54, brightRgb: [255, 0, 255], dimRgb: [89, 0, 89] },
  pink: { bright: 57, dim: 58, brightRgb: [255, 0, 84], dimRgb: [89, 0, 29] },
};
export const PALETTE_OFF = 0;

type Colour = keyof typeof PALETTE;

/** No column is red, which is kept for Failed. */
export const COLUMN_COLOURS: Record<Category, Colour> = {
  Drums: 'orange',
  Bass: 'yellow',
  Lead: 'green',
  Melody: 'teal',
  Pad: 'blue',
  FX: 'indigo',
  Vocal: 'purple',
  Perc: 'pink',
};

export interface Light {
  colour: Colour;
  look: 'off' | 'dim' | 'bright' | 'pulsing' | 'blinking';
}

export const UNLIT: Light = { colour: 'white', look: 'off' };
