import { useEffect, useMemo } from 'react';
import {
  cancelAnimation,
  clamp,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { MAX_SONG_BARS } from '@/src/project/limits';
import type { BarRange } from '@/src/project/song/blocks';
import { MOVE } from '@/src/theme/motion';

import type { Spot } from './hitTest';
import { HEADER_HEIGHT, LOOP_STRIP_HEIGHT, type Point, type TimelineSize } from './timelineSize';

const MIN_BAR_WIDTH = 4;
const MAX_BAR_WIDTH = 256;
/** Scrolling stops with this share of the screen still showing the end of the song. */
const END_IN_VIEW_SHARE = 0.25;
/** In points. */
const MARGIN = 32;

/** Where the timeline is looking. */
interface Lens {
  /** The bar at the left edge. */
  firstBar: SharedValue<number>;
  barWidth: SharedValue<number>;
  scrollY: SharedValue<number>;
  /** How far there is anything to scroll to. */
  usedBars: SharedValue<number>;
}

/** Every function is a worklet, so gestures call them on the UI thread. */
export interface Viewport extends Lens {
  size: TimelineSize;
  barAt(x: number): number;
  xOf(bar: number): number;
  /** Where a range lies on screen, cut off a little way outside it. */
  spanOf(range: BarRange): { left: number; width: number };
  shows(bar: number): boolean;
  spotAt(point: Point): Spot;
  scrollBy(distance: Point): void;
  fling(velocity: Point): void;
  halt(): void;
  /** The bar at `focalX` stays where it is. */
  zoomBy(factor: number, focalX: number): void;
  reveal(range: BarRange): void;
  revealLane(col: number): void;
}

function createViewport(lens: Lens, size: TimelineSize): Viewport {
  const { firstBar, barWidth, scrollY, usedBars } = lens;

  const barAt = (x: number): number => {
    'worklet';
    return firstBar.get() + x / barWidth.get();
  };
  const xOf = (bar: number): number => {
    'worklet';
    // Whole points keep the waveforms sharp.
    return bar * barWidth.get() - Math.round(firstBar.get() * barWidth.get());
  };
  const furthestFirstBar = (): number => {
    'worklet';
    const barsInView = size.width / barWidth.get();
    const pastSong = Math.min(
      usedBars.get() - barsInView * END_IN_VIEW_SHARE,
      MAX_SONG_BARS - barsInView,
    );
    return Math.max(pastSong, firstBar.get());
  };

  return {
    ...lens,
    size,
    barAt,
    xOf,
    spanOf: ({ startBar, endBar }) => {
      'worklet';
      const left = clamp(xOf(startBar), -MARGIN, size.width + MARGIN);
      return { left, width: clamp(xOf(endBar), left, size.width + MARGIN) - left };
    },
    shows: (bar) => {
      'worklet';
      return bar >= barAt(0) && bar < barAt(size.width);
    },
    spotAt: ({ x, y }) => {
      'worklet';
      const place = { bar: barAt(x), barWidth: barWidth.get() };
      if (y < HEADER_HEIGHT)
        return { ...place, row: y < LOOP_STRIP_HEIGHT ? 'loopStrip' : 'ruler' };
      return { ...place, row: Math.floor((y - HEADER_HEIGHT + scrollY.get()) / size.laneHeight) };
    },
    scrollBy: ({ x, y }) => {
      'worklet';
      firstBar.set(clamp(barAt(x), 0, furthestFirstBar()));
      scrollY.set(clamp(scrollY.get() + y, 0, size.hiddenHeight));
    },
    fling: ({ x, y }) => {
      'worklet';
      const velocityFactor = 1 / barWidth.get();
      firstBar.set(withDecay({ velocity: x, velocityFactor, clamp: [0, furthestFirstBar()] }));
      scrollY.set(withDecay({ velocity: y, clamp: [0, size.hiddenHeight] }));
    },
    halt: () => {
      'worklet';
      cancelAnimation(firstBar);
      cancelAnimation(scrollY);
    },
    zoomBy: (factor, focalX) => {
      'worklet';
      const zoomedWidth = clamp(barWidth.get() * factor, MIN_BAR_WIDTH, MAX_BAR_WIDTH);
      firstBar.set(Math.max(0, barAt(focalX) - focalX / zoomedWidth));
      barWidth.set(zoomedWidth);
    },
    reveal: ({ startBar, endBar }) => {
      'worklet';
      const showingEnd = endBar - (size.width - MARGIN) / barWidth.get();
      const showingStart = Math.max(0, startBar - MARGIN / barWidth.get());
      firstBar.set(withTiming(Math.min(Math.max(firstBar.get(), showingEnd), showingStart), MOVE));
    },
    revealLane: (col) => {
      'worklet';
      const showingTop = col * size.laneHeight;
      const showingBottom = showingTop + size.laneHeight + HEADER_HEIGHT - size.height;
      scrollY.set(withTiming(clamp(scrollY.get(), showingBottom, showingTop), MOVE));
    },
  };
}

export function useViewport(size: TimelineSize, lastUsedBar: number): Viewport {
  const firstBar = useSharedValue(0);
  const barWidth = useSharedValue(size.openingBarWidth);
  const scrollY = useSharedValue(0);
  const usedBars = useSharedValue(lastUsedBar);
  useEffect(() => usedBars.set(lastUsedBar), [usedBars, lastUsedBar]);
  useEffect(() => scrollY.set(0), [scrollY, size.hiddenHeight]);
  return useMemo(
    () => createViewport({ firstBar, barWidth, scrollY, usedBars }, size),
    [firstBar, barWidth, scrollY, usedBars, size],
  );
}
