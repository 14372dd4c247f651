import { share } from '@/src/music/statistics';
import type { ComposedRow } from '@/test/composing/composeRow';

import { encodeClip, type SideBySide } from './clips';
import { describeLine } from './lines';
import type { Splits } from './splits';
import { percent, verdict, type Row } from './table';

const MOST_FOUND = 0.01;

export function findInCorpus(rows: SideBySide<ComposedRow[]>, { lines }: Splits): Row[] {
  return (['Lead', 'Melody', 'Vocal'] as const).map((category) => {
    const isFound = (row: ComposedRow): boolean =>
      lines.has(describeLine(encodeClip(row[category]).frames));
    const found = (composed: ComposedRow[]): number => share(composed, isFound);
    const foundNotes = rows.model.filter(isFound).map((row) => row[category].notes.length);
    return {
      Column: category,
      Lines: rows.model.length,
      Model: percent(found(rows.model)),
      'Under 1%': verdict(found(rows.model) < MOST_FOUND),
      'Notes in the longest': Math.max(0, ...foundNotes),
      Preview: percent(found(rows.preview)),
    };
  });
}
