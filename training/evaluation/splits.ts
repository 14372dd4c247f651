import { cutExamples } from '@/training/corpus/excerpts';
import { isByPeople, readCorpus, type Split } from '@/training/corpus/sources';
import type { Example } from '@/training/example';
import { cutPhrases } from '@/training/mix';

import { describeLine, sharesTunes } from './lines';

export interface Splits extends Record<Split, Example[]> {
  /** Every four-bar line of the whole corpus, starting on any bar. */
  lines: Set<string>;
  /** Held-out pieces that turned out to be versions of training pieces, and were left out. */
  leakedPieces: string[];
}

/** The four-bar parts that people wrote or played, by the split of their piece. */
export function readSplits(corpus: string): Splits {
  const splits: Splits = {
    training: [],
    validation: [],
    test: [],
    lines: new Set(),
    leakedPieces: [],
  };
  const files = readCorpus(corpus);
  const trainingLines = new Set<string>();
  for (const file of files) {
    for (const { frames } of cutExamples(file, [{ bars: 4, everyBars: 1 }])) {
      const line = describeLine(frames);
      splits.lines.add(line);
      if (file.split === 'training') trainingLines.add(line);
    }
  }

  for (const file of files.filter(({ origin }) => isByPeople(origin))) {
    const examples = cutPhrases(file);
    if (file.split !== 'training' && sharesTunes(examples, trainingLines))
      splits.leakedPieces.push(file.name);
    else splits[file.split].push(...examples);
  }
  return splits;
}
