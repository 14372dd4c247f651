import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { createNodeInference } from '@/scripts/nodeInference';
import { runScript } from '@/scripts/runScript';
import { composeByRules } from '@/src/composer/composeByRules';
import { STYLE_IDS } from '@/src/composer/styleNames';
import { composeByModel } from '@/src/model/composeByModel';
import { CATEGORIES } from '@/src/music/categories';
import { stepsPerBar } from '@/src/music/meter';
import type { Compose, ComposedRow } from '@/test/composing/composeRow';

import { composeFourBarRows, type SideBySide } from './evaluation/clips';
import { compareDrumFeel } from './evaluation/drumFeel';
import { compareHooks } from './evaluation/hooks';
import { findInCorpus } from './evaluation/originality';
import { drawPianoRolls } from './evaluation/pianoRolls';
import { compareWithBaseline, measureListening } from './evaluation/prediction';
import { readSplits } from './evaluation/splits';
import { printTable } from './evaluation/table';
import { compareVariety } from './evaluation/variety';
import { RELEASED_BUNDLE_PATH } from './releasedBundlePath';

const USAGE = 'Usage: npm run model:eval -- --corpus DIR [--bundle FILE]';
const ROLLS_FOLDER = join('out', 'piano-rolls');

function savePianoRolls(rows: SideBySide<ComposedRow[]>): void {
  mkdirSync(ROLLS_FOLDER, { recursive: true });
  for (const category of CATEGORIES) {
    const rolls = STYLE_IDS.map((style, index) =>
      Object.entries(rows).map(([engine, composed]) => {
        const { name, notes, context } = composed[index][category];
        const title = `${engine}, ${style}: ${name}`;
        return { title, notes, bars: context.bars, barSteps: stepsPerBar(context.meter) };
      }),
    );
    writeFileSync(join(ROLLS_FOLDER, `${category}.svg`), drawPianoRolls(rolls));
  }
  console.log(`Piano rolls of both engines are in ${ROLLS_FOLDER}.`);
}

async function evaluate(corpus: string, bundle: string): Promise<void> {
  console.log('Reading the corpus, which takes a few minutes.');
  const splits = readSplits(corpus);
  console.log(
    `${splits.leakedPieces.length} held-out pieces share lines with training and are left out.`,
  );
  const network = await createNodeInference().load(readFileSync(bundle));
  printTable('Loss on held-out pieces, in nats a step', await compareWithBaseline(network, splits));
  printTable("Loss with another piece's row", await measureListening(network, splits));

  const model: Compose = (context, seed) => composeByModel(network, context, seed, async () => {});
  const rows = {
    model: await composeFourBarRows(model),
    preview: await composeFourBarRows(composeByRules),
  };
  printTable('Four-bar lines found in the corpus', findInCorpus(rows, splits));
  printTable('Motif repetition and endings', compareHooks(rows, splits));
  printTable("Distance from held-out drummers' playing", compareDrumFeel(rows, splits));
  printTable('Variety over 100 seeds', await compareVariety({ model, preview: composeByRules }));
  savePianoRolls(rows);
}

runScript(async (args) => {
  const { values } = parseArgs({
    args,
    options: {
      corpus: { type: 'string' },
      bundle: { type: 'string', default: RELEASED_BUNDLE_PATH },
    },
  });
  if (!values.corpus) throw new Error(USAGE);
  await evaluate(values.corpus, values.bundle);
});
