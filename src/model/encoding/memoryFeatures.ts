import { DEGREES_PER_SCALE } from '@/src/music/key';
import { wrap } from '@/src/music/numbers';

import { rootAt, type Draft, type Memory } from './draft';
import { graded, readFeatures } from './feature';
import { ECHO_LAGS_BARS } from './form';
import {
  FIELD_SIZES,
  isOnset,
  isPitch,
  LANES,
  TOP_LANE,
  TOUCH_FIELD,
  VELOCITY_FIELD,
} from './frame';
import { INTERPLAY_FEATURES } from './interplayFeatures';

/** The lengths of figures that come round within a bar. */
const FIGURE_STEPS = [2, 3, 4, 6, 8];
const RECALLED_NOTES = [2, 3, 4];
const FARTHEST_ROOT_MOVE = 3;

function memory(name: string, field: number, read: Memory['read']): Memory {
  return { name: `memory.${name}`, size: FIELD_SIZES[field], field, read };
}

function stepsAgo(field: number, steps: number): Memory {
  return memory(
    `field${field}.stepsAgo${steps}`,
    field,
    ({ frames }) => frames.at(-steps)?.[field],
  );
}

function barsAgo(field: number, bars: number): Memory {
  const lane = field % LANES.length;
  return memory(`field${field}.barsAgo${bars}`, field, ({ frames, barSteps }) => {
    const frame = frames.at(-bars * barSteps);
    return frame && (field === lane || isOnset(frame[lane])) ? frame[field] : undefined;
  });
}

function onsetsAgo(field: number, onsets: number): Memory {
  return memory(`field${field}.onsetsAgo${onsets}`, field, ({ frames, onsetSteps }) => {
    const step = onsetSteps[field % LANES.length].at(-onsets);
    return step === undefined ? undefined : frames[step][field];
  });
}

/** The note of some bars ago, moved along the scale: a motif that comes back on other pitches. */
function moved(
  name: string,
  bars: number,
  degreesFrom: (draft: Draft, earlierStep: number) => number,
): Memory {
  return memory(`${name}${bars}`, TOP_LANE, (draft) => {
    const earlierStep = draft.frames.length - bars * draft.barSteps;
    if (earlierStep < 0 || !isPitch(draft.frames[earlierStep][TOP_LANE])) return undefined;
    const event = draft.frames[earlierStep][TOP_LANE] + degreesFrom(draft, earlierStep);
    return isPitch(event) ? event : undefined;
  });
}

function rootMove(draft: Draft, earlierStep: number): number {
  const move = rootAt(draft, draft.frames.length) - rootAt(draft, earlierStep);
  return wrap(move + FARTHEST_ROOT_MOVE, DEGREES_PER_SCALE) - FARTHEST_ROOT_MOVE;
}

/** How far the latest note lies from the one that came before the earlier step. */
function lineMove({ frames, onsetSteps }: Draft, earlierStep: number): number {
  const steps = onsetSteps[TOP_LANE];
  const place = steps.lastIndexOf(earlierStep);
  if (place === 0) return 0;
  return frames[steps[steps.length - 1]][TOP_LANE] - frames[steps[place - 1]][TOP_LANE];
}

/** What the network is reminded of, at each step, about the notes it has already chosen. */
export const MEMORY_FEATURES: Memory[] = [
  ...LANES.flatMap((lane) => [
    stepsAgo(lane, 1),
    ...ECHO_LAGS_BARS.map((bars) => barsAgo(lane, bars)),
    barsAgo(VELOCITY_FIELD + lane, 1),
    onsetsAgo(lane, 1),
    onsetsAgo(VELOCITY_FIELD + lane, 1),
    onsetsAgo(TOUCH_FIELD + lane, 1),
  ]),
  barsAgo(TOUCH_FIELD, 1),
  ...FIGURE_STEPS.map((steps) => stepsAgo(TOP_LANE, steps)),
  ...RECALLED_NOTES.map((onsets) => onsetsAgo(TOP_LANE, onsets)),
  ...[1, 2].flatMap((bars) => [
    moved('movedWithChord', bars, rootMove),
    moved('movedWithLine', bars, lineMove),
  ]),
  graded('stepsSinceOnset', [2, 3, 4, 5, 6, 7, 8, 9, 12, 16, 32], ({ frames, onsetSteps }) => {
    const step = onsetSteps[TOP_LANE].at(-1);
    return step === undefined ? undefined : frames.length - step;
  }),
  ...INTERPLAY_FEATURES,
];

export function readMemory(draft: Draft): number[] {
  return readFeatures(MEMORY_FEATURES, draft);
}
