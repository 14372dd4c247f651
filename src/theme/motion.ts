import { Easing } from 'react-native-reanimated';

const EASE = Easing.bezier(0.33, 0, 0.2, 1);

/** Settings for `withTiming`, which skips to the end when Reduce Motion is on. */
export const FADE = { duration: 180, easing: EASE };
export const MOVE = { duration: 220, easing: EASE };

/** The repeat count that `withRepeat` takes for an animation with no end. */
export const FOREVER = -1;
