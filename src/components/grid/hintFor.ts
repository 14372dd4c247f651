import { isLoaded } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';

/** The rows that the hint lies over. */
const MIDDLE_ROWS = [3, 4];

/** One lesson for an empty grid, one for its first clip and one for its second. */
export function hintFor(clips: readonly Clip[], isSilent: boolean): string | null {
  const [first, second, third] = clips.filter((clip) => !clip.isPregenerated);
  if (!first) return 'Tap a pad to make a clip';
  if (third || !isLoaded(first) || MIDDLE_ROWS.includes(first.row)) return null;
  if (!second) return 'Tap to play, double-tap to edit, hold to prompt';
  if (!isSilent || !isLoaded(second) || second.row !== first.row) return null;
  return 'The button at the end of a row plays its clips together';
}
