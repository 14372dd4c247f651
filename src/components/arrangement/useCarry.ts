import { useCallback, useEffect } from 'react';
import type { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { measure, useSharedValue, type AnimatedRef } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { dropLengthBars } from '@/src/project/song/songEditor';

import type { Grab } from './grabs';
import type { Point } from './timelineSize';
import type { TrayItem } from './trayItems';
import type { Arranging } from './useArranging';
import type { Drag } from './useDrag';
import type { Viewport } from './useViewport';

export interface TrayLinks {
  viewport: Viewport;
  drag: Drag;
  arranging: Arranging;
  /** The view that holds the lanes and their labels. */
  lanesRef: AnimatedRef<View>;
  onCarry(item: TrayItem | null): void;
}

/** Makes pans that carry a tray card to the lanes. They leave another finger's drag alone. */
export function useCarry(item: TrayItem, links: TrayLinks): () => PanGesture {
  const { viewport, drag, lanesRef, onCarry } = links;
  const { labelsWidth } = viewport.size;
  const isCarried = useSharedValue(false);

  const showCarried = (): void => onCarry(item);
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

  const letGo = useCallback(
    (wasDropped: boolean): void => {
      'worklet';
      if (!isCarried.get()) return;
      isCarried.set(false);
      drag.end(wasDropped);
      scheduleOnRN(onCarry, null);
    },
    [isCarried, drag, onCarry],
  );
  // The other hand can switch the tray, and the gesture of a card that has gone never ends.
  useEffect(() => () => letGo(false), [letGo]);

  return () =>
    Gesture.Pan()
      .onStart(({ absoluteX, absoluteY }) => {
        if (drag.grab.get()) return;
        isCarried.set(true);
        drag.begin(grab, onTimeline(absoluteX, absoluteY));
        scheduleOnRN(showCarried);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        if (isCarried.get()) drag.moveTo(onTimeline(absoluteX, absoluteY));
      })
      .onEnd((_event, wasLifted) => letGo(wasLifted));
}
