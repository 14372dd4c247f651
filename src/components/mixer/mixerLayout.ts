import type { Size } from '@/src/hooks/useMeasuredSize';
import { GRID_COLUMNS } from '@/src/project/limits';
import { TOUCH_TARGET } from '@/src/theme/sizes';

export const STRIP_GAP = 6;
/** Each strip brings half of the gap on either side, the first and the last too. */
export const STRIP_MARGIN = STRIP_GAP / 2;
const STRIP_PADDING_SHARE = 0.07;

/** With its margins, a strip holds Mute and Solo side by side. */
const NARROWEST_STRIP_PITCH = 2 * TOUCH_TARGET;
/** Where strips would be narrower than this, the master gives up all but its fader's width. */
const ROOMY_STRIP_WIDTH = 96;
const SLIM_MASTER_WIDTH = 60;
/** Part of a strip at the edge shows that there are more. */
const PEEKING_SHARE = { min: 0.25, max: 0.5 };

/** Where strips would be shorter than this, the scope shrinks to one line. */
const ROOMY_STRIP_HEIGHT = 390;
const SHORTEST_STRIP_HEIGHT = 340;
const SCOPE_HEIGHT = { oneLine: 52, share: 0.26, max: 260 };

interface MixerWidths {
  stripWidth: number;
  masterWidth: number;
  /** The column strips do not all fit, so they scroll beside the master. */
  scrollsSideways: boolean;
}

interface MixerHeights {
  stripHeight: number;
  scopeHeight: number;
  isScopeOneLine: boolean;
  scrollsDown: boolean;
}

function mixerWidths(width: number): MixerWidths {
  const evenWidth = width / (GRID_COLUMNS + 1) - STRIP_GAP;
  const masterWidth = evenWidth >= ROOMY_STRIP_WIDTH ? evenWidth : SLIM_MASTER_WIDTH;
  const widthLeft = width - masterWidth - STRIP_GAP;
  const stripsThatFit = widthLeft / NARROWEST_STRIP_PITCH;
  const scrollsSideways = stripsThatFit < GRID_COLUMNS;
  const wholeStrips = Math.floor(stripsThatFit - PEEKING_SHARE.min);
  const stripsShown = scrollsSideways
    ? Math.min(stripsThatFit, wholeStrips + PEEKING_SHARE.max)
    : GRID_COLUMNS;
  return { stripWidth: widthLeft / stripsShown - STRIP_GAP, masterWidth, scrollsSideways };
}

function mixerHeights(height: number): MixerHeights {
  const fullScopeHeight = Math.min(height * SCOPE_HEIGHT.share, SCOPE_HEIGHT.max);
  const isScopeOneLine = height - fullScopeHeight - STRIP_GAP < ROOMY_STRIP_HEIGHT;
  const scopeHeight = isScopeOneLine ? SCOPE_HEIGHT.oneLine : fullScopeHeight;
  const heightLeft = height - scopeHeight - STRIP_GAP;
  return {
    stripHeight: Math.max(heightLeft, SHORTEST_STRIP_HEIGHT),
    scopeHeight,
    isScopeOneLine,
    scrollsDown: heightLeft < SHORTEST_STRIP_HEIGHT,
  };
}

export function stripPadding(stripWidth: number): number {
  return stripWidth * STRIP_PADDING_SHARE;
}

export function mixerLayout({ width, height }: Size): MixerWidths & MixerHeights {
  return { ...mixerWidths(width), ...mixerHeights(height) };
}
