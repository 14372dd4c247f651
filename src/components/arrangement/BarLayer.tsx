import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Viewport } from './useViewport';

const UNIT_BAR_WIDTH = 32;

interface BarLayerProps {
  viewport: Viewport;
  /** The children lie at `bar × drawnBarWidth`. */
  drawnBarWidth: number;
  children: ReactNode;
}

/**
 * Scrolls and zooms its children on the UI thread. The zoom is split between two views so that the
 * inner one changes in the same frame as the layout that it makes up for, and nothing jumps.
 */
export function BarLayer({ viewport, drawnBarWidth, children }: BarLayerProps): ReactNode {
  const lens = useAnimatedStyle(() => ({
    transform: [
      { translateX: viewport.xOf(0) },
      { scaleX: viewport.barWidth.get() / UNIT_BAR_WIDTH },
    ],
  }));
  return (
    <Animated.View style={[styles.layer, lens]}>
      <View style={[styles.layer, { transform: [{ scaleX: UNIT_BAR_WIDTH / drawnBarWidth }] }]}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left' },
});
