const EDGE_WIDTH = 48;
const TOP_SPEED_POINTS_PER_MS = 0.7;
/** A drag that starts near an edge scrolls only once it has gone this much nearer. */
const INTENT_DISTANCE = 8;

/** How fast a drag scrolls the timeline, in points a millisecond. Leftwards is negative. */
export function edgeScrollSpeed(x: number, startX: number, width: number): number {
  'worklet';
  const direction = x > width / 2 ? 1 : -1;
  const fromEdge = direction > 0 ? width - x : x;
  if (fromEdge >= EDGE_WIDTH || (x - startX) * direction < INTENT_DISTANCE) return 0;
  const depth = Math.min(1, 1 - fromEdge / EDGE_WIDTH);
  return direction * depth * depth * TOP_SPEED_POINTS_PER_MS;
}
