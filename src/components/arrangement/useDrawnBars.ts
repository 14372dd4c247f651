import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_SONG_BARS } from '@/src/project/limits';
import type { BarRange } from '@/src/project/song/blocks';

import type { Viewport } from './useViewport';

/** Scrolling draws again each time it crosses one of these, and one is kept ready on either side. */
const TILE_WIDTH = 256;
/** Between steps a pinch only stretches what is drawn, by at most 9%. */
const ZOOM_STEPS_PER_DOUBLING = 4;

/** The bars that React draws, and how wide it draws each. */
export interface DrawnBars extends BarRange {
  barWidth: number;
}

function drawnBarsFor(firstBar: number, exactBarWidth: number, width: number): DrawnBars {
  'worklet';
  const zoomStep = Math.round(Math.log2(exactBarWidth) * ZOOM_STEPS_PER_DOUBLING);
  const barWidth = 2 ** (zoomStep / ZOOM_STEPS_PER_DOUBLING);
  const tileBars = Math.ceil(TILE_WIDTH / barWidth);
  const firstTile = Math.floor(firstBar / tileBars);
  const endTile = firstTile + Math.ceil(width / TILE_WIDTH) + 2;
  return {
    barWidth,
    startBar: Math.max(0, firstTile - 1) * tileBars,
    endBar: Math.min(MAX_SONG_BARS, endTile * tileBars),
  };
}

/** Only what is on screen, and a little more, is drawn. Scrolling moves it on the UI thread. */
export function useDrawnBars({ firstBar, barWidth, size }: Viewport): DrawnBars {
  const [drawn, setDrawn] = useState(() => drawnBarsFor(0, size.openingBarWidth, size.width));
  useAnimatedReaction(
    () => drawnBarsFor(firstBar.get(), barWidth.get(), size.width),
    (now, before) => {
      const isSame =
        now.startBar === before?.startBar &&
        now.endBar === before.endBar &&
        now.barWidth === before.barWidth;
      if (!isSame) scheduleOnRN(setDrawn, now);
    },
  );
  return drawn;
}
