import { Gesture, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Services } from '@/src/core/services';
import { FADE } from '@/src/theme/motion';
import { HOLD_MS, LONGEST_REST_MS, ROLL_DISTANCE } from '@/src/theme/touch';

const LIT_OPACITY = 0.22;

/** Times are read on the UI thread, so a busy JS thread cannot stretch or squeeze a double-tap. */
export interface KeyTouches {
  onTouchDown?(atMs: number): void;
  onRelease(atMs: number): void;
  onHold?(): void;
}

interface KeyFeedback {
  lightOpacity: SharedValue<number>;
  haptics: Services['haptics'];
}

/** Each key has a gesture of its own, so that each finger acts alone. */
export function keyGesture(
  testId: string,
  { onTouchDown, onRelease, onHold }: KeyTouches,
  { lightOpacity, haptics }: KeyFeedback,
): ComposedGesture | GestureType {
  function touchDown(atMs: number): void {
    haptics('light');
    onTouchDown?.(atMs);
  }

  const tap = Gesture.Tap()
    .withTestId(`${testId}-tap`)
    .maxDuration(LONGEST_REST_MS)
    .maxDistance(ROLL_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      lightOpacity.set(LIT_OPACITY);
      scheduleOnRN(touchDown, Date.now());
    })
    .onEnd((_event, wasReleased) => {
      if (wasReleased) scheduleOnRN(onRelease, Date.now());
    })
    .onFinalize(() => lightOpacity.set(withTiming(0, FADE)));

  if (!onHold) return tap;

  const held = (): void => {
    haptics('medium');
    onHold();
  };

  const hold = Gesture.LongPress()
    .withTestId(`${testId}-hold`)
    .minDuration(HOLD_MS)
    .maxDistance(ROLL_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onStart(() => scheduleOnRN(held));

  return Gesture.Race(hold, tap);
}
