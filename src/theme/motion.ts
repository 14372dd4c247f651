import { Easing } from 'react-native-reanimated';

export const HOLD_MS = 400;
export const DOUBLE_TAP_MS = 280;

const EASE = Easing.bezier(0.33, 0, 0.2, 1);

/** Settings for `withTiming`, which skips to the end when Reduce Motion is on. */
export const FADE = { duration: 180, easing: EASE };
export const MOVE = { duration: 220, easing: EASE };
