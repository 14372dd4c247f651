import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITY } from '@/src/theme/sizes';
import { HOLD_MS } from '@/src/theme/touch';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** What every button is made of: it dims while pressed and fades when disabled. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      accessibilityRole="button"
      delayLongPress={HOLD_MS}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && touchStyles.pressed,
        disabled && touchStyles.disabled,
      ]}
      {...props}
    />
  );
}

export const touchStyles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
