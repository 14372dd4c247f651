import { STYLE_IDS } from '@/src/composer/styleNames';
import { encodePart, type Part } from '@/src/model/encoding/part';
import { stepsPerBar } from '@/src/music/meter';
import {
  composeRow,
  type Compose,
  type ComposedClip,
  type ComposedRow,
} from '@/test/composing/composeRow';
import { atUsualTempo, inTurn, sampleFields, seedsUpTo } from '@/test/composing/sampleRows';

const ROWS_PER_STYLE = 20;

/** One of something for each engine. */
export type SideBySide<Item> = Record<'model' | 'preview', Item>;

/** Whole rows of four-bar clips in 4/4, a style after another, in keys drawn by the seed. */
export function composeFourBarRows(compose: Compose): Promise<ComposedRow[]> {
  return inTurn(seedsUpTo(ROWS_PER_STYLE * STYLE_IDS.length), (seed) => {
    const style = STYLE_IDS[seed % STYLE_IDS.length];
    return composeRow(
      compose,
      { ...atUsualTempo(style), key: sampleFields(seed).key, bars: 4 },
      seed,
    );
  });
}

/** Generated clips are measured through the encoding, as the corpus is. */
export function encodeClip({ notes, context: { category, key, bars, meter } }: ComposedClip): Part {
  return encodePart(category, notes, key, bars * stepsPerBar(meter));
}
