import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ArrangementBlock } from '@/src/project/records';
import { rangeOf } from '@/src/project/song/blocks';
import { withOpacity } from '@/src/theme/colors';
import { themedStyles } from '@/src/theme/themedStyles';

import { looseRange } from './grabs';
import { BLOCK_INSET, HANDLE_WIDTH } from './timelineSize';
import type { Drag } from './useDrag';
import type { Viewport } from './useViewport';

const BORDER_WIDTH = 2;
const FRAME_INSET = BLOCK_INSET - BORDER_WIDTH;

interface SelectionFrameProps {
  block: ArrangementBlock;
  viewport: Viewport;
  drag: Drag;
}

/** The trim handles. During a drag they stay under the finger while the block snaps beneath them. */
export function SelectionFrame({ block, viewport, drag }: SelectionFrameProps): ReactNode {
  const styles = useStyles();
  const { laneHeight } = viewport.size;
  const restingRange = rangeOf(block);
  const span = useAnimatedStyle(() => {
    const grab = drag.grab.get();
    if (grab?.subject.kind !== 'block') return viewport.spanOf(restingRange);
    return viewport.spanOf(looseRange(grab, viewport.barAt(drag.finger.get().x)));
  });
  const lane = { top: block.col * laneHeight + FRAME_INSET, height: laneHeight - 2 * FRAME_INSET };
  const handle = (
    <View style={styles.handle}>
      <View style={styles.notch} />
    </View>
  );
  return (
    <Animated.View style={[styles.frame, lane, span]}>
      {handle}
      {handle}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderRadius: 7,
    borderColor: palette.highlight,
    pointerEvents: 'none',
  },
  handle: {
    width: HANDLE_WIDTH,
    maxWidth: '30%',
    margin: -1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.highlight,
  },
  notch: {
    width: 2,
    height: 14,
    borderRadius: 1,
    backgroundColor: withOpacity(palette.onHighlight, 0.55),
  },
}));
