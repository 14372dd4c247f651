import { memo, useEffect, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { useEveryFrame } from '@/src/hooks/useEveryFrame';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSession } from '@/src/hooks/useSession';
import { themedStyles } from '@/src/theme/themedStyles';

import { nudged } from './nudges';
import { LOOP_STRIP_HEIGHT, RULER_HEIGHT } from './timelineSize';
import type { Arranging } from './useArranging';
import type { Drag } from './useDrag';
import type { Viewport } from './useViewport';

const LINE_WIDTH = 2;
const KNOB_SIZE = 10;
const ACTIONS = [
  { name: 'increment', label: 'A bar later' },
  { name: 'decrement', label: 'A bar earlier' },
];

interface PlayheadProps {
  /** Where a finger is holding it. */
  draggedBar: number | null;
  viewport: Viewport;
  drag: Drag;
  arranging: Arranging;
}

export const Playhead = memo(function Playhead({
  draggedBar,
  viewport,
  drag,
  arranging,
}: PlayheadProps): ReactNode {
  const styles = useStyles();
  const { playback } = useSession();
  const restingBar = usePlayback((state) => state.playheadBar);
  const isMoving = usePlayback((state) => state.song !== 'stopped');
  const bar = useSharedValue(restingBar);
  useEveryFrame(() => bar.set(playback.songPosition()), isMoving);
  useEffect(() => bar.set(playback.songPosition()), [bar, playback, restingBar]);
  useEffect(() => {
    const startBar = playback.songPosition();
    if (isMoving && !viewport.shows(startBar)) viewport.reveal({ startBar, endBar: Infinity });
  }, [isMoving, playback, viewport]);

  // Turns the page when the playhead runs off it, but leaves alone someone who has scrolled away.
  useAnimatedReaction(
    () => bar.get(),
    (now, before) => {
      const hasLeft = before !== null && viewport.shows(before) && !viewport.shows(now);
      if (hasLeft && !drag.grab.get()) viewport.firstBar.set(Math.floor(now));
    },
  );

  const placed = useAnimatedStyle(() => {
    const x = viewport.xOf(draggedBar ?? bar.get());
    return { opacity: x > -LINE_WIDTH ? 1 : 0, transform: [{ translateX: x }] };
  });

  function act({ nativeEvent }: AccessibilityActionEvent): void {
    const nudge = nativeEvent.actionName === 'increment' ? 'later' : 'earlier';
    const drop = nudged(
      nudge,
      { kind: 'playhead' },
      { startBar: restingBar, endBar: restingBar + 1 },
    );
    if (drop) arranging.nudge(drop);
  }

  return (
    <>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Playhead"
        aria-valuetext={`Bar ${restingBar + 1}`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={act}
        style={styles.ruler}
      />
      <Animated.View style={[styles.line, placed]}>
        <View style={styles.knob} />
      </Animated.View>
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  ruler: {
    position: 'absolute',
    top: LOOP_STRIP_HEIGHT,
    width: '100%',
    height: RULER_HEIGHT,
  },
  line: {
    position: 'absolute',
    top: LOOP_STRIP_HEIGHT,
    bottom: 0,
    width: LINE_WIDTH,
    alignItems: 'center',
    backgroundColor: palette.accent,
    pointerEvents: 'none',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginTop: -KNOB_SIZE / 2,
    borderRadius: KNOB_SIZE / 2,
    backgroundColor: palette.accent,
  },
}));
