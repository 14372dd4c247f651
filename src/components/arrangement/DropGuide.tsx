import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/src/components/Text';
import type { BarRange } from '@/src/project/song/blocks';
import { withOpacity } from '@/src/theme/colors';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

import { describeBars } from './describeBars';
import { LOOP_STRIP_HEIGHT, RULER_HEIGHT } from './timelineSize';
import type { Viewport } from './useViewport';

const MAX_FLAG_WIDTH = 96;
const FLAG_HEIGHT = 22;

/** Shows on the ruler which bars a drag will land on, since the finger covers the block. */
export function DropGuide({ range, viewport }: { range: BarRange; viewport: Viewport }): ReactNode {
  const styles = useStyles();
  const { onAccent } = usePalette();
  const span = useAnimatedStyle(() => viewport.spanOf(range));
  const flagPlace = useAnimatedStyle(() => ({
    left: Math.max(0, Math.min(viewport.xOf(range.startBar), viewport.size.width - MAX_FLAG_WIDTH)),
  }));
  return (
    <>
      <Animated.View style={[styles.band, span]}>
        <View style={styles.onRuler} />
      </Animated.View>
      <Animated.View style={[styles.flag, flagPlace]}>
        <Text variant="tag" color={onAccent} fitted>
          {describeBars(range)}
        </Text>
      </Animated.View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  band: {
    position: 'absolute',
    top: LOOP_STRIP_HEIGHT,
    bottom: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.accent,
    pointerEvents: 'none',
  },
  onRuler: { height: RULER_HEIGHT, backgroundColor: withOpacity(palette.accent, 0.14) },
  flag: {
    position: 'absolute',
    top: LOOP_STRIP_HEIGHT + (RULER_HEIGHT - FLAG_HEIGHT) / 2,
    height: FLAG_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: palette.accentFill,
    pointerEvents: 'none',
  },
}));
