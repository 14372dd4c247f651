import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { useTopBarInset } from '@/src/hooks/useTopBarInset';
import { GUTTER, TOUCH_TARGET, WIDE_FROM } from '@/src/theme/sizes';

import { DockedProblem } from './root/DockedProblem';
import { useProblems } from './root/useProblems';
import { DownloadChip } from './setup/DownloadChip';
import { Text } from './Text';

/** Enough for the download chip and two buttons, with their gaps and the gutter. */
const ROOM_BESIDE_TITLE = 256;

interface TopBarProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/**
 * The head of every screen. It keeps clear of the status bar itself. A wide one shows a problem in
 * place of its title, so that no pad moves, unless a sheet is in front and shows the problem itself.
 */
export function TopBar({ title, leading, trailing }: TopBarProps): ReactNode {
  const [{ width }, onLayout] = useMeasuredSize(useWindowDimensions());
  const isWide = width >= WIDE_FROM;
  const isInFront = useIsFocused();
  const hasProblem = useProblems().length > 0;
  const isProblemInBar = isWide && isInFront && hasProblem;
  const evenSide = isWide && !isProblemInBar && styles.evenSide;
  const paddingTop = useTopBarInset();
  return (
    <>
      <View onLayout={onLayout} style={[styles.bar, isWide && styles.wideBar, { paddingTop }]}>
        <View style={[styles.side, evenSide]}>{leading}</View>
        {isProblemInBar ? (
          <DockedProblem shape="capsule" />
        ) : (
          <View style={isWide ? { maxWidth: width - 2 * ROOM_BESIDE_TITLE } : styles.leadingTitle}>
            {title !== undefined && (
              <Text accessibilityRole="header" variant="title" fitted>
                {title}
              </Text>
            )}
          </View>
        )}
        <View style={[styles.side, styles.trailing, evenSide]}>
          <DownloadChip />
          {trailing}
        </View>
      </View>
      {!isWide && <DockedProblem />}
    </>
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
  leadingTitle: { flex: 1 },
});
