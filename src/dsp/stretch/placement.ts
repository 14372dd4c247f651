/** Where in a segment its splices go. */
import { clamp } from '@/src/music/numbers';
import { cheapest } from '@/src/music/statistics';

import type { Outline } from './outline';
import type { Segment } from './segment';
import type { Splice } from './splice';

/** How far a segment's plan has got. */
export interface Progress {
  /** The next frame of the source to be played. */
  frame: number;
  leftToSkipFrames: number;
}

/** A splice that is still to be placed. */
interface Proposal {
  jumpFrames: number;
  dueFrame: number;
  earliestFrame: number;
  latestFrame: number;
}

/** How far, in jumps, a splice may move from where it is due. */
const SHIFTS = [0, 0.5, -0.5, 1, -1, 1.5, -1.5];
/** Moving by one jump must avoid a step in level of this share of the segment's level. */
const COST_PER_SHIFT = 0.2;
const PIECES_OF_A_SKIP = 6;

/** The last place at which one splice could take all that is left and end inside the segment. */
export function lastChanceFrame(segment: Segment, { leftToSkipFrames }: Progress): number {
  return segment.endFrame - segment.fadeFrames - Math.max(0, leftToSkipFrames);
}

/** The start of a splice that leaves the sound as far ahead of its true time as it was behind. */
export function balancedFrame(segment: Segment, progress: Progress, jumpFrames: number): number {
  const { startFrame, endFrame, skipFrames, fadeFrames } = segment;
  const skippedFrames = skipFrames - progress.leftToSkipFrames;
  const playedShare = (skippedFrames + jumpFrames / 2) / skipFrames;
  const playedFrames = playedShare * (endFrame - startFrame - skipFrames);
  return startFrame + playedFrames + skippedFrames - fadeFrames / 2;
}

/** A repeat should not change the level, or a note that has ended would come back. */
function harmOfRepeat({ levelAt }: Outline, { fromFrame, toFrame, fadeFrames }: Splice): number {
  return Math.abs(levelAt(toFrame, fadeFrames) - levelAt(fromFrame, fadeFrames));
}

/** A skip should not pass over anything louder than its two sides, such as the crest of a swell. */
function harmOfSkip({ levelAt }: Outline, { fromFrame, toFrame, fadeFrames }: Splice): number {
  const pieceFrames = (toFrame + fadeFrames - fromFrame) / PIECES_OF_A_SKIP;
  const levels = Array.from({ length: PIECES_OF_A_SKIP }, (_, piece) =>
    levelAt(fromFrame + piece * pieceFrames, pieceFrames),
  );
  return Math.max(...levels) - Math.max(levels[0], levels[PIECES_OF_A_SKIP - 1]);
}

/** The start of a splice: near where it is due, but where it does least harm. */
export function placeSplice(outline: Outline, segment: Segment, proposal: Proposal): number {
  const { startFrame, endFrame, fadeFrames, longestJumpFrames } = segment;
  const { jumpFrames, earliestFrame, latestFrame } = proposal;
  const dueFrame = clamp(proposal.dueFrame, earliestFrame, latestFrame);
  const shiftCost = COST_PER_SHIFT * outline.levelAt(startFrame, endFrame - startFrame);
  const harmOf = jumpFrames < 0 ? harmOfRepeat : harmOfSkip;

  function frameAt(shift: number): number {
    return clamp(Math.round(dueFrame + shift * longestJumpFrames), earliestFrame, latestFrame);
  }

  function costOf(shift: number): number {
    const fromFrame = frameAt(shift);
    const splice = { fromFrame, toFrame: fromFrame + jumpFrames, fadeFrames };
    return harmOf(outline, splice) + Math.abs(shift) * shiftCost;
  }

  return frameAt(cheapest(SHIFTS, costOf));
}
