import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { LONGEST_REST_MS, ROLL_DISTANCE } from '@/src/theme/touch';

import { touchStyles } from './Touchable';

const ACTIONS = [{ name: 'activate', label: 'Activate' }];

interface LiveTouchableProps extends ViewProps {
  onPress(): void;
  disabled?: boolean;
  hitSlop?: number;
}

/**
 * A button to be played with the other hand. A pad or a fader that takes a finger cancels every
 * plain `Touchable`, so this one is a gesture, as they are.
 */
export function LiveTouchable({
  onPress,
  disabled = false,
  hitSlop = 0,
  style,
  ...props
}: LiveTouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const activate = disabled ? undefined : () => onPress();

  const tap = Gesture.Tap()
    .withTestId(`${props['aria-label']} tap`)
    .runOnJS(true)
    .enabled(!disabled)
    .hitSlop(hitSlop)
    .maxDuration(LONGEST_REST_MS)
    .maxDistance(ROLL_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setIsPressed(true))
    .onEnd((_event, wasReleased) => {
      if (wasReleased) onPress();
    })
    .onFinalize(() => setIsPressed(false));

  return (
    <GestureDetector gesture={tap} touchAction="manipulation">
      <View
        accessible
        accessibilityRole="button"
        aria-disabled={disabled}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={activate}
        onAccessibilityTap={activate}
        hitSlop={hitSlop}
        style={[style, isPressed && touchStyles.pressed, disabled && touchStyles.disabled]}
        {...props}
      />
    </GestureDetector>
  );
}
