import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

const UNMEASURED: Size = { width: 0, height: 0 };

/** A view's size, and the `onLayout` handler that keeps it up to date. */
export function useMeasuredSize(
  estimate = UNMEASURED,
): [size: Size, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(estimate);

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen measures nothing, and comes back at the size it had.
    if (width === 0) return;
    if (width !== size.width || height !== size.height) setSize({ width, height });
  }

  return [size, onLayout];
}
