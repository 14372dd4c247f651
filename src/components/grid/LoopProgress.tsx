import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useEveryFrame } from '@/src/hooks/useEveryFrame';
import { useSession } from '@/src/hooks/useSession';

/** A line along the foot of a pad that grows as its clip goes round. */
export function LoopProgress({ clipId, color }: { clipId: string; color: string }): ReactNode {
  const { playback } = useSession();
  const progress = useSharedValue(0);
  const grown = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  useEveryFrame(() => progress.set(playback.clipProgress(clipId) ?? 0));
  return <Animated.View style={[styles.line, { backgroundColor: color }, grown]} />;
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4, transformOrigin: 'left' },
});
