import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Whether a scroll view has moved by more than this, and the `onScroll` that keeps it known. */
export function useIsScrolledPast(
  distance: number,
): [isPast: boolean, onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void] {
  const [isPast, setIsPast] = useState(false);
  return [isPast, ({ nativeEvent }) => setIsPast(nativeEvent.contentOffset.y > distance)];
}
