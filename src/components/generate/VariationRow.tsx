import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ClipPlayhead } from '@/src/components/ClipPlayhead';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { Waveform } from '@/src/components/Waveform';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { usePeaks } from '@/src/hooks/usePeaks';
import type { LoadedClip } from '@/src/project/queries';
import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

const CHECK_SIZE = 22;

interface VariationRowProps {
  clip: LoadedClip;
  number: number;
  isChosen: boolean;
  isHeard: boolean;
  onChoose(): void;
  onToggleAudition(): void;
}

export function VariationRow({
  clip,
  number,
  isChosen,
  isHeard,
  onChoose,
  onToggleAudition,
}: VariationRowProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { fill, onFill, tint } = palette.columns[clip.col];
  const peaks = usePeaks(clip.audioPath);
  useAnnouncement(`Variation ${number} is ready`);
  return (
    <View style={[styles.row, isChosen && { borderColor: fill, backgroundColor: tint }]}>
      <Touchable
        aria-label={`${isHeard ? 'Stop' : 'Play'} variation ${number}`}
        onPress={onToggleAudition}
        style={styles.audition}
      >
        <Icon name={isHeard ? 'stop' : 'play'} size={20} color={palette.text} />
      </Touchable>
      <Touchable
        accessibilityRole="radio"
        aria-label={`Variation ${number}, ${clip.name}, seed ${clip.seed}`}
        aria-checked={isChosen}
        onPress={onChoose}
        style={styles.choice}
      >
        <View style={styles.words}>
          <Text variant="strongLabel" fitted>
            {clip.name}
          </Text>
          <Text variant="value" tone="secondary" fitted>
            {`Seed ${clip.seed}`}
          </Text>
        </View>
        <View style={styles.picture}>
          <Waveform peaks={peaks} color={fill} style={styles.waveform} />
          {isHeard && <ClipPlayhead clipId={clip.id} color={palette.text} />}
        </View>
        <View style={[styles.check, isChosen && { borderColor: fill, backgroundColor: fill }]}>
          {isChosen && <Icon name="check" size={14} color={onFill} />}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    borderRadius: RADIUS.panel,
    borderWidth: 2,
    borderColor: palette.control,
    backgroundColor: palette.control,
  },
  audition: { width: 48, alignItems: 'center', justifyContent: 'center' },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingRight: 14 },
  words: { width: 104, gap: 2 },
  picture: { flex: 1, overflow: 'hidden', paddingVertical: 3 },
  waveform: { height: 32 },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CHECK_SIZE / 2,
    borderWidth: 1.5,
    borderColor: palette.faint,
  },
}));
