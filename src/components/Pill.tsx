import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useHaptics } from '@/src/hooks/useHaptics';
import { RADIUS, TOUCH_TARGET } from '@/src/theme/sizes';
import { usePalette } from '@/src/theme/usePalette';

import { LiveTouchable } from './LiveTouchable';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HEIGHT = 36;
const REACH = (TOUCH_TARGET - HEIGHT) / 2;

interface PillProps {
  label: string;
  onPress(): void;
  /** A `radio` is one of a group, a `switch` is on or off, and a `button` just acts. */
  role?: 'button' | 'radio' | 'switch';
  selected?: boolean;
  /** The colours while selected, where the accent would say the wrong thing. */
  selectedColors?: { fill: string; onFill: string };
  disabled?: boolean;
  /** For a surface that cannot grow with the system's text size. */
  fitted?: boolean;
  /** For one that is pressed while another finger plays. */
  live?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Pill({
  label,
  onPress,
  role = 'button',
  selected = false,
  selectedColors,
  disabled,
  fitted,
  live = false,
  accessibilityLabel = label,
  style,
}: PillProps): ReactNode {
  const palette = usePalette();
  const haptics = useHaptics();
  const { fill, onFill } = selectedColors ?? { fill: palette.accentFill, onFill: palette.onAccent };
  const Surface = live ? LiveTouchable : Touchable;
  return (
    <Surface
      accessibilityRole={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      hitSlop={REACH}
      onPress={() => {
        haptics('selection');
        onPress();
      }}
      style={[styles.pill, { backgroundColor: selected ? fill : palette.pill }, style]}
    >
      <Text
        variant="label"
        color={selected ? onFill : palette.text}
        fitted={fitted}
        adjustsFontSizeToFit={fitted}
        style={styles.label}
      >
        {label}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: HEIGHT + REACH,
    minHeight: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  label: { textAlign: 'center' },
});
