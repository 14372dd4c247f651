import type { Origin, Setting } from '@/src/model/encoding/setting';
import type { Category } from '@/src/music/categories';
import { createRandom } from '@/src/music/random';

import { cutExamples, type Cut } from './corpus/excerpts';
import type { CorpusFile } from './corpus/sources';
import { withoutRepeats, type Example } from './example';

const CUTS: Cut[] = [
  { bars: 8, everyBars: 8 },
  { bars: 4, everyBars: 2 },
  { bars: 2, everyBars: 6 },
  { bars: 1, everyBars: 13 },
];

/** How much of training each kind of example gets, however many of them there are. */
const MIX: Record<Origin, Partial<Record<Category, number>>> = {
  drummer: { Drums: 7 },
  band: { Drums: 2.5, Bass: 4, Lead: 5.5, Melody: 4, Pad: 1.5, Vocal: 0.2, Perc: 0.5 },
  song: { Vocal: 36, Melody: 4, Bass: 2, Pad: 0.5 },
  software: { Drums: 0.5, Bass: 1.5, Lead: 2, Melody: 3, Pad: 1 },
  rules: { Drums: 3.5, Bass: 4, Lead: 5, Melody: 4, Pad: 3.5, FX: 1.5, Vocal: 4, Perc: 2.5 },
};

/** Pianos and software give far more examples than their part of the mix can use. */
const PLENTIFUL_SHARE_KEPT = 0.35;

export function shareOf({ origin, category }: Setting): number {
  return (origin && MIX[origin][category]) ?? 0;
}

function isPlentiful({ origin, category }: Setting): boolean {
  return (
    (origin === 'song' && category !== 'Vocal') || (origin === 'software' && category !== 'Lead')
  );
}

export function cutTrainingExamples(file: CorpusFile): Example[] {
  const random = createRandom(0, `kept of ${file.name}`);
  return withoutRepeats(cutExamples(file, CUTS))
    .filter(({ setting }) => shareOf(setting) > 0)
    .filter(({ setting }) => !isPlentiful(setting) || random.chance(PLENTIFUL_SHARE_KEPT));
}

/** The four-bar parts, end to end, on which losses are measured. */
export function cutPhrases(file: CorpusFile): Example[] {
  return withoutRepeats(cutExamples(file, [{ bars: 4, everyBars: 4 }]));
}
