/** How many of the clip's steps one written step lasts. */
export const HALF_TIME = 2;
export const NORMAL_TIME = 1;
export const DOUBLE_TIME = 0.5;

/** A style bears being slowed more than being hurried, so these are not mirror images. */
const HALF_TIME_FROM_RATIO = 1.45;
const DOUBLE_TIME_UP_TO_RATIO = 0.62;

/** A style never changes the tempo. Far from its usual one, it plays in half or double time. */
export function stepScaleAt(bpm: number, usualBpm: number): number {
  if (bpm >= usualBpm * HALF_TIME_FROM_RATIO) return HALF_TIME;
  if (bpm <= usualBpm * DOUBLE_TIME_UP_TO_RATIO) return DOUBLE_TIME;
  return NORMAL_TIME;
}
