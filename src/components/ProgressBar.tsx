import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/src/theme/themedStyles';

import { wholePercent } from './format';

const HEIGHT = 6;

interface ProgressBarProps {
  /** Read by a screen reader. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = wholePercent(fraction);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { alignSelf: 'stretch', borderRadius: HEIGHT / 2, backgroundColor: palette.track },
  fill: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: palette.accent },
}));
