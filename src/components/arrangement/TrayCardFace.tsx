import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/src/components/format';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { CATEGORIES } from '@/src/music/categories';
import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

import type { TrayItem } from './trayItems';

export const CARD_HEIGHT = 52;

export function TrayCardFace({ item }: { item: TrayItem }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { col } = item.clips[0];
  const isScene = item.kind === 'Scenes';

  const chips = palette.columns.map(({ fill }, chipCol) => {
    const isFilled = item.clips.some((clip) => clip.col === chipCol);
    return <View key={chipCol} style={[styles.chip, isFilled && { backgroundColor: fill }]} />;
  });

  return (
    <View style={[styles.card, !isScene && { backgroundColor: palette.columns[col].tint }]}>
      <Icon name="grip" size={18} color={palette.secondaryText} />
      <View style={styles.words}>
        <Text variant="strongLabel" fitted>
          {item.name}
          {isScene && <Text variant="label" tone="secondary">{` ${item.detail}`}</Text>}
        </Text>
        {isScene ? (
          <View style={styles.chips}>{chips}</View>
        ) : (
          <Text variant="small" color={palette.columns[col].text} fitted>
            {joinDetails(CATEGORIES[col], item.detail)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    height: CARD_HEIGHT,
    maxWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 6,
    paddingRight: 12,
    borderRadius: RADIUS.panel,
    backgroundColor: palette.panel,
  },
  words: { flexShrink: 1, gap: 3 },
  chips: { flexDirection: 'row', gap: 2, marginVertical: 2 },
  chip: { width: 10, height: 10, borderRadius: 3, backgroundColor: palette.track },
}));
