import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { GRID_COLUMNS } from '@/src/project/limits';

import { HEADER_HEIGHT } from './timelineSize';
import type { Viewport } from './useViewport';

/** The space under the ruler. Its children scroll up and down where the lanes do not all fit. */
export function LaneWindow({
  viewport,
  children,
}: {
  viewport: Viewport;
  children: ReactNode;
}): ReactNode {
  const { scrollY, size } = viewport;
  const scrolled = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }));
  return (
    <View style={styles.window}>
      <Animated.View style={[{ height: size.laneHeight * GRID_COLUMNS }, scrolled]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    bottom: 0,
    width: '100%',
    overflow: 'hidden',
  },
});
