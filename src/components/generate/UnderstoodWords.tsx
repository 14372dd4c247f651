import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';
import { usePalette } from '@/src/theme/usePalette';

export function UnderstoodWords({ words, col }: { words: string[]; col: number }): ReactNode {
  const { tint, text } = usePalette().columns[col];
  if (words.length === 0) {
    return (
      <View style={styles.line}>
        <Text variant="caption" tone="secondary">
          No words understood yet. Try English words like these.
        </Text>
      </View>
    );
  }
  return (
    <View accessible aria-label={`Understood: ${words.join(', ')}`} style={styles.line}>
      <Text variant="caption" tone="secondary">
        Understood
      </Text>
      {words.map((word) => (
        <View key={word} style={[styles.chip, { backgroundColor: tint }]}>
          <Text variant="label" color={text}>
            {word}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 24, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  chip: { minHeight: 24, justifyContent: 'center', paddingHorizontal: 10, borderRadius: 12 },
});
