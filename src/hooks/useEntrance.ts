import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { FADE } from '@/src/theme/motion';

/** Enough to be seen on the first frame, so that a tap is answered at once. */
const FIRST_OPACITY = 0.2;

/** An opacity that rises to 1 as the component appears. */
export function useEntrance(): SharedValue<number> {
  const opacity = useSharedValue(FIRST_OPACITY);
  useEffect(() => opacity.set(withTiming(1, FADE)), [opacity]);
  return opacity;
}
