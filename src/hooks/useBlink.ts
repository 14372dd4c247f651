import { useEffect } from 'react';
import {
  cancelAnimation,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { FOREVER } from '@/src/theme/motion';

const DIMMEST = 0.35;
const HALF_BLINK = { duration: 280 };

/** An opacity that blinks while something waits for its bar. With Reduce Motion on it stays lit. */
export function useBlink(isBlinking = true): SharedValue<number> {
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (!isBlinking) return;
    opacity.set(withRepeat(withTiming(DIMMEST, HALF_BLINK), FOREVER, true));
    return () => {
      cancelAnimation(opacity);
      opacity.set(1);
    };
  }, [isBlinking, opacity]);

  return opacity;
}
