import { useEffect, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DOUBLE_TAP_MS } from '@/src/theme/touch';

/** A drag along the slider is its own; one across it is left to the list it lies in. */
const ALONG_SLOP: [number, number] = [-3, 3];
const ACROSS_SLOP: [number, number] = [-10, 10];

interface SliderDragOptions {
  label: string;
  /** Where the slider's value puts the thumb, from 0 to 1. */
  restingPosition: number;
  travelPoints: number;
  vertical: boolean;
  disabled: boolean;
  onMove(position: number): void;
  onReset(): void;
}

/** The thumb follows the finger on the UI thread, from wherever it was, and never jumps to it. */
export function useSliderDrag({
  label,
  restingPosition,
  travelPoints,
  vertical,
  disabled,
  onMove,
  onReset,
}: SliderDragOptions): { gesture: ComposedGesture; position: SharedValue<number> } {
  const position = useSharedValue(restingPosition);
  const grabbedAt = useSharedValue(restingPosition);
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) position.set(restingPosition);
  }, [isHeld, position, restingPosition]);

  const pan = vertical
    ? Gesture.Pan().activeOffsetY(ALONG_SLOP).failOffsetX(ACROSS_SLOP)
    : Gesture.Pan().activeOffsetX(ALONG_SLOP).failOffsetY(ACROSS_SLOP);

  const drag = pan
    .withTestId(`${label} drag`)
    .enabled(!disabled)
    .onStart(() => {
      'worklet';
      grabbedAt.set(position.get());
      scheduleOnRN(setIsHeld, true);
    })
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      const movedPoints = vertical ? -translationY : translationX;
      position.set(Math.min(1, Math.max(0, grabbedAt.get() + movedPoints / travelPoints)));
      scheduleOnRN(onMove, position.get());
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setIsHeld, false);
    });

  const doubleTap = Gesture.Tap()
    .withTestId(`${label} reset`)
    .enabled(!disabled)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .onStart(() => scheduleOnRN(onReset));

  return { gesture: Gesture.Race(drag, doubleTap), position };
}
