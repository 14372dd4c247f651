import { isOnBeat } from '@/src/composer/rhythm/grid';
import type { Brief } from '@/src/model/brief';
import { listOnsets } from '@/src/model/encoding/controls';
import type { Draft } from '@/src/model/encoding/draft';
import {
  CLIPPED,
  encodeVelocity,
  GLIDE,
  HOLD,
  isOnset,
  LANES,
  ON_TIME,
  REST,
  TOP_LANE,
  TOUCH_FIELD,
  VELOCITY_FIELD,
} from '@/src/model/encoding/frame';
import { decodePart } from '@/src/model/encoding/part';

import { listBarEvents } from './barEvents';
import {
  allowBetween,
  allowOnly,
  createBias,
  LAST_RESORT,
  nudge,
  type Bias,
  type Limits,
} from './bias';
import { listDemands } from './phrasing';

const QUIETEST = encodeVelocity(0.45);
const LOUDEST = encodeVelocity(1);
const LONGEST_PASSING_STEPS = 2;
/** How far past the longest note that its style would play a note may go. */
const LENGTH_ALLOWANCE = 1.5;
/** A line of so few pitches over one chord is a signal, and is kept from becoming a tune. */
const MOST_SIGNAL_PITCHES = 3;

/** The lanes under the top one hold chord tones, for as many voices as the part has. */
function limitVoices({ setting: { controls } }: Brief, chord: number[]): Bias {
  const bias = createBias();
  for (const lane of LANES)
    allowOnly(bias, lane, controls.density[lane] > 0 ? [REST, ...chord] : [REST]);
  allowBetween(bias, VELOCITY_FIELD, QUIETEST, LOUDEST);
  allowOnly(
    bias,
    TOUCH_FIELD,
    controls.ornaments > 0 ? [ON_TIME, CLIPPED, GLIDE] : [ON_TIME, CLIPPED],
  );
  return bias;
}

function pitchesUsed({ frames, onsetSteps }: Draft): number[] {
  return [...new Set(onsetSteps[TOP_LANE].map((step) => frames[step][TOP_LANE]))];
}

/** Holds a part to its register, to chord tones on beats and long notes, and to its phrasing. */
export function limitPitched(brief: Brief): Limits {
  const { plan, sketch, setting, stepsPerFrame } = brief;
  const demands = listDemands(brief);
  const bars = listBarEvents(brief).map((events) => ({
    ...events,
    voices: limitVoices(brief, events.chord),
  }));
  const onsets = listOnsets(sketch);
  const longestSteps =
    LENGTH_ALLOWANCE *
    Math.max(...decodePart(sketch).map(({ lengthSteps }) => Math.ceil(lengthSteps)));
  const isSignal =
    plan.context.chords.length === 1 &&
    new Set(onsets.map(({ event }) => event)).size <= MOST_SIGNAL_PITCHES;

  return (drafts) => {
    const step = drafts[0].frames.length;
    const barStart = step - (step % plan.barSteps);
    const { chord, passing, opening, voices } = bars[barStart / plan.barSteps];
    const isBeat = isOnBeat(step * stepsPerFrame, plan);

    function listStrikable(draft: Draft): number[] {
      const opensBar = (draft.onsetSteps[TOP_LANE].at(-1) ?? -1) < barStart;
      return (opensBar ? opening : passing).filter((event) => !isBeat || chord.includes(event));
    }

    function canHold({ frames, onsetSteps }: Draft): boolean {
      const struckAt = onsetSteps[TOP_LANE].at(-1);
      if (struckAt === undefined || frames[step - 1][TOP_LANE] === REST) return false;
      if (step + 1 - struckAt > longestSteps) return false;
      const isPassing = !isBeat && step - struckAt < LONGEST_PASSING_STEPS;
      const held = frames[struckAt];
      return isPassing || LANES.every((lane) => !isOnset(held[lane]) || chord.includes(held[lane]));
    }

    return drafts.map((draft) => {
      const bias = voices.slice();
      const strikable = listStrikable(draft);
      const avoid = (events: number[]): void => nudge(bias, TOP_LANE, events, LAST_RESORT);
      allowOnly(bias, TOP_LANE, canHold(draft) ? [REST, HOLD, ...strikable] : [REST, ...strikable]);

      const isOverdue = step === onsets[0].step && draft.onsetSteps[TOP_LANE].length === 0;
      const demand = isOverdue ? 'strike' : demands[step];
      if (demand === 'strike') allowOnly(bias, TOP_LANE, strikable);
      if (demand === 'rest') allowOnly(bias, TOP_LANE, [REST]);
      if (demand === 'wait') avoid(strikable);
      if (setting.controls.sustain === 1) avoid([REST]);

      const used = isSignal ? pitchesUsed(draft) : [];
      if (used.length >= MOST_SIGNAL_PITCHES)
        avoid(strikable.filter((event) => !used.includes(event)));
      return bias;
    });
  };
}
