import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ClipPlayhead } from '@/src/components/ClipPlayhead';
import { Spinner } from '@/src/components/Spinner';
import { Text } from '@/src/components/Text';
import { Waveform } from '@/src/components/Waveform';
import { useIsShort } from '@/src/hooks/useIsShort';
import { usePadView } from '@/src/hooks/usePadView';
import { usePeaks } from '@/src/hooks/usePeaks';
import { playedBars, type LoadedClip } from '@/src/project/queries';
import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

const RULER_HEIGHT = 20;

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
  const { accent, columns, text } = usePalette();
  const peaks = usePeaks(clip.audioPath);
  const { isRegenerating } = usePadView(clip);
  const isShort = useIsShort();
  return (
    <View style={styles.panel}>
      <View aria-hidden>
        <BarLines bars={playedBars(clip)} />
        <Waveform
          peaks={peaks}
          color={columns[clip.col].fill}
          reversed={clip.reversed}
          style={[styles.waveform, isShort && styles.shortWaveform]}
        />
        <ClipPlayhead clipId={clip.id} color={accent} />
      </View>
      {isRegenerating && (
        <View style={styles.badge}>
          <Spinner color={text} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.panel,
    backgroundColor: palette.canvas,
  },
  bars: { position: 'absolute', inset: 0, flexDirection: 'row' },
  bar: { justifyContent: 'flex-end', borderLeftWidth: 1, borderLeftColor: palette.veil },
  barNumber: { marginLeft: 3, marginBottom: 4 },
  waveform: { height: 112, marginTop: 14, marginBottom: RULER_HEIGHT },
  shortWaveform: { height: 64 },
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    padding: 12,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.floating,
  },
}));
