import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useBlink } from '@/src/hooks/useBlink';
import { themedStyles } from '@/src/theme/themedStyles';

/** Marks a key whose start or stop is waiting for the bar. */
export function WaitingOutline({ cornerRadius }: { cornerRadius: number }): ReactNode {
  const styles = useStyles();
  const blinking = useBlink();
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.outline, { borderRadius: cornerRadius }, blinking]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  outline: { borderWidth: 2, borderColor: palette.text },
}));
