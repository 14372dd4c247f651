import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/src/components/Icon';
import type { IconName } from '@/src/components/icons';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { TOUCH_TARGET } from '@/src/theme/sizes';
import { usePalette } from '@/src/theme/usePalette';

const WIDTH = 60;

interface ToolProps {
  icon: IconName;
  label: string;
  /** For a screen reader, where the label is cut down to fit. */
  fullLabel?: string;
  disabled?: boolean;
  onPress(): void;
}

export function Tool({ icon, label, fullLabel = label, disabled, onPress }: ToolProps): ReactNode {
  const { accent, secondaryText } = usePalette();
  return (
    <Touchable
      aria-label={fullLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.tool}
    >
      <Icon name={icon} color={disabled ? secondaryText : accent} />
      <Text variant="tiny" tone="secondary" fitted adjustsFontSizeToFit style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    width: WIDTH,
    height: TOUCH_TARGET + 8,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  // On a small phone the longest label borrows a little room from its neighbours.
  label: { alignSelf: 'stretch', marginHorizontal: -2, maxWidth: WIDTH, textAlign: 'center' },
});
