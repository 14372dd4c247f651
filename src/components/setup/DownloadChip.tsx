import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { wholePercent } from '@/src/components/format';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useIsWide } from '@/src/hooks/useIsWide';
import { TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

import { isUnfinished, STAGE_ICONS, STAGE_LABELS, useDownload } from './useDownload';

const HEIGHT = 36;

/** The model's progress in a top bar, for as long as its download is unfinished. */
export function DownloadChip(): ReactNode {
  const styles = useStyles();
  const { accent, danger } = usePalette();
  const router = useRouter();
  const isWide = useIsWide();
  const { stage, fraction } = useDownload();
  if (!isUnfinished(stage)) return null;

  const progress = stage === 'failed' ? 'failed' : `${wholePercent(fraction)}%`;
  return (
    <Touchable
      aria-label={`Model download, ${wholePercent(fraction)}%, ${STAGE_LABELS[stage]}`}
      hitSlop={(TOUCH_TARGET - HEIGHT) / 2}
      onPress={() => router.navigate('/settings')}
      style={styles.chip}
    >
      <Icon name={STAGE_ICONS[stage]} size={18} color={stage === 'failed' ? danger : accent} />
      <Text variant="label" fitted style={styles.figures}>
        {isWide || stage === 'failed' ? `Model ${progress}` : progress}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: HEIGHT / 2,
    backgroundColor: palette.veil,
  },
  figures: { fontVariant: ['tabular-nums'] },
}));
