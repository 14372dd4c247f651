/** The grid's columns, left to right. */
export const CATEGORIES = [
  'Drums',
  'Bass',
  'Lead',
  'Melody',
  'Pad',
  'FX',
  'Vocal',
  'Perc',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CLIP_LENGTHS_BARS = [1, 2, 4, 8] as const;
export type ClipBars = (typeof CLIP_LENGTHS_BARS)[number];

export const DEFAULT_BARS: Record<Category, ClipBars> = {
  Drums: 2,
  Bass: 4,
  Lead: 4,
  Melody: 4,
  Pad: 8,
  FX: 2,
  Vocal: 8,
  Perc: 2,
};

/** Whether a category's notes are pitches in the key, as opposed to drum pieces or noises. */
export function isPitched(category: Category): boolean {
  return category !== 'Drums' && category !== 'Perc' && category !== 'FX';
}
