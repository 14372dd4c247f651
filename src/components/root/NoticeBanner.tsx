import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useCore } from '@/src/hooks/useCore';
import { useEntrance } from '@/src/hooks/useEntrance';
import type { Notice } from '@/src/notices/notices';
import { GUTTER, TOUCH_TARGET } from '@/src/theme/sizes';
import { LARGE_FONT_SCALE, TYPE } from '@/src/theme/typography';
import { usePalette } from '@/src/theme/usePalette';

interface NoticeBannerProps {
  notice: Notice;
  /** How many there are to read, this one included. */
  outOf?: number;
  /** Fits two lines into the height of a button. */
  snug?: boolean;
  style: StyleProp<ViewStyle>;
}

export function NoticeBanner({ notice, outOf = 1, snug, style }: NoticeBannerProps): ReactNode {
  const { message, action } = notice;
  const isProblem = notice.tone === 'problem';
  const { notices } = useCore();
  const palette = usePalette();
  const fadingIn = useEntrance();

  return (
    <Animated.View accessibilityRole="alert" style={[styles.banner, style, fadingIn]}>
      <View style={styles.mark}>
        <Icon
          name={isProblem ? 'warning' : 'info'}
          size={18}
          color={isProblem ? palette.danger : palette.accent}
        />
        {outOf > 1 && (
          <Text aria-label={`1 of ${outOf}`} variant="small" tone="secondary" fitted>
            {`1/${outOf}`}
          </Text>
        )}
      </View>
      <Text
        variant="caption"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={[styles.message, snug && styles.snug]}
      >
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

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER },
  mark: { alignItems: 'center', gap: 2 },
  message: { flex: 1, paddingLeft: 10, paddingRight: 4, paddingVertical: 6 },
  snug: { paddingVertical: TOUCH_TARGET / 2 - TYPE.caption.lineHeight },
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
