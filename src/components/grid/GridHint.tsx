import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { isGridSilent } from '@/src/components/transport/isGridSilent';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useProject } from '@/src/hooks/useSession';
import { GRID_COLUMNS } from '@/src/project/limits';
import { GUTTER, SHADOW, TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import type { GridLayout } from './gridLayout';
import { hintFor } from './hintFor';

/** Teaches the gestures on a new grid. It floats and lets taps through, so no pad moves for it. */
export function GridHint({ layout: { padSize, sceneShare } }: { layout: GridLayout }): ReactNode {
  const styles = useStyles();
  const isSilent = usePlayback(isGridSilent);
  const hint = useProject(({ clips }) => hintFor(clips, isSilent));
  if (hint === null) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.overPads}>
        <View style={styles.capsule}>
          <Icon name="tap" size={20} />
          <Text
            variant={padSize === 'small' ? 'label' : 'button'}
            fitted
            numberOfLines={3}
            style={styles.words}
          >
            {hint}
          </Text>
        </View>
      </View>
      {/* Keeps a phone's hint, which is nearly as wide as the grid, off the scene buttons. */}
      {padSize === 'small' && <View style={{ flex: sceneShare }} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  overPads: { flex: GRID_COLUMNS, alignItems: 'center', paddingHorizontal: GUTTER },
  words: { flexShrink: 1 },
  capsule: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.floating,
    boxShadow: SHADOW.floating,
  },
}));
