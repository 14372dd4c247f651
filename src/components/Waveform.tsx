import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';

import { WAVEFORM_BAR_WIDTH, waveformPath } from './waveformPath';

interface WaveformProps {
  /** Evenly spaced, from 0 to 1. */
  peaks: readonly number[];
  color: string;
  reversed?: boolean;
  /** Gives the box its size; the bars fill it. */
  style?: StyleProp<ViewStyle>;
}

export function Waveform({ peaks, color, reversed = false, style }: WaveformProps): ReactNode {
  const [{ width, height }, onLayout] = useMeasuredSize();
  const path = useMemo(
    () => waveformPath(reversed ? [...peaks].reverse() : peaks, width, height),
    [peaks, reversed, width, height],
  );
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.box, style]}>
      <Svg width={width} height={height} style={styles.drawing}>
        <Path d={path} stroke={color} strokeWidth={WAVEFORM_BAR_WIDTH} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
  drawing: { position: 'absolute' },
});
