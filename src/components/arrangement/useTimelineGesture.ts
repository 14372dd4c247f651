import { useEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { grabAt, type Spot, type Touchables } from './hitTest';
import type { Point } from './timelineSize';
import type { Drag } from './useDrag';
import type { Viewport } from './useViewport';

/** Shorter than a pad's hold: it only has to tell picking up from flicking past. */
const PICK_UP_MS = 220;
export const DRAG_SLOP = 8;

interface Surface {
  viewport: Viewport;
  drag: Drag;
  touchables: SharedValue<Touchables>;
  touchDown: SharedValue<Point>;
  onTap(spot: Spot): void;
}

/** Drags what the finger came down on, or else scrolls. */
function oneFingerPan(surface: Surface, wasHeld: boolean): PanGesture {
  const { viewport, drag, touchables, touchDown, onTap } = surface;
  // While one hand carries a card from the tray, the other can still scroll.
  const isDragging = (): boolean => {
    'worklet';
    const grab = drag.grab.get();
    return grab !== null && grab.subject.kind !== 'clips';
  };

  return Gesture.Pan()
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      touchDown.set({ x, y });
      viewport.halt();
    })
    .onStart(() => {
      const grab = grabAt(touchables.get(), viewport.spotAt(touchDown.get()), wasHeld);
      if (grab) drag.begin(grab, touchDown.get());
    })
    .onChange(({ x, y, changeX, changeY }) => {
      if (isDragging()) drag.moveTo({ x, y });
      else viewport.scrollBy({ x: -changeX, y: -changeY });
    })
    .onEnd(({ velocityX, velocityY }, wasLifted) => {
      const isSlowTap = wasHeld && wasLifted && !drag.hasMoved.get();
      if (!isDragging()) return viewport.fling({ x: -velocityX, y: -velocityY });
      drag.end(wasLifted && !isSlowTap);
      if (isSlowTap) scheduleOnRN(onTap, viewport.spotAt(touchDown.get()));
    });
}

function twoFingerZoom(viewport: Viewport): ComposedGesture {
  return Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId('timeline-pinch')
      .onChange(({ scaleChange, focalX }) => viewport.zoomBy(scaleChange, focalX)),
    Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .enableTrackpadTwoFingerGesture(true)
      .onChange(({ changeX, changeY }) => viewport.scrollBy({ x: -changeX, y: -changeY })),
  );
}

function timelineGesture(surface: Surface): ComposedGesture {
  const { viewport, onTap } = surface;
  return Gesture.Race(
    twoFingerZoom(viewport),
    oneFingerPan(surface, true).activateAfterLongPress(PICK_UP_MS).withTestId('timeline-hold'),
    oneFingerPan(surface, false).minDistance(DRAG_SLOP).withTestId('timeline-drag'),
    Gesture.Tap()
      .withTestId('timeline-tap')
      .onStart(({ x, y }) => scheduleOnRN(onTap, viewport.spotAt({ x, y }))),
  );
}

/** One gesture covers the loop strip, ruler and lanes, so a song of any size costs the same. */
export function useTimelineGesture(
  viewport: Viewport,
  drag: Drag,
  onScreen: Touchables,
  onTap: (spot: Spot) => void,
): ComposedGesture {
  const touchables = useSharedValue(onScreen);
  const touchDown = useSharedValue({ x: 0, y: 0 });
  useEffect(() => touchables.set(onScreen), [touchables, onScreen]);
  return useMemo(
    () => timelineGesture({ viewport, drag, touchables, touchDown, onTap }),
    [viewport, drag, touchables, touchDown, onTap],
  );
}
