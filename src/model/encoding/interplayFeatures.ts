import { isPitched, type Category } from '@/src/music/categories';
import { DEGREES_PER_SCALE } from '@/src/music/key';
import { wrap } from '@/src/music/numbers';
import { share } from '@/src/music/statistics';

import { PARTNERS, type Draft, type Memory } from './draft';
import { graded } from './feature';
import { EVENT_COUNT, isPitch, TOP_LANE } from './frame';
import type { HeardLine } from './heardLine';

const RECENT_NOTES = 5;
const RECENT_STEPS = 24;
const SHARE_EDGES = [0.1, 0.3, 0.5, 0.7, 0.9];

/** Something about a draft's note at `step` and a partner's line. */
type Comparison = (draft: Draft, line: HeardLine, step: number) => number | undefined;

/** In scale degrees, within the octave. */
function intervalAt({ frames }: Draft, { pitches }: HeardLine, step: number): number | undefined {
  const heard = pitches[step];
  return heard === undefined ? undefined : wrap(frames[step][TOP_LANE] - heard, DEGREES_PER_SCALE);
}

function shareOfUnisons(draft: Draft, line: HeardLine): number {
  const recent = draft.onsetSteps[TOP_LANE].slice(-RECENT_NOTES);
  return share(recent, (step) => intervalAt(draft, line, step) === 0);
}

/** The pitch event that would keep the interval of the note at `step`. */
function parallelEvent(
  { frames }: Draft,
  { pitches }: HeardLine,
  step: number,
): number | undefined {
  const before = pitches[step];
  const now = pitches[frames.length];
  if (before === undefined || now === undefined) return undefined;
  const event = frames[step][TOP_LANE] + now - before;
  return isPitch(event) ? event : undefined;
}

function followLine(category: Category): Memory[] {
  function atLastNote(compare: Comparison): Memory['read'] {
    return (draft) => {
      const line = draft.partners[category];
      const step = draft.onsetSteps[TOP_LANE].at(-1);
      return line && step !== undefined ? compare(draft, line, step) : undefined;
    };
  }
  return [
    { name: `row.${category}.lastInterval`, size: DEGREES_PER_SCALE, read: atLastNote(intervalAt) },
    graded(`row.${category}.unisons`, SHARE_EDGES, atLastNote(shareOfUnisons)),
    {
      name: `row.${category}.inParallel`,
      size: EVENT_COUNT,
      field: TOP_LANE,
      read: atLastNote(parallelEvent),
    },
  ];
}

/** The share of a partner's recent onsets that the draft struck too. */
function keepTimeWith(category: Category): Memory {
  return graded(`row.${category}.together`, SHARE_EDGES, ({ partners, frames, onsetSteps }) => {
    const line = partners[category];
    if (!line) return undefined;
    const firstStep = Math.max(0, frames.length - RECENT_STEPS);
    const theirs = line.onsetsBefore[frames.length] - line.onsetsBefore[firstStep];
    const ours = onsetSteps[TOP_LANE];
    let shared = 0;
    for (let index = ours.length - 1; index >= 0 && ours[index] >= firstStep; index -= 1) {
      if (line.isStruck[ours[index]]) shared += 1;
    }
    return theirs === 0 ? undefined : shared / theirs;
  });
}

/** How a draft has been playing with the rest of its row, so that it can go on the same way. */
export const INTERPLAY_FEATURES: Memory[] = [
  ...PARTNERS.filter(isPitched).flatMap(followLine),
  ...PARTNERS.map(keepTimeWith),
];
