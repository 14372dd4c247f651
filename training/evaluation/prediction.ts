import { ORIGINS } from '@/src/model/encoding/setting';
import type { Network } from '@/src/model/inference';
import type { Category } from '@/src/music/categories';
import { total } from '@/src/music/statistics';
import type { Example } from '@/training/example';

import { countBaseline } from './countedBaseline';
import { measureLoss, swapFromOtherPieces, withoutHints } from './heldOutLoss';
import type { Splits } from './splits';
import { percent, verdict, type Row } from './table';

const JUDGED: Category[] = ['Drums', 'Bass', 'Lead', 'Melody', 'Vocal'];
const LEAST_GAIN = 0.2;

function inColumn(examples: readonly Example[], category: Category): Example[] {
  return examples.filter(({ setting }) => setting.category === category);
}

function perStep(loss: number, examples: readonly Example[]): string {
  return (loss / total(examples.map(({ frames }) => frames.length))).toFixed(3);
}

async function compareLosses(
  network: Network,
  baseline: (example: Example) => number,
  examples: readonly Example[],
): Promise<Row> {
  const counted = total(examples.map(baseline));
  const unhinted = await measureLoss(network, examples.map(withoutHints));
  const gain = 1 - unhinted / counted;
  return {
    Pieces: new Set(examples.map(({ piece }) => piece)).size,
    Parts: examples.length,
    Baseline: perStep(counted, examples),
    Model: perStep(unhinted, examples),
    'Under baseline': percent(gain),
    'At least 20%': verdict(gain >= LEAST_GAIN),
    'Model with controls': perStep(await measureLoss(network, examples), examples),
  };
}

/** A row for each column, and under it one for each kind of piece where there are several. */
export async function compareWithBaseline(network: Network, splits: Splits): Promise<Row[]> {
  const rows: Row[] = [];
  for (const category of JUDGED) {
    const baseline = countBaseline(
      inColumn(splits.training, category),
      inColumn(splits.validation, category),
    );
    const test = inColumn(splits.test, category);
    const kinds = ORIGINS.map((origin) =>
      test.filter(({ setting }) => setting.origin === origin),
    ).filter((examples) => examples.length > 0 && examples.length < test.length);
    rows.push({ Column: category, ...(await compareLosses(network, baseline, test)) });
    for (const examples of kinds) {
      const Column = `${category}: ${examples[0].setting.origin}`;
      rows.push({ Column, ...(await compareLosses(network, baseline, examples)) });
    }
  }
  return rows;
}

export async function measureListening(network: Network, { test }: Splits): Promise<Row[]> {
  const rows: Row[] = [];
  for (const category of JUDGED) {
    const examples = inColumn(test, category)
      .filter(({ setting }) => Object.keys(setting.row).length > 0)
      .map(withoutHints);
    const otherParts = swapFromOtherPieces(examples, ({ row }) => ({ row }));
    const otherRows = swapFromOtherPieces(examples, ({ row, chords }) => ({ row, chords }));
    const ownLoss = await measureLoss(network, examples);
    const otherPartsLoss = await measureLoss(network, otherParts);
    rows.push({
      Column: category,
      Parts: examples.length,
      'Own row': perStep(ownLoss, examples),
      'Other parts': perStep(otherPartsLoss, examples),
      Higher: verdict(otherPartsLoss > ownLoss),
      'Other parts and chords': perStep(await measureLoss(network, otherRows), examples),
    });
  }
  return rows;
}
