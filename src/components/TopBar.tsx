import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { GUTTER, TOUCH_TARGET, WIDE_FROM } from '@/src/theme/sizes';

import { DownloadChip } from './setup/DownloadChip';
import { Text } from './Text';

const MIN_TOP_INSET = 10;

interface TopBarProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** How far below the top of the window a bar's buttons start. */
export function useTopBarInset(): number {
  return Math.max(useSafeAreaInsets().top, MIN_TOP_INSET);
}

/** The head of every screen. It keeps clear of the status bar itself. */
export function TopBar({ title, leading, trailing }: TopBarProps): ReactNode {
  const [{ width }, onLayout] = useMeasuredSize(useWindowDimensions());
  const isWide = width >= WIDE_FROM;
  const paddingTop = useTopBarInset();
  return (
    <View onLayout={onLayout} style={[styles.bar, isWide && styles.wideBar, { paddingTop }]}>
      <View style={[styles.side, isWide && styles.evenSide]}>{leading}</View>
      <View style={isWide ? styles.centredTitle : styles.leadingTitle}>
        {title !== undefined && (
          <Text accessibilityRole="header" variant="title" fitted>
            {title}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.trailing, isWide && styles.evenSide]}>
        <DownloadChip />
        {trailing}
      </View>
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
