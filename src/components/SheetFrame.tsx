import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsWide } from '@/src/hooks/useIsWide';
import { useTopBarInset } from '@/src/hooks/useTopBarInset';
import { MOVE } from '@/src/theme/motion';
import { GUTTER, RADIUS, READING_WIDTH, SHADOW } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

const RISE_DISTANCE = 32;
const PULL_SLOP = 8;
const PULL_TO_CLOSE_DISTANCE = 110;
/** A pull counts as far as it would have gone in this much more time, so a flick closes too. */
const COASTING_SECONDS = 0.1;
/** The content has a gutter of its own, and this much of it may lie over the home bar's room. */
const GUTTER_SHARED = 8;

interface SheetFrameProps {
  label: string;
  /** Pulling it down closes the sheet. */
  header: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A sheet's card: floating in the middle of a tablet, and filling a phone from the bottom. */
export function SheetFrame({ label, header, onClose, children }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const top = useTopBarInset();
  const { bottom } = useSafeAreaInsets();
  const drop = useSharedValue(RISE_DISTANCE);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, MOVE)), [drop]);

  const pull = Gesture.Pan()
    .withTestId('sheet-pull')
    .activeOffsetY(PULL_SLOP)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, wasReleased) => {
      drop.set(withTiming(0, MOVE));
      const distance = translationY + velocityY * COASTING_SECONDS;
      if (wasReleased && distance > PULL_TO_CLOSE_DISTANCE) scheduleOnRN(onClose);
    });

  const placement = isWide
    ? [styles.floating, { marginTop: top + GUTTER, marginBottom: bottom + GUTTER }]
    : [styles.filling, { marginTop: top, paddingBottom: Math.max(0, bottom - GUTTER_SHARED) }];

  return (
    <View style={styles.centre}>
      <Animated.View role="dialog" aria-label={label} style={[styles.card, placement, dropped]}>
        <GestureDetector gesture={pull}>
          <View collapsable={false}>
            {!isWide && <View style={styles.grabber} />}
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  card: { overflow: 'hidden', backgroundColor: palette.sheet, boxShadow: SHADOW.floating },
  floating: {
    flexShrink: 1,
    width: READING_WIDTH,
    padding: 8,
    paddingTop: 14,
    borderRadius: RADIUS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
  },
  filling: {
    flex: 1,
    width: '100%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 6,
    borderRadius: 2.5,
    backgroundColor: palette.track,
  },
}));
