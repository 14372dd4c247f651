import { useEffect, useRef, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useHaptics } from '@/src/hooks/useHaptics';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import type { Range } from '@/src/project/limits';
import { OPACITY, TOUCH_TARGET } from '@/src/theme/sizes';
import { usePalette } from '@/src/theme/usePalette';

import { SliderTrack } from './SliderTrack';
import { evenTaper, snapToStep, type Taper } from './sliderValues';
import { useSliderDrag } from './useSliderDrag';

const THUMB_SIZE = 28;
const SMALL_THUMB_SIZE = 20;

const ACTIONS = [
  { name: 'increment', label: 'Increase' },
  { name: 'decrement', label: 'Decrease' },
  { name: 'reset', label: 'Reset' },
];

interface SliderProps {
  /** Read by a screen reader. The caller draws any label and value that are to be seen. */
  label: string;
  value: number;
  range: Range;
  step: number;
  /** What a double-tap returns to. */
  resetValue: number;
  /** Called all through a drag. */
  onChange(value: number): void;
  /** The value as a screen reader says it. */
  format(value: number): string;
  /** How far one screen-reader swipe moves the value: one step, unless given. */
  nudge?: number;
  /** The value that the fill grows from: the minimum, unless given. */
  fillFrom?: number;
  taper?: Taper;
  vertical?: boolean;
  smallThumb?: boolean;
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  value,
  range,
  step,
  resetValue,
  onChange,
  format,
  nudge = step,
  fillFrom = range.min,
  taper = evenTaper(range),
  vertical = false,
  smallThumb = false,
  color,
  disabled = false,
  style,
}: SliderProps): ReactNode {
  const { accent } = usePalette();
  const haptics = useHaptics();
  const [size, onLayout] = useMeasuredSize();
  const lengthPoints = vertical ? size.height : size.width;
  const thumbSize = smallThumb ? SMALL_THUMB_SIZE : THUMB_SIZE;

  // Moves can arrive faster than renders, so `value` may be several of them behind.
  const latestValue = useRef(value);
  useEffect(() => {
    latestValue.current = value;
  });

  function changeTo(wanted: number): void {
    const snapped = snapToStep(wanted, step, range);
    if (snapped === latestValue.current || disabled) return;
    latestValue.current = snapped;
    onChange(snapped);
  }

  function reset(): void {
    haptics('light');
    changeTo(resetValue);
  }

  function onAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'reset') reset();
    else changeTo(value + (actionName === 'increment' ? nudge : -nudge));
  }

  const { gesture, position } = useSliderDrag({
    label,
    restingPosition: taper.positionOf(value),
    travelPoints: Math.max(1, lengthPoints - thumbSize),
    vertical,
    disabled,
    onMove: (moved) => changeTo(taper.valueAt(moved)),
    onReset: reset,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={onAction}
        aria-label={label}
        aria-valuetext={format(value)}
        aria-disabled={disabled}
        onLayout={onLayout}
        style={[
          styles.slider,
          vertical ? styles.upright : styles.level,
          disabled && styles.disabled,
          style,
        ]}
      >
        <SliderTrack
          position={position}
          origin={taper.positionOf(fillFrom)}
          lengthPoints={lengthPoints}
          thumbSize={thumbSize}
          vertical={vertical}
          color={color ?? accent}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { alignItems: 'center', justifyContent: 'center' },
  level: { height: TOUCH_TARGET },
  upright: { width: TOUCH_TARGET },
  disabled: { opacity: OPACITY.disabled },
});
