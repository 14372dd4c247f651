import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PadView } from '@/src/actions/padView';
import { formatBarCount, formatBars } from '@/src/components/format';
import { Icon } from '@/src/components/Icon';
import { Spinner } from '@/src/components/Spinner';
import { Text } from '@/src/components/Text';

import type { PadSize } from './gridLayout';

export const MARK_SIZES: Record<PadSize, number> = { large: 11, medium: 11, small: 9 };

interface ClipMarksProps {
  view: PadView;
  bars: number;
  padSize: PadSize;
  ink: string;
  quietInk: string;
}

/** A clip's badges, and its length or, once it is launched, what it is doing. */
export function ClipMarks({ view, bars, padSize, ink, quietInk }: ClipMarksProps): ReactNode {
  const { playback, sourceBadge, hasMismatch, isRegenerating } = view;
  const size = MARK_SIZES[padSize];
  return (
    <View style={[styles.marks, padSize !== 'large' && styles.spread]}>
      {isRegenerating ? (
        <Spinner size={size} color={ink} />
      ) : (
        <View style={styles.badges}>
          {hasMismatch && padSize !== 'small' && <Icon name="warning" size={size} color={ink} />}
          {sourceBadge && (
            <Icon name="sparkles" size={size} color={sourceBadge === 'upgrade' ? ink : quietInk} />
          )}
        </View>
      )}
      {playback === 'stopped' ? (
        <Text variant={padSize === 'small' ? 'tiny' : 'small'} color={quietInk} fitted>
          {padSize === 'medium' && !hasMismatch ? formatBars(bars) : formatBarCount(bars)}
        </Text>
      ) : (
        <Icon name={playback === 'stopping' ? 'stop' : 'play'} size={size} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { minHeight: 14, flexDirection: 'row', alignItems: 'center', gap: 3 },
  spread: { flexDirection: 'row-reverse', justifyContent: 'space-between', gap: 0 },
  badges: { flexDirection: 'row', gap: 1 },
});
