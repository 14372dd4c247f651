import { isOnset, type Frame } from './frame';

/** How far back a bar may look for the one it repeats. */
export const ECHO_LAGS_BARS = [1, 2, 4] as const;

/** How much one bar repeats another. Both run from 0 to 1. */
export interface Likeness {
  /** The onsets in both bars, as a share of the onsets in either. */
  rhythm: number;
  /** Of the onsets in both, the share with the same pitch or piece. */
  notes: number;
}

/** A bar's place in the shape of its loop. */
export interface BarForm {
  /** Its onsets over those of the average bar. */
  fullness: number;
  /** Its likeness to the bar at each of `ECHO_LAGS_BARS`, where there is one. */
  echoes: (Likeness | undefined)[];
}

function compareBars(
  bar: readonly Frame[],
  earlier: readonly Frame[],
  lanes: readonly number[],
): Likeness {
  let inEither = 0;
  let inBoth = 0;
  let same = 0;
  bar.forEach((frame, step) => {
    for (const lane of lanes) {
      const struck = Number(isOnset(frame[lane])) + Number(isOnset(earlier[step][lane]));
      if (struck > 0) inEither += 1;
      if (struck === 2) inBoth += 1;
      if (struck === 2 && frame[lane] === earlier[step][lane]) same += 1;
    }
  });
  return { rhythm: inBoth / Math.max(1, inEither), notes: same / Math.max(1, inBoth) };
}

export function framesInBar(frames: readonly Frame[], bar: number, barSteps: number): Frame[] {
  return frames.slice(bar * barSteps, (bar + 1) * barSteps);
}

export function countOnsets(frames: readonly Frame[], lanes: readonly number[]): number {
  let count = 0;
  for (const frame of frames) for (const lane of lanes) if (isOnset(frame[lane])) count += 1;
  return count;
}

export function measureForm(
  frames: readonly Frame[],
  barSteps: number,
  lanes: readonly number[],
): BarForm[] {
  const bars = Array.from({ length: frames.length / barSteps }, (_, bar) =>
    framesInBar(frames, bar, barSteps),
  );
  const onsetsPerBar = Math.max(1, countOnsets(frames, lanes)) / bars.length;
  return bars.map((bar, index) => ({
    fullness: countOnsets(bar, lanes) / onsetsPerBar,
    echoes: ECHO_LAGS_BARS.map((lag) =>
      index >= lag ? compareBars(bar, bars[index - lag], lanes) : undefined,
    ),
  }));
}
