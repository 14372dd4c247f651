import { scaleNotes, type Brief } from '@/src/model/brief';
import { CLAP_LANE, encodeDrums, KICK_LANE, SNARE_LANE } from '@/src/model/encoding/drumFrames';
import {
  encodeVelocity,
  isOnset,
  LANES,
  REST,
  VELOCITY_FIELD,
  type Frame,
} from '@/src/model/encoding/frame';

import { allowBetween, allowOnly, type Bias, type Limits } from './bias';
import { limitFeel, LOUDEST, QUIETEST, type Place } from './drumFeel';

const LOUDEST_GHOST = encodeVelocity(0.5);
const FILL_STEPS = 3;

/** The style's feel, on only the pieces that the style and prompt call for. */
function limitKit(brief: Brief, place: Place): Bias {
  const bias = limitFeel(brief, place);
  for (const lane of LANES) {
    allowOnly(bias, lane, [REST, ...brief.sketch.frames.map((frame) => frame[lane])]);
  }
  return bias;
}

/**
 * For each step, the pieces that must have come in by it, so that none that the style or prompt
 * calls for is left out.
 */
function listEntries(sketch: Frame[]): { lane: number; event: number }[][] {
  const entries = sketch.map((): { lane: number; event: number }[] => []);
  for (const lane of LANES) {
    const events = sketch.map((frame) => frame[lane]);
    for (const event of new Set(events.filter(isOnset))) {
      entries[events.indexOf(event)].push({ lane, event });
    }
  }
  return entries;
}

function hasBackbeat(frame: Frame): boolean {
  return [SNARE_LANE, CLAP_LANE].some(
    (lane) => isOnset(frame[lane]) && frame[VELOCITY_FIELD + lane] > LOUDEST_GHOST,
  );
}

function placeOf(step: number, { plan, sketch }: Brief): Place {
  if (step === 0) return 'top';
  const mayFill = plan.controls.dials.fills >= 0;
  return mayFill && step >= sketch.frames.length - FILL_STEPS ? 'fill' : 'groove';
}

/** The style's defining hits are always played, and nothing may rival its backbeat. */
export function limitDrums(brief: Brief): Limits {
  const { plan, sketch, stepsPerFrame } = brief;
  const steps = sketch.frames.length;
  const defining = encodeDrums(scaleNotes(plan.definingHits, 1 / stepsPerFrame), 'Drums', steps);
  const keepsBackbeat = defining.some(hasBackbeat);
  const kits = {
    top: limitKit(brief, 'top'),
    groove: limitKit(brief, 'groove'),
    fill: limitKit(brief, 'fill'),
  };
  const entries = listEntries(sketch.frames);

  return (draft) => {
    const step = draft.frames.length;
    const frame = defining[step];
    const place = placeOf(step, brief);
    const bias = kits[place].slice();
    if (hasBackbeat(frame)) {
      allowOnly(bias, KICK_LANE, [REST]);
    } else if (keepsBackbeat && place !== 'fill') {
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
