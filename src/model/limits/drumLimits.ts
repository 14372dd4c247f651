import { scaleNotes, type Brief } from '@/src/model/brief';
import {
  CLAP_LANE,
  encodeDrums,
  HAT_LANE,
  KICK_LANE,
  SNARE_LANE,
} from '@/src/model/encoding/drumFrames';
import {
  DOUBLE_STROKE,
  encodeVelocity,
  isOnset,
  LANES,
  ON_TIME,
  REST,
  TOUCH_FIELD,
  TRIPLE_STROKE,
  VELOCITY_FIELD,
  type Frame,
} from '@/src/model/encoding/frame';
import { isPlayedByHand } from '@/src/model/manners';

import { allowBetween, allowOnly, createBias, type Bias, type Limits } from './bias';

const QUIETEST = encodeVelocity(0.2);
const LOUDEST_GHOST = encodeVelocity(0.5);
const QUIETEST_KICK = encodeVelocity(0.5);
const LOUDEST = encodeVelocity(1);
const PLAYED_TIMINGS = [-3, -2, -1, 0, 1, 2, 3].map((offset) => ON_TIME + offset);
const FILL_STEPS = 3;

/** What holds on every step: the pieces that the style and prompt call for, and the style's feel. */
function limitKit(brief: Brief): Bias {
  const { sketch, setting } = brief;
  const bias = createBias();
  const timings = isPlayedByHand(brief) ? PLAYED_TIMINGS : [ON_TIME];
  for (const lane of LANES) {
    const canRoll = lane === HAT_LANE && setting.controls.ornaments > 0;
    const isKick = lane === KICK_LANE && setting.category === 'Drums';
    allowOnly(bias, lane, [REST, ...sketch.frames.map((frame) => frame[lane])]);
    allowBetween(bias, VELOCITY_FIELD + lane, isKick ? QUIETEST_KICK : QUIETEST, LOUDEST);
    allowOnly(
      bias,
      TOUCH_FIELD + lane,
      canRoll ? [...timings, DOUBLE_STROKE, TRIPLE_STROKE] : timings,
    );
  }
  return bias;
}

/**
 * For each step, the pieces that must have come in by it, so that none that the style or prompt
 * calls for is left out. A piece that only turns up in the closing fill is optional.
 */
function listEntries(sketch: Frame[]): { lane: number; event: number }[][] {
  const entries = sketch.map((): { lane: number; event: number }[] => []);
  const opening = sketch.findIndex((frame) => LANES.some((lane) => isOnset(frame[lane])));
  for (const lane of LANES) {
    const events = sketch.map((frame) => frame[lane]);
    for (const event of new Set(events.filter(isOnset))) {
      const step = events.indexOf(event);
      if (step === opening || step < sketch.length - FILL_STEPS)
        entries[step].push({ lane, event });
    }
  }
  return entries;
}

function hasBackbeat(frame: Frame): boolean {
  return [SNARE_LANE, CLAP_LANE].some(
    (lane) => isOnset(frame[lane]) && frame[VELOCITY_FIELD + lane] > LOUDEST_GHOST,
  );
}

/** The style's defining hits are always played, and nothing may rival its backbeat. */
export function limitDrums(brief: Brief): Limits {
  const { plan, sketch, stepsPerFrame } = brief;
  const steps = sketch.frames.length;
  const defining = encodeDrums(scaleNotes(plan.definingHits, 1 / stepsPerFrame), 'Drums', steps);
  const keepsBackbeat = defining.some(hasBackbeat);
  const everywhere = limitKit(brief);
  const entries = listEntries(sketch.frames);

  return (draft) => {
    const step = draft.frames.length;
    const frame = defining[step];
    const bias = everywhere.slice();
    if (hasBackbeat(frame)) {
      allowOnly(bias, KICK_LANE, [REST]);
    } else if (keepsBackbeat && step < steps - FILL_STEPS) {
      allowBetween(bias, VELOCITY_FIELD + SNARE_LANE, QUIETEST, LOUDEST_GHOST);
      allowBetween(bias, VELOCITY_FIELD + CLAP_LANE, QUIETEST, LOUDEST_GHOST);
    }
    for (const { lane, event } of entries[step]) {
      if (!draft.frames.some((played) => played[lane] === event)) allowOnly(bias, lane, [event]);
    }
    for (const lane of LANES.filter((struck) => isOnset(frame[struck]))) {
      const velocity = frame[VELOCITY_FIELD + lane];
      allowOnly(bias, lane, [frame[lane]]);
      allowBetween(bias, VELOCITY_FIELD + lane, velocity, Math.min(LOUDEST, velocity + 1));
    }
    return bias;
  };
}
