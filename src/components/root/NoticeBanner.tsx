import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useCore } from '@/src/hooks/useCore';
import { useEntrance } from '@/src/hooks/useEntrance';
import type { Notice } from '@/src/notices/notices';
import { RADIUS, SHADOW, TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { LARGE_FONT_SCALE } from '@/src/theme/typography';
import { usePalette } from '@/src/theme/usePalette';

export function NoticeBanner({ notice }: { notice: Notice }): ReactNode {
  const { message, action } = notice;
  const isProblem = notice.tone === 'problem';
  const { notices } = useCore();
  const styles = useStyles();
  const palette = usePalette();
  const fadingIn = useEntrance();

  return (
    <Animated.View accessibilityRole="alert" style={[styles.banner, fadingIn]}>
      <Icon
        name={isProblem ? 'warning' : 'info'}
        size={18}
        color={isProblem ? palette.danger : palette.accent}
      />
      <Text variant="caption" maxFontSizeMultiplier={LARGE_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            notices.dismiss(notice);
            action.run();
          }}
          style={styles.button}
        >
          <Text variant="button" tone="accent" fitted>
            {action.label}
          </Text>
        </Touchable>
      )}
      <Touchable aria-label="Dismiss" onPress={() => notices.dismiss(notice)} style={styles.button}>
        <Icon name="close" size={16} color={palette.secondaryText} />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.dialog,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.track,
    backgroundColor: palette.floating,
    boxShadow: SHADOW.floating,
  },
  message: { flex: 1, padding: 10 },
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
