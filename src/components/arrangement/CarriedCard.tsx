import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { RADIUS, SHADOW } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import type { Point } from './timelineSize';
import { CARD_HEIGHT, TrayCardFace } from './TrayCardFace';
import type { TrayItem } from './trayItems';

/** Puts the card's grip under the finger. */
const GRIP_X = 15;

interface CarriedCardProps {
  item: TrayItem;
  finger: SharedValue<Point>;
  labelsWidth: number;
}

/** The tray card that follows the finger on its way to the lanes. */
export function CarriedCard({ item, finger, labelsWidth }: CarriedCardProps): ReactNode {
  const styles = useStyles();
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: finger.get().x }, { translateY: finger.get().y }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.card, { left: labelsWidth - GRIP_X }, following]}>
      <TrayCardFace item={item} />
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    position: 'absolute',
    top: -CARD_HEIGHT / 2,
    borderRadius: RADIUS.panel,
    // In the dark its shadow cannot be seen.
    borderWidth: 1,
    borderColor: palette.track,
    boxShadow: SHADOW.floating,
    pointerEvents: 'none',
  },
}));
