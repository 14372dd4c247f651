import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { Waveform } from '@/src/components/Waveform';
import { usePeaks } from '@/src/hooks/usePeaks';
import { useProject } from '@/src/hooks/useSession';
import { clipAt, type Pad } from '@/src/project/queries';
import { TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

import { padName } from './wording';

interface TargetPadProps {
  pad: Pad;
  /** The pad of the clip being copied is lit, and cannot be picked. */
  isOriginal: boolean;
  onPick(pad: Pad): void;
}

export function TargetPad({ pad, isOriginal, onPick }: TargetPadProps): ReactNode {
  const styles = useStyles();
  const { columns, faint } = usePalette();
  const { fill, onFill, tint } = columns[pad.col];
  const clip = useProject((document) => clipAt(document, pad));
  const peaks = usePeaks(clip?.audioPath ?? null);
  const face = clip ? (
    <Waveform
      peaks={peaks}
      color={isOriginal ? onFill : fill}
      reversed={clip.reversed}
      style={styles.waveform}
    />
  ) : (
    <Icon name="add" size={14} color={faint} />
  );

  if (isOriginal) return <View style={[styles.pad, { backgroundColor: fill }]}>{face}</View>;
  return (
    <Touchable
      aria-label={`Copy to ${padName(pad)}${clip ? `, replacing ${clip.name}` : ''}`}
      onPress={() => onPick(pad)}
      style={[styles.pad, clip && { backgroundColor: tint }]}
    >
      {face}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pad: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: palette.control,
  },
  waveform: { width: '76%', height: '50%' },
}));
