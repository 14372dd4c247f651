import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { FADE } from '@/src/theme/motion';

/** Enough to be seen on the first frame, so that a tap is answered at once. */
const FIRST_OPACITY = 0.2;

/** A style that fades the component in as it appears. */
export function useEntrance(): AnimatedStyle<ViewStyle> {
  const opacity = useSharedValue(FIRST_OPACITY);
  useEffect(() => opacity.set(withTiming(1, FADE)), [opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
