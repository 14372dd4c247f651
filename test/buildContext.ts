import type { ClipContext } from '@/src/composer/clipContext';
import { drawRowFeel } from '@/src/composer/rowFeel';
import { DEFAULT_BARS } from '@/src/music/categories';

/**
 * A plain tap in an empty row: House drums in A minor, at 120 BPM in 4/4. The length, chords,
 * swing and kit follow the category, style and key that are asked for.
 */
export function buildContext(fields: Partial<ClipContext> = {}, feelSeed = 1): ClipContext {
  const { style = 'house', category = 'Drums', key = { root: 'A', mode: 'minor' } } = fields;
  const { chords, swing, kit } = drawRowFeel(style, feelSeed);
  return {
    bpm: 120,
    meter: '4/4',
    key,
    style,
    category,
    bars: DEFAULT_BARS[category],
    prompt: '',
    chords: chords[key.mode],
    swing,
    kit,
    rowParts: [],
    rowSummary: '',
    ...fields,
  };
}
