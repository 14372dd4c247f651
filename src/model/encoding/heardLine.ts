import { isOnset, isPitch, soundingFrame, TOP_LANE, type Frame } from './frame';

/** The top lane of another part in the row, looped out to the length of the one being written. */
export interface HeardLine {
  /** For each step, the pitch event that is played or held. */
  pitches: (number | undefined)[];
  isStruck: boolean[];
  /** For each step, how many onsets came before it. */
  onsetsBefore: number[];
}

export function hearLine(frames: readonly Frame[], steps: number): HeardLine {
  const line: HeardLine = { pitches: [], isStruck: [], onsetsBefore: [0] };
  for (let step = 0; step < steps; step += 1) {
    const sounding = soundingFrame(frames, step)[TOP_LANE];
    const isStruck = isOnset(frames[step % frames.length][TOP_LANE]);
    line.pitches.push(isPitch(sounding) ? sounding : undefined);
    line.isStruck.push(isStruck);
    line.onsetsBefore.push(line.onsetsBefore[step] + Number(isStruck));
  }
  return line;
}
