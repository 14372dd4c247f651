import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { Pill } from '../Pill';
import { Text } from '../Text';

import { ScopeTrace, type ScopeView } from './ScopeTrace';
import { positionOfHz } from './spectrumBars';

const VIEWS: ScopeView[] = ['Waveform', 'FFT'];
const MARKS_HZ = [30, 60, 125, 250, 500, 1000, 2000, 4000, 8000, 16_000];
const MARK_WIDTH = 32;
const HZ_PER_KHZ = 1000;

export function Scope(): ReactNode {
  const styles = useStyles();
  const [view, setView] = useState<ScopeView>('FFT');
  const [size, onLayout] = useMeasuredSize();

  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <Text accessibilityRole="header" variant="strongLabel" fitted style={styles.title}>
          Master scope
        </Text>
        {VIEWS.map((option) => (
          <Pill
            key={option}
            role="radio"
            label={option}
            selected={option === view}
            onPress={() => setView(option)}
            fitted
          />
        ))}
      </View>
      <View aria-hidden testID="scope" onLayout={onLayout} style={styles.picture}>
        <ScopeTrace view={view} size={size} />
      </View>
      <View aria-hidden style={styles.axis}>
        {view === 'FFT' &&
          MARKS_HZ.map((hz) => (
            <Text
              key={hz}
              variant="tiny"
              tone="secondary"
              fitted
              style={[styles.mark, { left: positionOfHz(hz) * size.width - MARK_WIDTH / 2 }]}
            >
              {hz < HZ_PER_KHZ ? hz : `${hz / HZ_PER_KHZ}k`}
            </Text>
          ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    flex: 1,
    paddingHorizontal: 14,
    paddingTop: 8,
    borderRadius: RADIUS.panel,
    backgroundColor: palette.panel,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  picture: { flex: 1, marginTop: 2 },
  axis: { height: 22, justifyContent: 'center' },
  mark: { position: 'absolute', width: MARK_WIDTH, textAlign: 'center' },
}));
