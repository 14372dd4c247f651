import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Origin, Setting } from '@/src/model/encoding/setting';
import type { Category } from '@/src/music/categories';

import { cutExamples, type Cut } from './corpus/excerpts';
import { isByPeople, readCorpus } from './corpus/sources';
import { withoutRepeats } from './example';
import { createExampleWriter } from './exampleFiles';
import { LAYOUT } from './layout';
import { composeRuleExamples } from './ruleExamples';

const USAGE = 'Usage: npm run model:examples -- --corpus DIR --out DIR';

const TRAINING_CUTS: Cut[] = [
  { bars: 8, everyBars: 8 },
  { bars: 4, everyBars: 2 },
  { bars: 2, everyBars: 6 },
  { bars: 1, everyBars: 13 },
];
const VALIDATION_CUTS: Cut[] = [{ bars: 4, everyBars: 4 }];

const RULE_ROWS = 3000;
/** Clear of the seeds that tests and the evaluation compose with. */
const FIRST_RULE_SEED = 1_000_000;

/** The percentage of training steps given to each kind of example, however many there are. */
const MIX: Record<Origin, Partial<Record<Category, number>>> = {
  drummer: { Drums: 9 },
  band: { Drums: 5, Bass: 8, Lead: 10, Melody: 8, Pad: 2.5, Vocal: 0.3, Perc: 1.2 },
  song: { Vocal: 18, Melody: 4, Bass: 1.5, Pad: 0.5 },
  software: { Drums: 0.5, Bass: 1, Lead: 2, Melody: 2.5, Pad: 1 },
  rules: { Drums: 4, Bass: 4, Lead: 4, Melody: 4, Pad: 3, FX: 1, Vocal: 3, Perc: 2 },
};

function shareOf({ origin, category }: Setting): number {
  return (origin && MIX[origin][category]) ?? 0;
}

function main(corpus: string, out: string): void {
  const training = createExampleWriter(join(out, 'training'));
  const validation = createExampleWriter(join(out, 'validation'));
  for (const file of readCorpus(corpus)) {
    if (file.split === 'training') {
      const examples = withoutRepeats(cutExamples(file, TRAINING_CUTS));
      examples.filter(({ setting }) => shareOf(setting) > 0).forEach(training.add);
    } else if (file.split === 'validation' && isByPeople(file.origin)) {
      withoutRepeats(cutExamples(file, VALIDATION_CUTS)).forEach(validation.add);
    }
  }
  for (let row = 0; row < RULE_ROWS; row += 1) {
    composeRuleExamples(FIRST_RULE_SEED + row).forEach(training.add);
  }
  writeFileSync(join(out, 'layout.json'), JSON.stringify(LAYOUT));
  validation.finish(shareOf);
  console.table(training.finish(shareOf));
}

const { values } = parseArgs({ options: { corpus: { type: 'string' }, out: { type: 'string' } } });
if (values.corpus && values.out) {
  main(values.corpus, values.out);
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
