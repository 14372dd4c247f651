import type { StyleId } from '@/src/composer/styleNames';
import { CATEGORIES, type Category } from '@/src/music/categories';
import { average } from '@/src/music/statistics';
import { buildContext } from '@/test/buildContext';
import type { Compose } from '@/test/composing/composeRow';
import { atUsualTempo, inTurn, seedsUpTo } from '@/test/composing/sampleRows';

import type { SideBySide } from './clips';
import { percent, type Row } from './table';

const SEEDS = 100;
const STYLES: StyleId[] = ['house', 'trap', 'lo-fi'];

/** A clip's onsets and pitches. Its voice is left out, since both engines choose it alike. */
type Take = string[];

function composeTakes(compose: Compose, category: Category): Promise<Take[][]> {
  return inTurn(STYLES, (style) =>
    inTurn(seedsUpTo(SEEDS), async (seed) => {
      const { notes } = await compose(buildContext({ ...atUsualTempo(style), category }), seed);
      return notes.map(({ step, pitch }) => `${step}:${category === 'FX' ? '' : pitch}`);
    }),
  );
}

/** The notes in both takes, as a share of the notes in either. */
function overlap(first: Take, second: Take): number {
  const inBoth = first.filter((note) => second.includes(note)).length;
  return inBoth / (first.length + second.length - inBoth);
}

function countDifferent(styles: Take[][]): string {
  return average(styles.map((takes) => new Set(takes.map(String)).size)).toFixed(0);
}

function overlapBetweenSeeds(styles: Take[][]): string {
  const overlaps = styles.flatMap((takes) =>
    takes.slice(1).map((take, seed) => overlap(take, takes[seed])),
  );
  return percent(average(overlaps));
}

export function compareVariety(engines: SideBySide<Compose>): Promise<Row[]> {
  return inTurn(CATEGORIES, async (category) => {
    const model = await composeTakes(engines.model, category);
    const preview = await composeTakes(engines.preview, category);
    const overlaps = model.flatMap((takes, style) =>
      takes.map((take, seed) => overlap(take, preview[style][seed])),
    );
    return {
      Column: category,
      'Different clips: model': countDifferent(model),
      'Different clips: preview': countDifferent(preview),
      'Notes two seeds share: model': overlapBetweenSeeds(model),
      'Notes two seeds share: preview': overlapBetweenSeeds(preview),
      'Notes the engines share': percent(average(overlaps)),
    };
  });
}
