import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Text } from '@/src/components/Text';
import { Waveform } from '@/src/components/Waveform';
import { useEveryFrame } from '@/src/hooks/useEveryFrame';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { usePeaks } from '@/src/hooks/usePeaks';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSession } from '@/src/hooks/useSession';
import { playedBars, type LoadedClip } from '@/src/project/queries';
import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

const RULER_HEIGHT = 20;
/** Under this window height the waveform gives up room, so that every control stays in view. */
const SHORT_WINDOW = 740;

function Playhead({ clipId, travelPoints }: { clipId: string; travelPoints: number }): ReactNode {
  const styles = useStyles();
  const { playback } = useSession();
  const mayBeHeard = usePlayback(
    ({ isRunning, auditionClipIds }) => isRunning || auditionClipIds.includes(clipId),
  );
  const progress = useSharedValue<number | null>(null);
  useEveryFrame(() => progress.set(playback.clipProgress(clipId)), mayBeHeard);

  const placed = useAnimatedStyle(() => ({
    opacity: progress.get() === null ? 0 : 1,
    transform: [{ translateX: (progress.get() ?? 0) * travelPoints }],
  }));
  return <Animated.View testID="clip-playhead" style={[styles.playhead, placed]} />;
}

/** A line and a number for each bar. A last bar that is cut short is drawn narrower. */
function BarLines({ bars }: { bars: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {Array.from({ length: Math.ceil(bars) }, (_, bar) => (
        <View key={bar} style={[styles.bar, { flex: Math.min(1, bars - bar) }]}>
          <Text variant="tiny" tone="secondary" fitted style={styles.barNumber}>
            {bar + 1}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ClipWaveform({ clip }: { clip: LoadedClip }): ReactNode {
  const styles = useStyles();
  const { fill } = usePalette().columns[clip.col];
  const peaks = usePeaks(clip.audioPath);
  const [{ width }, onLayout] = useMeasuredSize();
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  return (
    <View aria-hidden style={styles.panel}>
      <View onLayout={onLayout}>
        <BarLines bars={playedBars(clip)} />
        <Waveform
          peaks={peaks}
          color={fill}
          reversed={clip.reversed}
          style={[styles.waveform, isShort && styles.shortWaveform]}
        />
        <Playhead clipId={clip.id} travelPoints={width} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: { paddingHorizontal: 12, borderRadius: RADIUS.panel, backgroundColor: palette.canvas },
  bars: { position: 'absolute', inset: 0, flexDirection: 'row' },
  bar: { justifyContent: 'flex-end', borderLeftWidth: 1, borderLeftColor: palette.veil },
  barNumber: { marginLeft: 3, marginBottom: 4 },
  waveform: { height: 112, marginTop: 14, marginBottom: RULER_HEIGHT },
  shortWaveform: { height: 64 },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: palette.accent,
  },
}));
