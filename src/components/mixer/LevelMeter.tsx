import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { gainToDecibels } from '@/src/dsp/decibels';
import { useEveryFrame } from '@/src/hooks/useEveryFrame';
import { themedStyles } from '@/src/theme/themedStyles';

import { FADER_TAPER } from './faderScale';
import { useIsMakingSound } from './useIsMakingSound';

const WIDTH = 8;
const FULL_FALL_MS = 1200;

interface LevelMeterProps {
  readPeak(): number;
  color: string;
}

/** Rises at once and falls slowly, so that a short hit can be seen. */
export function LevelMeter({ readPeak, color }: LevelMeterProps): ReactNode {
  const styles = useStyles();
  const isMakingSound = useIsMakingSound();
  const shown = useSharedValue(0);
  // Reading a shared value from JavaScript waits for the UI thread, so the last one is kept here.
  const last = useRef({ level: 0, atMs: 0 });
  const raised = useAnimatedStyle(() => ({ transform: [{ scaleY: shown.get() }] }));

  useEveryFrame(() => {
    const atMs = Date.now();
    const fallen = last.current.level - (atMs - last.current.atMs) / FULL_FALL_MS;
    const level = isMakingSound
      ? Math.max(fallen, FADER_TAPER.positionOf(gainToDecibels(readPeak())))
      : 0;
    if (level !== last.current.level) shown.set(level);
    last.current = { level, atMs };
  }, isMakingSound);

  return (
    <View aria-hidden style={styles.well}>
      <Animated.View style={[styles.level, { backgroundColor: color }, raised]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  well: {
    width: WIDTH,
    overflow: 'hidden',
    borderRadius: WIDTH / 2,
    backgroundColor: palette.page,
  },
  level: { flex: 1, transformOrigin: 'bottom' },
}));
