import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { Text } from './Text';

interface GroupedListProps {
  heading?: string;
  /** A note under the group. */
  footnote?: string;
  /** One child a row. */
  children: ReactNode;
}

export function GroupedList({ heading, footnote, children }: GroupedListProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {heading !== undefined && (
        <Text accessibilityRole="header" variant="heading" tone="secondary" style={styles.aside}>
          {heading}
        </Text>
      )}
      <View style={styles.rows}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.aside}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { gap: 8 },
  aside: { paddingHorizontal: GUTTER },
  rows: { overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: palette.sheet },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: GUTTER,
    backgroundColor: palette.separator,
  },
}));
