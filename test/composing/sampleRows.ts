import type { ClipContext, Composition } from '@/src/composer/clipContext';
import { STYLE_IDS, type StyleId } from '@/src/composer/styleNames';
import { STYLES } from '@/src/composer/styles/styles';
import type { Category } from '@/src/music/categories';
import { KEY_MODES, KEY_ROOTS } from '@/src/music/key';
import { METERS } from '@/src/music/meter';
import { createRandom } from '@/src/music/random';
import { MAX_BPM, MIN_BPM } from '@/src/music/time';
import { buildContext } from '@/test/buildContext';

import { composeRow, type Compose, type ComposedRow } from './composeRow';

export function seedsUpTo(count: number): number[] {
  return Array.from({ length: count }, (_, seed) => seed);
}

/** One at a time, as the app generates. */
export async function inTurn<Item, Result>(
  items: readonly Item[],
  make: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(await make(item));
  return results;
}

export function atUsualTempo(style: StyleId): Partial<ClipContext> {
  return { style, bpm: STYLES[style].usualBpm };
}

/** Any 12 in a row cover every style and meter, and any 48 every pair of them. */
export function sampleFields(index: number): Partial<ClipContext> {
  const random = createRandom(index, 'sample');
  return {
    style: STYLE_IDS[index % STYLE_IDS.length],
    meter: METERS[(index + Math.floor(index / STYLE_IDS.length)) % METERS.length],
    key: { root: random.pick(KEY_ROOTS), mode: random.pick(KEY_MODES) },
    bpm: random.integer(MIN_BPM, MAX_BPM),
  };
}

/** Whole rows across styles, meters, keys and tempos. */
export function sampleRows(
  compose: Compose,
  count: number,
  fields: Partial<ClipContext> = {},
): Promise<ComposedRow[]> {
  return inTurn(seedsUpTo(count), (seed) =>
    composeRow(compose, { ...sampleFields(seed), ...fields }, seed),
  );
}

/** Clips from one prompt, a style after another. */
export function composeAcrossStyles(
  compose: Compose,
  category: Category,
  prompt: string,
  count: number,
): Promise<Composition[]> {
  return inTurn(seedsUpTo(count), (seed) => {
    const style = STYLE_IDS[seed % STYLE_IDS.length];
    return compose(buildContext({ ...atUsualTempo(style), category, prompt }, seed), seed);
  });
}
