import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PadView } from '@/src/actions/padView';
import { Icon } from '@/src/components/Icon';
import { Spinner } from '@/src/components/Spinner';
import { Text } from '@/src/components/Text';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

import type { PadSize } from './gridLayout';

const MARK_SIZE = 16;

interface StatusFaceProps {
  content: Exclude<PadView['content'], 'loaded'>;
  col: number;
  padSize: PadSize;
}

/** Two plain views, since a new project draws this 64 times. */
function Plus(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.stroke, styles.level]} />
      <View style={[styles.stroke, styles.upright]} />
    </>
  );
}

/** A pad that has nothing to play yet. */
export function StatusFace({ content, col, padSize }: StatusFaceProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  if (content === 'empty') return <Plus />;

  const { icon, words, color } = (
    {
      queued: { icon: 'hourglass', words: 'Queued', color: palette.secondaryText },
      generating: { icon: null, words: 'Generating', color: palette.columns[col].text },
      failed: { icon: 'retry', words: 'Failed · Retry', color: palette.dangerText },
    } as const
  )[content];

  return (
    <View style={[styles.face, padSize === 'large' && styles.oneLine]}>
      {icon ? (
        <Icon name={icon} size={MARK_SIZE} color={color} />
      ) : (
        <Spinner size={MARK_SIZE} color={color} />
      )}
      {padSize !== 'small' && (
        <Text variant="tag" color={color} fitted adjustsFontSizeToFit>
          {words}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stroke: { position: 'absolute', backgroundColor: palette.faint },
  level: { width: 11, height: 1 },
  upright: { width: 1, height: 11 },
  face: { alignItems: 'center', gap: 6 },
  oneLine: { flexDirection: 'row' },
}));
