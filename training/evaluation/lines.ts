import { isPitch, LANES, TOP_LANE, type Frame } from '@/src/model/encoding/frame';

/** A part's onsets and intervals as text, so that it is the same line in any key, mode or octave. */
export function describeLine(frames: readonly Frame[]): string {
  const first = frames.find((frame) => isPitch(frame[TOP_LANE]))?.[TOP_LANE] ?? 0;
  const describeStep = (frame: Frame, step: number): string[] =>
    LANES.filter((lane) => isPitch(frame[lane])).map((lane) => `${step}:${frame[lane] - first}`);
  return frames.flatMap(describeStep).join();
}

export function countPitches(frames: readonly Frame[]): number {
  return new Set(frames.map((frame) => frame[TOP_LANE]).filter(isPitch)).size;
}
