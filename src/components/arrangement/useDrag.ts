import { useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { BarRange } from '@/src/project/song/blocks';

import { snappedRange, type Grab, type Subject } from './grabs';
import type { Point } from './timelineSize';
import type { Viewport } from './useViewport';

/** In points. */
const STILL_FINGER_DRIFT = 3;

/** What would happen if the finger lifted now. */
export interface Drop {
  subject: Subject;
  range: BarRange;
}

interface DragValues {
  grab: SharedValue<Grab | null>;
  finger: SharedValue<Point>;
  startX: SharedValue<number>;
  hasMoved: SharedValue<boolean>;
  drop: SharedValue<Drop | null>;
}

/** The one drag in progress, from the tray or on the timeline. Its functions are worklets. */
export interface Drag extends DragValues {
  begin(grab: Grab, point: Point): void;
  moveTo(point: Point): void;
  end(wasDropped: boolean): void;
}

interface DragListeners {
  snap(drop: Drop): void;
  drop(drop: Drop): void;
}

function createDrag(
  values: DragValues,
  viewport: Viewport,
  listeners: DragListeners,
  setPreview: (drop: Drop | null) => void,
): Drag {
  const { grab, finger, startX, hasMoved, drop } = values;

  const onPreview = (preview: Drop | null): void => {
    if (preview) listeners.snap(preview);
    setPreview(preview);
  };

  // One call for both, so that the block does not flash back to where it was.
  const finish = (dropped: Drop | null): void => {
    if (dropped) listeners.drop(dropped);
    setPreview(null);
  };

  const dropAt = (point: Point): Drop | null => {
    'worklet';
    const held = grab.get();
    if (!held || (held.subject.kind === 'clips' && point.y > viewport.size.height)) return null;
    return { subject: held.subject, range: snappedRange(held, viewport.barAt(point.x)) };
  };

  const moveTo = (point: Point): void => {
    'worklet';
    finger.set(point);
    if (Math.abs(point.x - startX.get()) > STILL_FINGER_DRIFT) hasMoved.set(true);
    const next = dropAt(point);
    const shown = drop.get()?.range;
    if (next?.range.startBar === shown?.startBar && next?.range.endBar === shown?.endBar) return;
    drop.set(next);
    scheduleOnRN(onPreview, next);
  };

  return {
    ...values,
    moveTo,
    begin: (grabbed, point) => {
      'worklet';
      if (grab.get()) return;
      grab.set(grabbed);
      startX.set(point.x);
      hasMoved.set(false);
      moveTo(point);
    },
    end: (wasDropped) => {
      'worklet';
      scheduleOnRN(finish, wasDropped ? drop.get() : null);
      grab.set(null);
      drop.set(null);
    },
  };
}

/** The finger is followed on the UI thread. React hears only of each bar that the drag snaps to. */
export function useDrag(
  viewport: Viewport,
  listeners: DragListeners,
): { drag: Drag; preview: Drop | null } {
  const grab = useSharedValue<Grab | null>(null);
  const finger = useSharedValue({ x: 0, y: 0 });
  const startX = useSharedValue(0);
  const hasMoved = useSharedValue(false);
  const drop = useSharedValue<Drop | null>(null);
  const [preview, setPreview] = useState<Drop | null>(null);
  const drag = useMemo(
    () => createDrag({ grab, finger, startX, hasMoved, drop }, viewport, listeners, setPreview),
    [grab, finger, startX, hasMoved, drop, viewport, listeners],
  );
  return { drag, preview };
}
