import type { HookFigure } from '@/src/composer/figures/hookFigures';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { layPasses } from '@/src/composer/rhythm/grid';
import { endOf, inTimeOrder } from '@/src/composer/rhythm/hits';
import { STEPS_PER_EIGHTH } from '@/src/music/meter';
import { bestOf } from '@/src/music/statistics';

import { listenTo } from './listen';
import type { Sketch } from './motif';

interface Gap {
  step: number;
  lengthSteps: number;
}

const CALL_NOTES = { usual: 3, fewest: 2 };
/** The shortest gap worth singing in, apart from the one that has the call. */
const WANTED_GAP_STEPS = { darts: 2, holds: 4, waits: Infinity };
/** How much of the Lead's next bar a held note lasts through. */
const HOLD_ON_SHARE = 0.75;

/** The rests of the row's Lead, each from its first whole eighth. A row with no Lead has none. */
export function gapsInLead(plan: ClipPlan): Gap[] {
  const lead = inTimeOrder(listenTo('Lead', plan));
  if (lead.length === 0) return [];
  const eighth = STEPS_PER_EIGHTH * plan.stepScale;
  return [0, ...lead.map((note) => Math.ceil(endOf(note) / eighth) * eighth)]
    .map((step, index) => ({ step, lengthSteps: (lead[index]?.step ?? plan.loopSteps) - step }))
    .filter(({ lengthSteps }) => lengthSteps >= eighth);
}

function countCallNotes(gap: Gap, { isUnhurried }: HookFigure, { controls }: ClipPlan): number {
  const isSparse = controls.dials.density <= -1;
  const wouldHurry = gap.lengthSteps < CALL_NOTES.usual * STEPS_PER_EIGHTH;
  return isSparse || (isUnhurried && wouldHurry) ? CALL_NOTES.fewest : CALL_NOTES.usual;
}

/** The motif, begun again if that is what it takes to have this many notes. */
function lengthen(motif: Sketch[], count: number, { barSteps }: ClipPlan): Sketch[] {
  return Array.from({ length: Math.max(count, motif.length) }, (_, index) => {
    const note = motif[index % motif.length];
    return { ...note, step: note.step + Math.floor(index / motif.length) * barSteps };
  });
}

/** Pulls the motif's first notes forward, to eighths or else sixteenths, until all start in the gap. */
function makeCall(motif: Sketch[], count: number, gap: Gap, plan: ClipPlan): Sketch[] {
  const last = count - 1;
  const lastStep = Math.max(last, Math.floor(gap.lengthSteps / plan.stepScale) - STEPS_PER_EIGHTH);
  const spacing = lastStep >= last * STEPS_PER_EIGHTH ? STEPS_PER_EIGHTH : 1;
  return lengthen(motif, count, plan).map((note, index) => {
    const latestStep = index <= last ? lastStep - (last - index) * spacing : Infinity;
    return { ...note, step: Math.min(note.step, latestStep) };
  });
}

/** As much of the motif as starts in the gap. */
function singInGap(motif: Sketch[], gap: Gap, figure: HookFigure, plan: ClipPlan): Sketch[] {
  const { stepScale, passSteps } = plan;
  const sung = motif
    .map((note) => ({ ...note, step: gap.step + note.step * stepScale }))
    .filter(({ step }) => step < endOf(gap));
  return sung.map((note, index) => {
    const roomSteps = (sung[index + 1]?.step ?? endOf(gap)) - note.step;
    const holdsOn = figure.aroundLead === 'holds' && index === sung.length - 1;
    const lengthSteps = holdsOn
      ? roomSteps + passSteps * HOLD_ON_SHARE
      : Math.min(note.lengthSteps * stepScale, roomSteps);
    return { ...note, lengthSteps };
  });
}

function chant(motif: Sketch[], gaps: Gap[], plan: ClipPlan): Sketch[] {
  return layPasses(plan, () => motif).filter((note) =>
    gaps.some((gap) => note.step >= gap.step && endOf(note) <= endOf(gap)),
  );
}

/**
 * What a Vocal sings in the gaps of one phrase: a whole call in the longest, and what fits in the
 * others. It sings nothing if they have no room for a call, since a lone note is heard as a blip.
 */
export function answerLead(
  motif: Sketch[],
  gaps: Gap[],
  figure: HookFigure,
  plan: ClipPlan,
): Sketch[] {
  if (gaps.length === 0) return [];
  const { aroundLead = 'holds' } = figure;
  // Of two as long, the later one comes after more of what the Lead had to say.
  const longest = bestOf([...gaps].reverse(), ({ lengthSteps }) => lengthSteps);
  const callNotes = countCallNotes(longest, figure, plan);
  const call = makeCall(motif, callNotes, longest, plan);
  const sung =
    aroundLead === 'chants'
      ? chant(motif, gaps, plan)
      : gaps
          .filter(
            (gap) =>
              gap === longest || gap.lengthSteps >= WANTED_GAP_STEPS[aroundLead] * plan.stepScale,
          )
          .flatMap((gap) => singInGap(gap === longest ? call : motif, gap, figure, plan));
  return sung.length >= callNotes ? sung : [];
}
