import { clamp } from '@/src/music/numbers';
import { GRID_COLUMNS } from '@/src/project/limits';
import { TOUCH_TARGET } from '@/src/theme/sizes';

export const LOOP_STRIP_HEIGHT = TOUCH_TARGET;
/** The top of the strip takes touches but is left blank, so that it does not look heavy. */
export const LOOP_STRIP_INSET = 14;
export const RULER_HEIGHT = TOUCH_TARGET;
export const HEADER_HEIGHT = LOOP_STRIP_HEIGHT + RULER_HEIGHT;
export const BLOCK_INSET = 3;
export const HANDLE_WIDTH = 11;

const MIN_LANE_HEIGHT = 44;
const MAX_LANE_HEIGHT = 140;
const ROOMY_FROM_WIDTH = 600;

/** In points, from the top left of the loop strip. */
export interface Point {
  x: number;
  y: number;
}

export interface TimelineSize {
  isRoomy: boolean;
  labelsWidth: number;
  /** Of the bars, beside the labels. */
  width: number;
  height: number;
  laneHeight: number;
  openingBarWidth: number;
  /** How much of the lanes a short screen has no room for. */
  hiddenHeight: number;
}

/** Where they do not all fit, half a lane at the bottom shows that there are more. */
function lanesShown(roomForLanes: number): number {
  const lanesThatFit = roomForLanes / MIN_LANE_HEIGHT;
  return lanesThatFit >= GRID_COLUMNS ? GRID_COLUMNS : Math.round(lanesThatFit) - 0.5;
}

export function timelineSize(outer: { width: number; height: number }): TimelineSize {
  const isRoomy = outer.width >= ROOMY_FROM_WIDTH;
  const labelsWidth = isRoomy ? 92 : 60;
  const roomForLanes = outer.height - HEADER_HEIGHT;
  const laneHeight = clamp(
    roomForLanes / lanesShown(roomForLanes),
    MIN_LANE_HEIGHT,
    MAX_LANE_HEIGHT,
  );
  return {
    isRoomy,
    labelsWidth,
    width: outer.width - labelsWidth,
    height: outer.height,
    laneHeight,
    openingBarWidth: isRoomy ? 32 : 16,
    hiddenHeight: Math.max(0, laneHeight * GRID_COLUMNS - roomForLanes),
  };
}
