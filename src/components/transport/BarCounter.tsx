import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';
import { usePlayback } from '@/src/hooks/usePlayback';
import { TYPE } from '@/src/theme/typography';

import { QuantizeIndicator } from './QuantizeIndicator';
import { useBeatCount } from './useBeatCount';

/** "99.4" is the longest reading that fits at full size. */
const FULL_SIZE_CHARACTERS = 4;

/** While stopped it shows where Play would start: the top, or the song's playhead. */
export function BarCounter({ startsAtPlayhead }: { startsAtPlayhead: boolean }): ReactNode {
  const count = useBeatCount();
  const startBar = usePlayback(({ playheadBar }) => (startsAtPlayhead ? playheadBar : 0));
  const bar = (count?.bar ?? startBar) + 1;
  const beat = (count?.beat ?? 0) + 1;
  const reading = `${bar}.${beat}`;
  const fontSize = TYPE.counter.fontSize * Math.min(1, FULL_SIZE_CHARACTERS / reading.length);
  return (
    <>
      <QuantizeIndicator litBeats={count ? beat : 0} />
      <View
        accessible
        accessibilityRole="timer"
        aria-label={`Bar ${bar}, beat ${beat}`}
        style={styles.counter}
      >
        <Text variant="counter" allowFontScaling={false} style={{ fontSize }}>
          {reading}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ counter: { minWidth: 82, alignItems: 'center' } });
