import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { useProject } from '@/src/hooks/useSession';
import { SHADOW, TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

/** Floats over an empty grid and lets taps through, so no pad moves when it goes. */
export function FirstTapHint(): ReactNode {
  const styles = useStyles();
  const isEmpty = useProject(({ clips }) => clips.every((clip) => clip.isPregenerated));
  if (!isEmpty) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <View style={styles.capsule}>
        <Icon name="tap" size={20} />
        <Text variant="button" fitted>
          Tap a pad to make a clip
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  capsule: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 18,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.floating,
    boxShadow: SHADOW.floating,
  },
}));
