import { useEffect, type ReactNode } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { FOREVER } from '@/src/theme/motion';
import { usePalette } from '@/src/theme/usePalette';

const DEFAULT_SIZE = 18;
const TURN = { duration: 1100, easing: Easing.linear };
const FULL_TURN_DEGREES = 360;

/** Turns on the UI thread, so it stays smooth while a clip is being made. */
export function Spinner({
  size = DEFAULT_SIZE,
  color,
}: {
  size?: number;
  color?: string;
}): ReactNode {
  const { secondaryText } = usePalette();
  const degrees = useSharedValue(0);
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  useEffect(() => {
    degrees.set(withRepeat(withTiming(FULL_TURN_DEGREES, TURN), FOREVER));
    return () => cancelAnimation(degrees);
  }, [degrees]);

  return (
    <Animated.View aria-hidden style={[{ width: size, height: size }, turning]}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d="M22 12A10 10 0 1 1 12 2"
          fill="none"
          stroke={color ?? secondaryText}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}
