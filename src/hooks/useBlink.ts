import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { FOREVER } from '@/src/theme/motion';

const DIMMEST = 0.35;
const HALF_BLINK = { duration: 280 };

/** A style that blinks while something waits for its bar. With Reduce Motion on it stays lit. */
export function useBlink(isBlinking = true): AnimatedStyle<ViewStyle> {
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (!isBlinking) return;
    opacity.set(withRepeat(withTiming(DIMMEST, HALF_BLINK), FOREVER, true));
    return () => {
      cancelAnimation(opacity);
      opacity.set(1);
    };
  }, [isBlinking, opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
