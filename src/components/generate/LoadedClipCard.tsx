import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { SOURCE_NAMES } from '@/src/components/editor/wording';
import { formatBars, joinDetails } from '@/src/components/format';
import { Icon } from '@/src/components/Icon';
import { Spinner } from '@/src/components/Spinner';
import { Text } from '@/src/components/Text';
import { Waveform } from '@/src/components/Waveform';
import { usePadView } from '@/src/hooks/usePadView';
import { usePeaks } from '@/src/hooks/usePeaks';
import { useProject } from '@/src/hooks/useSession';
import { playedBars, type LoadedClip } from '@/src/project/queries';
import { RADIUS, TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

import { describeMismatch } from './describeMismatch';

interface LoadedClipCardProps {
  clip: LoadedClip;
  onEdit(): void;
  onRegenerate(): void;
  onCancel(): void;
}

export function LoadedClipCard({
  clip,
  onEdit,
  onRegenerate,
  onCancel,
}: LoadedClipCardProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { fill, tint } = palette.columns[clip.col];
  const peaks = usePeaks(clip.audioPath);
  const { isRegenerating, sourceBadge } = usePadView(clip);
  const mismatch = useProject(({ project }) => describeMismatch([clip], project));
  const canUpgrade = sourceBadge === 'upgrade';
  const details = [formatBars(playedBars(clip)), SOURCE_NAMES[clip.source], `Seed ${clip.seed}`];

  return (
    <View style={[styles.card, { backgroundColor: tint }]}>
      <View style={styles.line}>
        {isRegenerating && <Spinner color={palette.text} />}
        <View style={styles.words}>
          <Text variant="title" fitted>
            {clip.name}
          </Text>
          <Text variant="value" tone="secondary">
            {isRegenerating ? 'Regenerating…' : joinDetails(...details)}
          </Text>
        </View>
        <Waveform peaks={peaks} reversed={clip.reversed} color={fill} style={styles.waveform} />
      </View>
      {mismatch !== '' && (
        <View style={styles.line}>
          <Icon name="warning" size={14} color={palette.text} />
          <Text variant="caption" style={styles.words}>{`Made ${mismatch}.`}</Text>
        </View>
      )}
      <ButtonRow>
        <Button label="Edit clip" icon="edit" onPress={onEdit} style={styles.button} />
        {isRegenerating ? (
          <Button label="Cancel" onPress={onCancel} style={styles.button} />
        ) : (
          <Button
            label={canUpgrade ? 'Regenerate to upgrade' : 'Regenerate'}
            icon={canUpgrade ? 'sparkles' : 'retry'}
            onPress={onRegenerate}
            style={styles.button}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 10, padding: 10, borderRadius: RADIUS.panel },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  words: { flexShrink: 1, gap: 2 },
  waveform: { flexGrow: 1, flexBasis: 80, height: 32, marginLeft: 8 },
  button: { minHeight: TOUCH_TARGET, paddingHorizontal: 10, backgroundColor: palette.sheet },
}));
