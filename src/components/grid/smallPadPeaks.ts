import { CATEGORIES, type Category } from '@/src/music/categories';
import type { Clip } from '@/src/project/records';

/** These are known by their shape over the whole clip, and the others by their rhythm. */
const SLOW_MOVING: readonly Category[] = ['Pad', 'FX', 'Vocal'];

/** A phone's pad fits about ten strokes, in which a whole groove is a block. One bar has a shape. */
export function smallPadPeaks(
  peaks: readonly number[],
  { col, bars }: Pick<Clip, 'col' | 'bars'>,
): readonly number[] {
  return SLOW_MOVING.includes(CATEGORIES[col]) ? peaks : peaks.slice(0, peaks.length / bars);
}
