import { isPitch, LANES, TOP_LANE, type Frame } from '@/src/model/encoding/frame';
import { share } from '@/src/music/statistics';

/** A line with this many pitches is unlikely to turn up in another piece by chance. */
const LEAST_TELLING_PITCHES = 4;
const MOST_SHARED_LINES = 0.1;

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

/** Whether so many of a piece's tunes are among `lines` that it is a version of a piece there. */
export function sharesTunes(parts: readonly { frames: Frame[] }[], lines: Set<string>): boolean {
  const telling = parts.filter(({ frames }) => countPitches(frames) >= LEAST_TELLING_PITCHES);
  return share(telling, ({ frames }) => lines.has(describeLine(frames))) > MOST_SHARED_LINES;
}
