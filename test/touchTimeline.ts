import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Spot } from '@/src/components/arrangement/hitTest';
import { HEADER_HEIGHT, timelineSize, type Point } from '@/src/components/arrangement/timelineSize';

import { passMs } from './renderApp';

const SIZE = timelineSize(Dimensions.get('window'));
const IN_THE_TRAY = { absoluteX: 200, absoluteY: SIZE.height + 80 };

/** Bars count from 0, on a timeline that has not been scrolled or zoomed. */
function pointAt(row: Spot['row'], bar: number): Point {
  const x = bar * SIZE.openingBarWidth;
  if (typeof row === 'number') return { x, y: HEADER_HEIGHT + (row + 0.5) * SIZE.laneHeight };
  return { x, y: row === 'loopStrip' ? 1 : HEADER_HEIGHT - 1 };
}

async function fire(
  gestureId: string,
  path: object[],
  lastState: State = State.END,
): Promise<void> {
  await passMs(0);
  fireGestureHandler(getByGestureTestId(gestureId), [
    { state: State.BEGAN, ...path[0] },
    ...path.map((point) => ({ state: State.ACTIVE, ...point })),
    { state: lastState, ...path.at(-1) },
  ]);
  await passMs(0);
}

export function tapTimeline(row: Spot['row'], bar: number): Promise<void> {
  return fire('timeline-tap', [pointAt(row, bar)]);
}

export function dragAlong(
  row: Spot['row'],
  fromBar: number,
  toBar: number,
  lastState?: State,
): Promise<void> {
  const translationX = (toBar - fromBar) * SIZE.openingBarWidth;
  const path = [
    { ...pointAt(row, fromBar), translationX: 0 },
    { ...pointAt(row, toBar), translationX, velocityX: 0 },
  ];
  return fire('timeline-drag', path, lastState);
}

export function holdAndDragAlong(row: Spot['row'], fromBar: number, toBar: number): Promise<void> {
  return fire('timeline-hold', [pointAt(row, fromBar), pointAt(row, toBar)]);
}

export function tapTrayCard(label: string): Promise<void> {
  return fire(`tap ${label}`, [{}]);
}

/** Drags a tray card to each of these places in turn, and lets go at the last. */
export function dragTrayCard(label: string, ...places: (number | 'tray')[]): Promise<void> {
  const path = places.map((bar) =>
    bar === 'tray'
      ? IN_THE_TRAY
      : { absoluteX: SIZE.labelsWidth + pointAt(0, bar).x, absoluteY: pointAt(0, bar).y },
  );
  return fire(`drag ${label}`, [IN_THE_TRAY, ...path]);
}
