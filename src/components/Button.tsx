import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Palette } from '@/src/theme/palettes';
import { RADIUS } from '@/src/theme/sizes';
import { usePalette } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonKind = 'primary' | 'secondary' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: ButtonKind;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** For a screen reader, where the label alone does not say enough. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function colorsOf(kind: ButtonKind, palette: Palette): { ground: string; ink: string } {
  return {
    primary: { ground: palette.accentFill, ink: palette.onAccent },
    secondary: { ground: palette.control, ink: palette.accentText },
    danger: { ground: palette.control, ink: palette.dangerText },
    plain: { ground: 'transparent', ink: palette.accentText },
  }[kind];
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  disabled = false,
  busy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { ground, ink } = colorsOf(kind, usePalette());
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: ground }, style]}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="button" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.panel,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
