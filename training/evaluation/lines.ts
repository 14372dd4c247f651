import { isPitch, TOP_LANE, type Frame } from '@/src/model/encoding/frame';

/** A top line's onsets and intervals as text, so that it is the same line in any key or octave. */
export function describeLine(frames: readonly Frame[]): string {
  const events = frames.map((frame) => frame[TOP_LANE]);
  const first = events.find(isPitch) ?? 0;
  return events.flatMap((event, step) => (isPitch(event) ? `${step}:${event - first}` : [])).join();
}

export function countPitches(frames: readonly Frame[]): number {
  return new Set(frames.map((frame) => frame[TOP_LANE]).filter(isPitch)).size;
}
