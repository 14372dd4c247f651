import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/Text';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useProject } from '@/src/hooks/useSession';
import { beatStartSteps, stepsPerBar } from '@/src/music/meter';
import type { PlaybackState } from '@/src/playback/playbackState';
import { isWaitingForBar } from '@/src/playback/playStates';
import { meterOf } from '@/src/project/queries';
import { themedStyles } from '@/src/theme/themedStyles';

function isAnythingWaiting({ clips, song }: PlaybackState): boolean {
  return [song, ...Object.values(clips)].some(isWaitingForBar);
}

/** One light for each felt beat, as wide as the beat is long. Launches land when it starts over. */
export function QuantizeIndicator({ litBeats }: { litBeats: number }): ReactNode {
  const styles = useStyles();
  const meter = useProject(({ project }) => meterOf(project));
  const isWaiting = usePlayback(isAnythingWaiting);
  const starts = beatStartSteps(meter);
  return (
    <View
      accessible
      aria-label={isWaiting ? 'Waiting for the next bar' : 'Clips start and stop on the next bar'}
      style={styles.indicator}
    >
      <View style={styles.lights}>
        {starts.map((start, beat) => {
          const lengthSteps = (starts[beat + 1] ?? stepsPerBar(meter)) - start;
          return (
            <View
              key={start}
              style={[styles.light, beat < litBeats && styles.lit, { flex: lengthSteps }]}
            />
          );
        })}
      </View>
      <Text variant={isWaiting ? 'tag' : 'small'} tone={isWaiting ? 'accent' : 'secondary'} fitted>
        Next bar
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  indicator: { width: 62, gap: 5, paddingTop: 2 },
  lights: { flexDirection: 'row', gap: 3 },
  light: { height: 6, borderRadius: 3, backgroundColor: palette.track },
  lit: { backgroundColor: palette.accent },
}));
