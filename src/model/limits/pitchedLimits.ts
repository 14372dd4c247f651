import { LONGEST_PASSING_NOTE_STEPS } from '@/src/composer/parts/phrasing';
import { barAt, isOnBeat } from '@/src/composer/rhythm/grid';
import type { Brief } from '@/src/model/brief';
import type { Controls } from '@/src/model/encoding/controls';
import { lastStruckInBar, type Draft } from '@/src/model/encoding/draft';
import {
  CLIPPED,
  encodeVelocity,
  HOLD,
  LANES,
  ON_TIME,
  REST,
  TOP_LANE,
  TOUCH_FIELD,
  VELOCITY_FIELD,
} from '@/src/model/encoding/frame';
import { decodePart } from '@/src/model/encoding/part';
import { playsHooks } from '@/src/model/encoding/pitchedFrames';
import { pitchEventsOf } from '@/src/model/encoding/pitchLadder';

import { listBarEvents, type BarEvents } from './barEvents';
import {
  allowBetween,
  allowOnly,
  createBias,
  LAST_RESORT,
  nudge,
  type Bias,
  type Limits,
} from './bias';
import { nudgeHook } from './hookNudges';
import { listDemands } from './phrasing';
import { isArpeggioOrWalk, isHeldPad, keepMoving, turnTopVoice } from './voiceLeading';

const QUIETEST = encodeVelocity(0.45);
const LOUDEST = encodeVelocity(1);
/** How far past the longest note that its style would play a note may go. */
const LENGTH_ALLOWANCE = 1.5;
/** A line of so few pitches over one chord is a signal, and is kept from becoming a tune. */
const MOST_SIGNAL_PITCHES = 3;

/** The lanes under the top one hold chord tones, for as many voices as the part has. */
function limitVoices({ density }: Controls, chord: number[]): Bias {
  const bias = createBias();
  for (const lane of LANES) allowOnly(bias, lane, density[lane] > 0 ? [REST, ...chord] : [REST]);
  allowBetween(bias, VELOCITY_FIELD, QUIETEST, LOUDEST);
  // The corpus has no glides, so they are left to `finishClip`.
  allowOnly(bias, TOUCH_FIELD, [ON_TIME, CLIPPED]);
  return bias;
}

function listStrikable(
  draft: Draft,
  { lasting, passing, opening }: BarEvents,
  isBeat: boolean,
): number[] {
  const events = lastStruckInBar(draft) ? passing : opening;
  return events.filter((event) => !isBeat || lasting.includes(event));
}

function canHold(
  { frames, onsetSteps }: Draft,
  lasting: number[],
  isBeat: boolean,
  longestSteps: number,
): boolean {
  const struckAt = onsetSteps[TOP_LANE].at(-1);
  if (struckAt === undefined || frames[frames.length - 1][TOP_LANE] === REST) return false;
  const heldSteps = frames.length + 1 - struckAt;
  if (heldSteps > longestSteps) return false;
  const isPassing = !isBeat && heldSteps <= LONGEST_PASSING_NOTE_STEPS;
  return isPassing || pitchEventsOf(frames[struckAt]).every((event) => lasting.includes(event));
}

function pitchesBeyondSignal({ frames, onsetSteps }: Draft, strikable: number[]): number[] {
  const used = new Set(onsetSteps[TOP_LANE].map((step) => frames[step][TOP_LANE]));
  return used.size < MOST_SIGNAL_PITCHES ? [] : strikable.filter((event) => !used.has(event));
}

/** Holds a part to its register, to chord tones on beats and long notes, and to its phrasing. */
export function limitPitched(brief: Brief): Limits {
  const { plan, sketch, stepsPerFrame } = brief;
  const { category, controls } = brief.setting;
  const demands = listDemands(brief);
  const bars = listBarEvents(brief);
  const voices = bars.map(({ chord }) => limitVoices(controls, chord));
  const notes = decodePart(sketch);
  const longestSteps =
    LENGTH_ALLOWANCE * Math.ceil(Math.max(...notes.map((note) => note.lengthSteps)));
  const pitchCount = new Set(notes.map(({ pitch }) => pitch)).size;
  const isSignal = plan.context.chords.length === 1 && pitchCount <= MOST_SIGNAL_PITCHES;
  const isMovingLine = isArpeggioOrWalk(brief);
  const holdsChords = isHeldPad(brief);

  return (draft) => {
    const step = draft.frames.length;
    const bar = barAt(step, plan);
    const isBeat = isOnBeat(step * stepsPerFrame, plan);
    const strikable = listStrikable(draft, bars[bar], isBeat);
    const held = canHold(draft, bars[bar].lasting, isBeat, longestSteps) ? [HOLD] : [];
    // A part comes in no later than the style's own would, so no clip is ever silent.
    const isOverdue = step === notes[0].step && draft.onsetSteps[TOP_LANE].length === 0;
    const allowed = {
      strike: strikable,
      rest: [REST],
      wait: [REST, ...held],
      free: [REST, ...held, ...strikable],
    }[isOverdue ? 'strike' : demands[step]];

    const bias = voices[bar].slice();
    allowOnly(bias, TOP_LANE, allowed);
    if (controls.sustain === 1) nudge(bias, TOP_LANE, [REST], LAST_RESORT);
    if (isSignal) nudge(bias, TOP_LANE, pitchesBeyondSignal(draft, strikable), LAST_RESORT);
    if (isMovingLine) keepMoving(bias, draft);
    if (holdsChords) turnTopVoice(bias, draft, strikable);
    if (playsHooks(category)) nudgeHook(bias, draft, controls, strikable);
    return bias;
  };
}
