import { STYLE_IDS } from '@/src/composer/styleNames';

import { composeRow, type Compose, type ComposedRow } from './composeRow';
import { atUsualTempo, inTurn, sampleFields, seedsUpTo } from './sampleRows';
import { STYLE_MARKS } from './styleMarks';

export function describeStyleMarks(compose: Compose, { rowsPerStyle = 8 } = {}): void {
  describe.each(STYLE_IDS)('%s', (style) => {
    const seeds = seedsUpTo(rowsPerStyle);
    let rows: ComposedRow[];
    beforeAll(async () => {
      rows = await inTurn(seeds, (seed) =>
        composeRow(compose, { ...atUsualTempo(style), key: sampleFields(seed).key }, seed),
      );
    });

    test.each(Object.entries(STYLE_MARKS[style]))('%s', (_, holds) => {
      expect(seeds.filter((seed) => !holds(rows[seed]))).toEqual([]);
    });
  });
}
