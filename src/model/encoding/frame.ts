import { total } from '@/src/music/statistics';

/**
 * One sixteenth of a part, as the network reads and writes it: an event, a velocity and a touch for
 * each of five lanes. A drum lane holds a few pieces. Pitched lanes are a chord's notes from the top
 * down, and all take the top lane's length, velocity and touch.
 */
export type Frame = number[];

export const LANES = [0, 1, 2, 3, 4] as const;
export const TOP_LANE = 0;

/** A lane's event is at `frame[lane]`, and its other fields at these offsets from there. */
export const VELOCITY_FIELD = LANES.length;
export const TOUCH_FIELD = 2 * LANES.length;

/** Events: silence, the last note going on, a place in four octaves of the scale, or a drum. */
export const REST = 0;
export const HOLD = 1;
export const FIRST_PITCH = 2;
export const PITCH_COUNT = 28;
const PIECES_PER_LANE = 4;
export const FIRST_KIT_PIECE = FIRST_PITCH + PITCH_COUNT;
export const FIRST_PERCUSSION_PIECE = FIRST_KIT_PIECE + PIECES_PER_LANE;
export const EVENT_COUNT = FIRST_PERCUSSION_PIECE + PIECES_PER_LANE;

export const VELOCITY_COUNT = 16;

/** Touches: eleven timings from early to late, then the other ways to play a note. */
export const ON_TIME = 5;
export const LATEST = 2 * ON_TIME;
export const STEPS_PER_TIMING = 0.05;
export const CLIPPED = 11;
export const GLIDE = 12;
export const DOUBLE_STROKE = 13;
export const TRIPLE_STROKE = 14;
export const TOUCH_COUNT = 15;

/** How many values each field of a frame can take. */
export const FIELD_SIZES = [EVENT_COUNT, VELOCITY_COUNT, TOUCH_COUNT].flatMap((size) =>
  LANES.map(() => size),
);

/** Where each field's values start when all are laid end to end, as the network scores them. */
export const FIELD_STARTS = FIELD_SIZES.map((_, field) => total(FIELD_SIZES.slice(0, field)));
export const CHOICE_COUNT = LANES.length * (EVENT_COUNT + VELOCITY_COUNT + TOUCH_COUNT);

export function createSilentFrame(): Frame {
  return FIELD_SIZES.map(() => REST);
}

export function isOnset(event: number): boolean {
  return event >= FIRST_PITCH;
}

export function isPitch(event: number): boolean {
  return event >= FIRST_PITCH && event < FIRST_KIT_PIECE;
}

/** The frame that struck what a looping part is playing at a step, or a silent one in a rest. */
export function soundingFrame(frames: readonly Frame[], step: number): Frame {
  let struckAt = step % frames.length;
  while (frames[struckAt][TOP_LANE] === HOLD) struckAt -= 1;
  return frames[struckAt];
}

export function encodeVelocity(velocity: number): number {
  return Math.max(0, Math.round(Math.min(1, velocity) * VELOCITY_COUNT) - 1);
}

export function decodeVelocity(value: number): number {
  return (value + 1) / VELOCITY_COUNT;
}
