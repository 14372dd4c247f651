import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/src/components/Slider';
import { Text } from '@/src/components/Text';
import type { Range } from '@/src/project/limits';

interface SliderRowProps {
  label: string;
  value: number;
  range: Range;
  step: number;
  format(value: number): string;
  onChange(value: number): void;
  /** A few small words under the value. */
  footnote?: string;
}

/** A named slider that rests at 0, with its value beside it. */
export function SliderRow({ footnote, ...slider }: SliderRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="input" fitted style={styles.label}>
        {slider.label}
      </Text>
      <Slider {...slider} resetValue={0} fillFrom={0} nudge={1} style={styles.slider} />
      <View style={styles.reading}>
        <Text aria-hidden variant="caption" tone="secondary" fitted style={styles.value}>
          {slider.format(slider.value)}
        </Text>
        {footnote !== undefined && (
          <Text variant="small" tone="secondary" fitted>
            {footnote}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 56 },
  slider: { flex: 1 },
  reading: { width: 80, alignItems: 'flex-end' },
  value: { fontVariant: ['tabular-nums'] },
});
