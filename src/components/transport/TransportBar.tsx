import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { GUTTER, WIDE_FROM } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { BarCounter } from './BarCounter';
import { KeyAndTempoButton } from './KeyAndTempoButton';
import { PlayButton } from './PlayButton';
import { RecordButton } from './RecordButton';
import { usePlaysSong } from './usePlaysSong';
import { ViewTabs, type ViewTabsProps } from './ViewTabs';

const EDGE_PADDING = 8;

/** One line where there is room for it, and the controls above the tabs where there is not. */
export function TransportBar({ view, onSelectView }: ViewTabsProps): ReactNode {
  const styles = useStyles();
  const [{ width }, onLayout] = useMeasuredSize(useWindowDimensions());
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, EDGE_PADDING);
  const playsSong = usePlaysSong(view);

  const tabs = <ViewTabs view={view} onSelectView={onSelectView} />;
  const controls = (
    <>
      <BarCounter startsAtPlayhead={playsSong} />
      <PlayButton playsSong={playsSong} />
      <RecordButton />
    </>
  );

  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingBottom }]}>
      {width >= WIDE_FROM ? (
        <View style={styles.oneLine}>
          <View style={styles.side}>
            <View style={styles.tabs}>{tabs}</View>
          </View>
          {controls}
          <View style={[styles.side, styles.trailing]}>
            <KeyAndTempoButton isStacked={false} />
          </View>
        </View>
      ) : (
        <View style={styles.twoLines}>
          <View style={styles.spread}>
            {controls}
            <KeyAndTempoButton isStacked />
          </View>
          {tabs}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingTop: EDGE_PADDING,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.separator,
    backgroundColor: palette.page,
  },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: GUTTER },
  side: { flex: 1, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  tabs: { flex: 1, maxWidth: 260 },
  twoLines: { gap: 6, paddingHorizontal: 12 },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 2 },
}));
