/** Where in a segment its splices go. */
import { clamp } from '@/src/music/numbers';

import type { Outline } from './outline';
import type { Segment } from './segment';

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

export function cheapest<Choice>(
  choices: readonly Choice[],
  cost: (choice: Choice) => number,
): Choice {
  const costs = choices.map(cost);
  return choices[costs.indexOf(Math.min(...costs))];
}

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

/** Near where it is due, but so that no ended note comes back and no swell loses its crest. */
export function placeSplice({ levelAt }: Outline, segment: Segment, proposal: Proposal): number {
  const { startFrame, endFrame, fadeFrames, longestJumpFrames } = segment;
  const { jumpFrames, earliestFrame, latestFrame } = proposal;
  const dueFrame = clamp(proposal.dueFrame, earliestFrame, latestFrame);
  const shiftCost = COST_PER_SHIFT * levelAt(startFrame, endFrame - startFrame);

  function frameAt(shift: number): number {
    return clamp(Math.round(dueFrame + shift * longestJumpFrames), earliestFrame, latestFrame);
  }

  function levelStepAt(frame: number): number {
    if (jumpFrames < 0) {
      return Math.abs(levelAt(frame + jumpFrames, fadeFrames) - levelAt(frame, fadeFrames));
    }
    const skippedLevel = levelAt(frame + fadeFrames / 2, jumpFrames);
    return Math.max(0, skippedLevel - levelAt(frame, fadeFrames / 2));
  }

  return frameAt(
    cheapest(SHIFTS, (shift) => levelStepAt(frameAt(shift)) + Math.abs(shift) * shiftCost),
  );
}
