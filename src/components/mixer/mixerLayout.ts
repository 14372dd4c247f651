import type { Size } from '@/src/hooks/useMeasuredSize';
import { clamp } from '@/src/music/numbers';
import { GRID_COLUMNS } from '@/src/project/limits';

export const STRIP_GAP = 6;

const NARROWEST_STRIP = 78;
const SHORTEST_STRIP = 390;
const SCOPE_HEIGHT = { min: 128, share: 0.26, max: 260 };

interface MixerLayout {
  stripWidth: number;
  stripHeight: number;
  scopeHeight: number;
  /** The column strips do not all fit, so they scroll beside the master. */
  scrollsSideways: boolean;
  scrollsDown: boolean;
}

export function mixerLayout({ width, height }: Size): MixerLayout {
  const stripsThatFit = (width + STRIP_GAP) / (NARROWEST_STRIP + STRIP_GAP);
  const scrollsSideways = stripsThatFit < GRID_COLUMNS + 1;
  // Half a strip at the edge shows that there are more.
  const stripsShown = scrollsSideways ? Math.floor(stripsThatFit - 0.5) + 0.5 : GRID_COLUMNS + 1;
  const scopeHeight = clamp(height * SCOPE_HEIGHT.share, SCOPE_HEIGHT.min, SCOPE_HEIGHT.max);
  const heightLeft = height - scopeHeight - STRIP_GAP;
  return {
    stripWidth: (width + STRIP_GAP) / stripsShown - STRIP_GAP,
    stripHeight: Math.max(heightLeft, SHORTEST_STRIP),
    scopeHeight,
    scrollsSideways,
    scrollsDown: heightLeft < SHORTEST_STRIP,
  };
}
