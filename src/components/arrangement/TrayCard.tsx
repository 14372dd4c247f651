import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { OPACITY } from '@/src/theme/sizes';
import { HOLD_MS } from '@/src/theme/touch';

import { TrayCardFace } from './TrayCardFace';
import type { TrayItem } from './trayItems';
import { useCarry, type TrayLinks } from './useCarry';
import { DRAG_SLOP } from './useTimelineGesture';

/** Less than the tray needs to start scrolling, so that a slanting drag lifts the card. */
const LIFT_SLOP = 6;

export function TrayCard({ item, ...links }: TrayLinks & { item: TrayItem }): ReactNode {
  const { arranging } = links;
  const isPressed = useSharedValue(false);
  const dimmed = useAnimatedStyle(() => ({ opacity: isPressed.get() ? OPACITY.pressed : 1 }));

  const append = (): void => arranging.append(item.clips, item.kind === 'Scenes' ? 'song' : 'lane');
  const carry = useCarry(item, links);

  const gesture = Gesture.Race(
    carry().activeOffsetY(-LIFT_SLOP).withTestId(`drag ${item.label}`),
    carry().activateAfterLongPress(HOLD_MS),
    Gesture.Tap()
      .withTestId(`tap ${item.label}`)
      .maxDistance(DRAG_SLOP)
      .onBegin(() => isPressed.set(true))
      .onStart(() => scheduleOnRN(append))
      .onFinalize(() => isPressed.set(false)),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <Animated.View
        accessible
        accessibilityRole="button"
        aria-label={item.label}
        accessibilityActions={[{ name: 'activate', label: 'Add to the song' }]}
        onAccessibilityAction={append}
        onAccessibilityTap={append}
        style={dimmed}
      >
        <TrayCardFace item={item} />
      </Animated.View>
    </GestureDetector>
  );
}
