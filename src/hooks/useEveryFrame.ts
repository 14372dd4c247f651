import { useEffect, useLayoutEffect, useRef } from 'react';

import { useIsInSight } from './useIsInSight';

/**
 * Calls `draw` on every frame while `isMoving` and the screen is in sight, and once more when the
 * movement ends. It should read the audio clock and write shared values, never React state.
 */
export function useEveryFrame(draw: () => void, isMoving = true): void {
  const isInSight = useIsInSight();
  // React 19.2's useEffectEvent goes stale inside a memoised component, which many callers are.
  const latestDraw = useRef(draw);
  useLayoutEffect(() => {
    latestDraw.current = draw;
  });

  useEffect(() => {
    if (!isInSight) return;
    latestDraw.current();
    if (!isMoving) return;
    let request = requestAnimationFrame(function onFrame() {
      request = requestAnimationFrame(onFrame);
      latestDraw.current();
    });
    return () => cancelAnimationFrame(request);
  }, [isInSight, isMoving]);
}
