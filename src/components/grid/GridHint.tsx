import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useProject } from '@/src/hooks/useSession';
import { isLoaded } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';
import { SHADOW, TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

/** The rows that the hint lies over. */
const MIDDLE_ROWS = [3, 4];

function hintFor({ clips }: ProjectDocument): string | null {
  const [first, second] = clips.filter((clip) => !clip.isPregenerated);
  if (!first) return 'Tap a pad to make a clip';
  if (second || !isLoaded(first) || MIDDLE_ROWS.includes(first.row)) return null;
  return 'Tap to play, double-tap to edit, hold to prompt';
}

/** Teaches the gestures on a new grid. It floats and lets taps through, so no pad moves for it. */
export function GridHint(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const hint = useProject(hintFor);
  if (hint === null) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <View style={styles.capsule}>
        <Icon name="tap" size={20} />
        <Text variant={isWide ? 'button' : 'label'} fitted numberOfLines={3} style={styles.words}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  words: { flexShrink: 1 },
  capsule: {
    // Clear of the scene buttons.
    maxWidth: '74%',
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
