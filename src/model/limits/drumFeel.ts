import type { Brief } from '@/src/model/brief';
import { HAT_LANE, KICK_LANE, RIDE_LANE } from '@/src/model/encoding/drumFrames';
import {
  DOUBLE_STROKE,
  encodeVelocity,
  LANES,
  ON_TIME,
  TOUCH_FIELD,
  TRIPLE_STROKE,
  VELOCITY_FIELD,
} from '@/src/model/encoding/frame';
import { decodePart } from '@/src/model/encoding/part';
import { isPlayedByHand } from '@/src/model/manners';
import { KIT_PIECES } from '@/src/music/drumPieces';

import { allowBetween, allowOnly, createBias, type Bias } from './bias';

/** Where a step lies in the loop. */
export type Place = 'top' | 'groove' | 'fill';

export const QUIETEST = encodeVelocity(0.2);
export const LOUDEST = encodeVelocity(1);
const QUIETEST_KICK = encodeVelocity(0.5);
/** The corpus's drummers ride as their main cymbal, which is far louder than a style wants it. */
const RIDE_ALLOWANCE = 1.1;
const HAND_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
/** A kick any looser flams with the Bass. */
const FOOT_OFFSETS = [-1, 0, 1];

function listTimings(brief: Brief, isKick: boolean, place: Place): number[] {
  if (!isPlayedByHand(brief)) return [ON_TIME];
  // An early hit on the first step would have its attack at the far end of the loop.
  return (isKick ? FOOT_OFFSETS : HAND_OFFSETS)
    .filter((offset) => place !== 'top' || offset >= 0)
    .map((offset) => ON_TIME + offset);
}

/** How hard, and how far off the grid, each lane may be struck. */
export function limitFeel(brief: Brief, place: Place): Bias {
  const { sketch, setting } = brief;
  const bias = createBias();
  for (const lane of LANES) {
    const isKick = lane === KICK_LANE && setting.category === 'Drums';
    const canRoll = lane === HAT_LANE && setting.controls.ornaments > 0;
    const rolls = canRoll ? [DOUBLE_STROKE, TRIPLE_STROKE] : [];
    allowBetween(bias, VELOCITY_FIELD + lane, isKick ? QUIETEST_KICK : QUIETEST, LOUDEST);
    allowOnly(bias, TOUCH_FIELD + lane, [...listTimings(brief, isKick, place), ...rolls]);
  }
  const rides = decodePart(sketch).filter(({ pitch }) => pitch === KIT_PIECES.ride);
  if (rides.length > 0 && place !== 'fill') {
    const loudest = RIDE_ALLOWANCE * Math.max(...rides.map(({ velocity }) => velocity));
    allowBetween(bias, VELOCITY_FIELD + RIDE_LANE, QUIETEST, encodeVelocity(loudest));
  }
  return bias;
}
