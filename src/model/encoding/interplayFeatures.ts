import type { Category } from '@/src/music/categories';
import { DEGREES_PER_SCALE } from '@/src/music/key';
import { wrap } from '@/src/music/numbers';
import { share } from '@/src/music/statistics';

import type { Draft, Memory } from './draft';
import { graded } from './feature';
import { EVENT_COUNT, isOnset, isPitch, soundingFrame, TOP_LANE } from './frame';

const LINES: Category[] = ['Bass', 'Lead', 'Melody'];
const RECENT_NOTES = 5;
const RECENT_STEPS = 24;
const SHARE_EDGES = [0.1, 0.3, 0.5, 0.7, 0.9];

/** The pitch event that another part's top line is playing or holding. */
function heardAt({ row }: Draft, category: Category, step: number): number | undefined {
  const frames = row[category];
  const event = frames && soundingFrame(frames, step)[TOP_LANE];
  return event !== undefined && isPitch(event) ? event : undefined;
}

/** In scale degrees, within the octave. */
function intervalAt(draft: Draft, category: Category, step: number): number | undefined {
  const heard = heardAt(draft, category, step);
  return heard === undefined
    ? undefined
    : wrap(draft.frames[step][TOP_LANE] - heard, DEGREES_PER_SCALE);
}

function followLine(category: Category): Memory[] {
  const atLastNote =
    (read: (draft: Draft, step: number) => number | undefined): Memory['read'] =>
    (draft) => {
      const step = draft.onsetSteps[TOP_LANE].at(-1);
      return step === undefined || !draft.row[category] ? undefined : read(draft, step);
    };
  return [
    {
      name: `row.${category}.lastInterval`,
      size: DEGREES_PER_SCALE,
      read: atLastNote((draft, step) => intervalAt(draft, category, step)),
    },
    graded(
      `row.${category}.unisons`,
      SHARE_EDGES,
      atLastNote((draft) =>
        share(
          draft.onsetSteps[TOP_LANE].slice(-RECENT_NOTES),
          (step) => intervalAt(draft, category, step) === 0,
        ),
      ),
    ),
    {
      name: `row.${category}.inParallel`,
      size: EVENT_COUNT,
      field: TOP_LANE,
      read: atLastNote((draft, step) => {
        const before = heardAt(draft, category, step);
        const now = heardAt(draft, category, draft.frames.length);
        if (before === undefined || now === undefined) return undefined;
        const event = draft.frames[step][TOP_LANE] + now - before;
        return isPitch(event) ? event : undefined;
      }),
    },
  ];
}

/** The share of another part's recent onsets that the draft struck too. For Drums, the kicks. */
function keepTimeWith(category: Category): Memory {
  return graded(`row.${category}.together`, SHARE_EDGES, ({ row, frames }) => {
    const other = row[category];
    if (!other) return undefined;
    let theirs = 0;
    let shared = 0;
    for (let step = Math.max(0, frames.length - RECENT_STEPS); step < frames.length; step += 1) {
      if (!isOnset(other[step % other.length][TOP_LANE])) continue;
      theirs += 1;
      if (isOnset(frames[step][TOP_LANE])) shared += 1;
    }
    return theirs === 0 ? undefined : shared / theirs;
  });
}

/** How a draft has been playing with the rest of its row, so that it can go on the same way. */
export const INTERPLAY_FEATURES: Memory[] = [
  ...LINES.flatMap(followLine),
  ...LINES.map(keepTimeWith),
  keepTimeWith('Drums'),
];
