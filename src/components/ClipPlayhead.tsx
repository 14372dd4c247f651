import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useEveryFrame } from '@/src/hooks/useEveryFrame';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSession } from '@/src/hooks/useSession';

/** A line that crosses its parent as the clip goes round, and is hidden while that is not heard. */
export function ClipPlayhead({ clipId, color }: { clipId: string; color: string }): ReactNode {
  const { playback } = useSession();
  const [{ width }, onLayout] = useMeasuredSize();
  const mayBeHeard = usePlayback(
    ({ isRunning, auditionClipIds, variationAudioPath }) =>
      isRunning || auditionClipIds.includes(clipId) || variationAudioPath !== null,
  );
  const progress = useSharedValue<number | null>(null);
  useEveryFrame(() => progress.set(playback.clipProgress(clipId)), mayBeHeard);

  const placed = useAnimatedStyle(() => ({
    opacity: progress.get() === null ? 0 : 1,
    transform: [{ translateX: (progress.get() ?? 0) * width }],
  }));
  return (
    <View onLayout={onLayout} style={styles.track}>
      <Animated.View
        testID="clip-playhead"
        style={[styles.line, { backgroundColor: color }, placed]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { flex: 1, width: 2, marginLeft: -1 },
});
