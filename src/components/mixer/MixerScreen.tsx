import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useIsWide } from '@/src/hooks/useIsWide';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { CATEGORIES } from '@/src/music/categories';
import { GUTTER } from '@/src/theme/sizes';

import { ColumnStrip } from './ColumnStrip';
import { MasterStrip } from './MasterStrip';
import { mixerLayout, STRIP_GAP, STRIP_MARGIN } from './mixerLayout';
import { Scope } from './Scope';

export function MixerScreen(): ReactNode {
  const isWide = useIsWide();
  const [size, onLayout] = useMeasuredSize(useWindowDimensions());
  const layout = mixerLayout(size);

  return (
    <ScrollView
      onLayout={onLayout}
      scrollEnabled={layout.scrollsDown}
      style={[styles.mixer, isWide && styles.wide]}
      contentContainerStyle={styles.spaced}
    >
      <View style={[styles.scope, { height: layout.scopeHeight }]}>
        <Scope isOneLine={layout.isScopeOneLine} />
      </View>
      <View style={[styles.strips, { height: layout.stripHeight }]}>
        <ScrollView
          horizontal
          scrollEnabled={layout.scrollsSideways}
          showsHorizontalScrollIndicator={false}
        >
          {CATEGORIES.map((category, col) => (
            <ColumnStrip key={category} col={col} width={layout.stripWidth} />
          ))}
        </ScrollView>
        <MasterStrip width={layout.masterWidth} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  mixer: { flex: 1, marginHorizontal: STRIP_MARGIN, marginTop: 4, marginBottom: 10 },
  wide: { marginHorizontal: GUTTER - STRIP_MARGIN },
  spaced: { gap: STRIP_GAP },
  scope: { marginHorizontal: STRIP_MARGIN },
  strips: { flexDirection: 'row' },
});
