import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { Pill } from '../Pill';
import { Text } from '../Text';

import { FrequencyAxis } from './FrequencyAxis';
import { ScopeTrace, type ScopeView } from './ScopeTrace';
import { useIsMakingSound } from './useIsMakingSound';

const TITLE = 'Master scope';
const VIEWS: ScopeView[] = ['Waveform', 'FFT'];

/** On one line, the picture takes the place of the title and has no axis. */
export function Scope({ isOneLine }: { isOneLine: boolean }): ReactNode {
  const styles = useStyles();
  const [view, setView] = useState<ScopeView>('FFT');
  const [size, onLayout] = useMeasuredSize();
  const isMakingSound = useIsMakingSound();

  const picture = (
    <View key="picture" aria-hidden testID="scope" onLayout={onLayout} style={styles.picture}>
      <ScopeTrace view={view} size={size} />
      {!isMakingSound && (
        <Text variant="label" tone="secondary" fitted style={styles.silence}>
          Nothing is playing
        </Text>
      )}
    </View>
  );
  const views = (
    <View accessibilityRole="radiogroup" aria-label={TITLE} style={styles.line}>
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
  );

  if (isOneLine) {
    return (
      <View style={[styles.panel, styles.line, styles.oneLinePanel]}>
        {picture}
        {views}
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      <View style={styles.line}>
        <Text accessibilityRole="header" variant="strongLabel" fitted style={styles.title}>
          {TITLE}
        </Text>
        {views}
      </View>
      {picture}
      <View aria-hidden style={styles.axis}>
        {view === 'FFT' && <FrequencyAxis width={size.width} />}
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
  oneLinePanel: { paddingHorizontal: 8, paddingBottom: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  picture: { flex: 1, alignSelf: 'stretch' },
  silence: { position: 'absolute', bottom: '54%', alignSelf: 'center' },
  axis: { height: 22, justifyContent: 'center' },
}));
