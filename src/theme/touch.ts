export const HOLD_MS = 400;
export const DOUBLE_TAP_MS = 280;

/** A finger that strikes a small pad often rolls off its edge, and still means that pad. */
export const ROLL_DISTANCE = 32;
/** On a key with no hold, a finger may rest until the bar comes round. */
export const LONGEST_REST_MS = 60_000;
