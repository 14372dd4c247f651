import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAudible } from '@/src/audio/mixRules';
import { Text } from '@/src/components/Text';
import { useProject } from '@/src/hooks/useSession';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

import type { TimelineSize } from './timelineSize';

/** The empty lanes, each with its column's name. */
export const Lanes = memo(function Lanes({ size }: { size: TimelineSize }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const columns = useProject((document) => document.columns);

  return columns.map((column) => {
    const colors = palette.columns[column.colIndex];
    return (
      <View key={column.id} style={[styles.lane, { height: size.laneHeight }]}>
        <View
          style={[styles.label, size.isRoomy && styles.roomyLabel, { width: size.labelsWidth }]}
        >
          {size.isRoomy && <View style={[styles.dot, { backgroundColor: colors.fill }]} />}
          <View style={styles.words}>
            {size.isRoomy ? (
              <Text variant="strongLabel" fitted>
                {column.category}
              </Text>
            ) : (
              <Text variant="tag" color={colors.text} fitted>
                {column.category}
              </Text>
            )}
            {!isAudible(column, columns) && (
              <Text variant="tiny" tone="secondary" fitted>
                {column.muted ? 'Muted' : 'Silent'}
              </Text>
            )}
          </View>
        </View>
        <View style={styles.ground} />
      </View>
    );
  });
});

const useStyles = themedStyles((palette) => ({
  lane: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingLeft: 9 },
  roomyLabel: { paddingLeft: 15 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  words: { flexShrink: 1 },
  ground: { flex: 1, backgroundColor: palette.emptyPad },
}));
