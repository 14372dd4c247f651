import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';

import { positionOfHz } from './spectrumBars';

const MARKS_HZ = [30, 60, 125, 250, 500, 1000, 2000, 4000, 8000, 16_000];
const MARK_WIDTH = 32;
const HZ_PER_KILOHERTZ = 1000;

/** Names each octave under a spectrum of this width. */
export function FrequencyAxis({ width }: { width: number }): ReactNode {
  return MARKS_HZ.map((hz) => (
    <Text
      key={hz}
      variant="tiny"
      tone="secondary"
      fitted
      style={[styles.mark, { left: positionOfHz(hz) * width - MARK_WIDTH / 2 }]}
    >
      {hz < HZ_PER_KILOHERTZ ? hz : `${hz / HZ_PER_KILOHERTZ}k`}
    </Text>
  ));
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', width: MARK_WIDTH, textAlign: 'center' },
});
