import { useCallback, useEffect } from 'react';
import { useFrameCallback, type FrameInfo } from 'react-native-reanimated';

import { MAX_SONG_BARS } from '@/src/project/limits';

import { edgeScrollSpeed } from './edgeScroll';
import type { Drag } from './useDrag';
import type { Viewport } from './useViewport';

/** A stalled frame must not fling the block far along the song. */
const LONGEST_FRAME_MS = 50;

/** Scrolls the timeline under a finger that drags something to its edge. */
export function useEdgeScrolling(viewport: Viewport, drag: Drag, isDragging: boolean): void {
  const scrollOneFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const { width } = viewport.size;
      const pointsPerMs = edgeScrollSpeed(drag.finger.get().x, drag.startX.get(), width);
      if (pointsPerMs === 0 || !drag.grab.get()) return;
      const firstBar = viewport.barAt(
        pointsPerMs * Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS),
      );
      const furthestFirstBar = MAX_SONG_BARS - width / viewport.barWidth.get();
      viewport.firstBar.set(Math.max(0, Math.min(firstBar, furthestFirstBar)));
      drag.moveTo(drag.finger.get());
    },
    [viewport, drag],
  );
  const frames = useFrameCallback(scrollOneFrame, false);
  useEffect(() => frames.setActive(isDragging), [frames, isDragging]);
}
