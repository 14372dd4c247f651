import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAudible } from '@/src/audio/mixRules';
import { Text } from '@/src/components/Text';
import { useProject } from '@/src/hooks/useSession';
import { CATEGORIES } from '@/src/music/categories';
import { usePalette } from '@/src/theme/usePalette';

import type { PadSize } from './gridLayout';

/** A column that the mixer has silenced is struck through, so a mute pad is no mystery. */
export function ColumnHeader({ col, padSize }: { col: number; padSize: PadSize }): ReactNode {
  const palette = usePalette();
  const isHeard = useProject(({ columns }) => isAudible(columns[col], columns));
  const isSmall = padSize === 'small';
  return (
    <View style={styles.header}>
      <Text
        accessibilityRole="header"
        aria-label={isHeard ? undefined : `${CATEGORIES[col]}, silenced in the mixer`}
        variant={isSmall ? 'tiny' : 'strongLabel'}
        color={isHeard ? palette.columns[col].text : palette.secondaryText}
        fitted
        adjustsFontSizeToFit
        style={[styles.name, !isHeard && styles.silenced]}
      >
        {CATEGORIES[col]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1 },
  name: { maxWidth: '130%', marginHorizontal: -4, textAlign: 'center', fontWeight: '600' },
  silenced: { textDecorationLine: 'line-through' },
});
