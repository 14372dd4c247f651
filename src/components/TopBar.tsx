import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/src/hooks/useIsWide';
import { GUTTER, TOUCH_TARGET } from '@/src/theme/sizes';

import { Text } from './Text';

const MIN_TOP_PADDING = 10;

interface TopBarProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The head of every screen. It keeps clear of the status bar itself. */
export function TopBar({ title, leading, trailing }: TopBarProps): ReactNode {
  const isWide = useIsWide();
  const paddingTop = Math.max(useSafeAreaInsets().top, MIN_TOP_PADDING);
  return (
    <View style={[styles.bar, isWide && styles.wideBar, { paddingTop }]}>
      <View style={[styles.side, isWide && styles.evenSide]}>{leading}</View>
      <View style={isWide ? styles.centredTitle : styles.leadingTitle}>
        {title !== undefined && (
          <Text accessibilityRole="header" variant="title" fitted>
            {title}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.trailing, isWide && styles.evenSide]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingBottom: 6,
  },
  wideBar: { paddingHorizontal: GUTTER },
  side: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
  evenSide: { flex: 1 },
  trailing: { justifyContent: 'flex-end' },
  centredTitle: { maxWidth: '36%' },
  leadingTitle: { flex: 1 },
});
