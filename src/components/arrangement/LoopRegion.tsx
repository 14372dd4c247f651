import { memo, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { formatBars } from '@/src/components/format';
import { Text } from '@/src/components/Text';
import type { BarRange } from '@/src/project/song/blocks';
import { withOpacity } from '@/src/theme/colors';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

import { describeBars } from './describeBars';
import { NUDGE_ACTIONS, nudged } from './nudges';
import { LOOP_STRIP_HEIGHT, LOOP_STRIP_INSET } from './timelineSize';
import type { Arranging } from './useArranging';
import type { Viewport } from './useViewport';

interface LoopRegionProps {
  loop: BarRange & { enabled: boolean };
  viewport: Viewport;
  arranging: Arranging;
}

export const LoopRegion = memo(function LoopRegion({
  loop,
  viewport,
  arranging,
}: LoopRegionProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { startBar, endBar, enabled } = loop;
  const span = useAnimatedStyle(() => viewport.spanOf({ startBar, endBar }));
  const ink = enabled ? palette.onHighlight : palette.text;
  const notch = <View style={[styles.notch, { backgroundColor: ink }]} />;

  function act({ nativeEvent }: AccessibilityActionEvent): void {
    const drop = nudged(nativeEvent.actionName, { kind: 'loop' }, loop);
    if (drop) arranging.nudge(drop);
  }

  return (
    <Animated.View style={[styles.region, span]}>
      <View
        accessible
        aria-label={`Loop region, ${describeBars(loop)}`}
        accessibilityActions={NUDGE_ACTIONS}
        onAccessibilityAction={act}
        style={[styles.strip, enabled && styles.stripOn]}
      >
        {notch}
        <Text variant="tag" color={ink} fitted style={styles.length}>
          {enabled ? formatBars(endBar - startBar) : 'Loop off'}
        </Text>
        {notch}
      </View>
      {enabled && <View style={styles.lanes} />}
    </Animated.View>
  );
});

const useStyles = themedStyles((palette) => ({
  region: {
    position: 'absolute',
    top: LOOP_STRIP_INSET,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  strip: {
    height: LOOP_STRIP_HEIGHT - LOOP_STRIP_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: palette.track,
  },
  stripOn: { backgroundColor: palette.highlight },
  notch: { width: 2, height: 12, marginHorizontal: 5, borderRadius: 1, opacity: 0.5 },
  length: { flex: 1, textAlign: 'center' },
  lanes: {
    flex: 1,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: palette.highlight,
    backgroundColor: withOpacity(palette.highlight, 0.06),
    pointerEvents: 'none',
  },
}));
