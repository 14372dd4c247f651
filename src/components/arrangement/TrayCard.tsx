import type { ReactNode } from 'react';
import type { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  measure,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedRef,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { dropLengthBars } from '@/src/project/song/songEditor';
import { OPACITY } from '@/src/theme/sizes';
import { HOLD_MS } from '@/src/theme/touch';

import type { Grab } from './grabs';
import type { Point } from './timelineSize';
import { TrayCardFace } from './TrayCardFace';
import type { TrayItem } from './trayItems';
import type { Arranging } from './useArranging';
import type { Drag } from './useDrag';
import { DRAG_SLOP } from './useTimelineGesture';
import type { Viewport } from './useViewport';

/** Less than the tray needs to start scrolling, so that a slanting drag lifts the card. */
const LIFT_SLOP = 6;

export interface TrayLinks {
  viewport: Viewport;
  drag: Drag;
  arranging: Arranging;
  /** The view that holds the lanes and their labels. */
  lanesRef: AnimatedRef<View>;
  onCarry(item: TrayItem | null): void;
}

export function TrayCard({ item, ...links }: TrayLinks & { item: TrayItem }): ReactNode {
  const { viewport, drag, arranging, lanesRef, onCarry } = links;
  const { labelsWidth } = viewport.size;
  const isPressed = useSharedValue(false);
  const dimmed = useAnimatedStyle(() => ({ opacity: isPressed.get() ? OPACITY.pressed : 1 }));

  const append = (): void => arranging.append(item.clips, item.kind === 'Scenes' ? 'song' : 'lane');
  const pickUp = (): void => onCarry(item);
  // Held by the middle of its first bar, so that it starts in the bar under the finger.
  const grab: Grab = {
    subject: { kind: 'clips', clipIds: item.clips.map(({ id }) => id) },
    part: 'body',
    range: { startBar: 0, endBar: dropLengthBars(item.clips) },
    atBar: 0.5,
  };

  const onTimeline = (absoluteX: number, absoluteY: number): Point => {
    'worklet';
    const { pageX, pageY } = measure(lanesRef) ?? { pageX: 0, pageY: 0 };
    return { x: absoluteX - pageX - labelsWidth, y: absoluteY - pageY };
  };

  const carry = (): PanGesture =>
    Gesture.Pan()
      .onStart(({ absoluteX, absoluteY }) => {
        drag.begin(grab, onTimeline(absoluteX, absoluteY));
        scheduleOnRN(pickUp);
      })
      .onUpdate(({ absoluteX, absoluteY }) => drag.moveTo(onTimeline(absoluteX, absoluteY)))
      .onEnd((_event, wasLifted) => {
        drag.end(wasLifted);
        scheduleOnRN(onCarry, null);
      });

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
