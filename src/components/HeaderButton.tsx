import { GlassView } from 'expo-glass-effect';
import type { ReactNode } from 'react';

import { TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  icon: IconName;
  /** Read by a screen reader; the button shows only its icon. */
  label: string;
  onPress(): void;
  disabled?: boolean;
}

/**
 * A round icon button, under glass where the system has it. It keeps its own ground there too,
 * since iOS can leave the glass out on a screen that fades in.
 */
export function HeaderButton({ icon, label, onPress, disabled }: HeaderButtonProps): ReactNode {
  const styles = useStyles();
  const { scheme } = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      hitSlop={4}
      onPress={() => onPress()}
      style={styles.ground}
    >
      <GlassView colorScheme={scheme} style={styles.circle}>
        <Icon name={icon} />
      </GlassView>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ground: { borderRadius: TOUCH_TARGET / 2, backgroundColor: palette.veil },
}));
