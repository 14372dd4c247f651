import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { runScript } from '@/scripts/runScript';

import { isByPeople, readCorpus } from './corpus/sources';
import { createExampleWriter } from './exampleFiles';
import { LAYOUT } from './layout';
import { cutPhrases, cutTrainingExamples, shareOf } from './mix';
import { composeRuleExamples } from './ruleExamples';

const USAGE = 'Usage: npm run model:examples -- --corpus DIR --out DIR';

const RULE_ROWS = 4000;
/** Clear of the seeds that tests and the evaluation compose with. */
const FIRST_RULE_SEED = 1_000_000;

function buildExamples(corpus: string, out: string): void {
  const training = createExampleWriter(join(out, 'training'));
  const validation = createExampleWriter(join(out, 'validation'));
  for (const file of readCorpus(corpus)) {
    if (file.split === 'training') {
      cutTrainingExamples(file).forEach(training.add);
    } else if (file.split === 'validation' && isByPeople(file.origin)) {
      cutPhrases(file).forEach(validation.add);
    }
  }
  for (let row = 0; row < RULE_ROWS; row += 1) {
    composeRuleExamples(FIRST_RULE_SEED + row).forEach(training.add);
  }
  writeFileSync(join(out, 'layout.json'), JSON.stringify(LAYOUT));
  validation.finish(shareOf);
  console.table(training.finish(shareOf));
}

runScript(async (args) => {
  const { values } = parseArgs({
    args,
    options: { corpus: { type: 'string' }, out: { type: 'string' } },
  });
  if (!values.corpus || !values.out) throw new Error(USAGE);
  buildExamples(values.corpus, values.out);
});
