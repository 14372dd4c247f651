import { clamp } from '@/src/music/numbers';

import type { StereoAudio } from '../stereoAudio';
import { FRAMES_PER_MS, LONGEST_CYCLE_FRAMES } from './frames';
import type { Outline } from './outline';
import type { Segment } from './segment';
import { correlation, findMatch, scatter } from './similarity';
import { LOWEST_CORRELATION, type Splice } from './splice';

/** How far a segment's plan has got. */
interface Progress {
  /** The first frame of the source that has not been played. */
  frame: number;
  leftToSkipFrames: number;
}

/** The jumps that one splice may choose from, lowest first. Negative ones go back. */
type JumpRange = [number, number];

/** Wide enough that somewhere in it all the notes of a chord come nearly into step. */
const WIDEST_SEARCH_FRAMES = 80 * FRAMES_PER_MS;
/** How far, in jumps, a splice may move from where it is due, and what each jump's move costs. */
const SHIFTS = [0, 0.5, -0.5, 1, -1, 1.5];
const COST_PER_SHIFT = 0.2;
const STEPPING_STONES = 12;

function cheapest<Choice>(choices: readonly Choice[], cost: (choice: Choice) => number): Choice {
  const costs = choices.map(cost);
  return choices[costs.indexOf(Math.min(...costs))];
}

/** From a length down to its half, there is a whole number of cycles of any note that fits it. */
function jumpRange({ longestJumpFrames }: Segment, { leftToSkipFrames }: Progress): JumpRange {
  const longest = Math.min(longestJumpFrames, Math.abs(leftToSkipFrames));
  const shortest = Math.max(Math.ceil(longest / 2), longest - WIDEST_SEARCH_FRAMES);
  return leftToSkipFrames > 0 ? [shortest, longest] : [-longest, -shortest];
}

/** Where the last splice starts, so that it ends with the segment. */
function landingFrame({ endFrame, fadeFrames }: Segment, { leftToSkipFrames }: Progress): number {
  return endFrame - fadeFrames - Math.max(0, leftToSkipFrames);
}

function needsAnotherJump(segment: Segment, progress: Progress): boolean {
  const { frame, leftToSkipFrames } = progress;
  const landingReachFrames = Math.min(segment.longestJumpFrames, LONGEST_CYCLE_FRAMES);
  if (Math.abs(leftToSkipFrames) <= landingReachFrames) return false;
  return leftToSkipFrames < 0 || frame + segment.fadeFrames < landingFrame(segment, progress);
}

/** The start of a splice that leaves the sound as far ahead of its true time as it was behind. */
function dueFrame(segment: Segment, { leftToSkipFrames }: Progress, jumpFrames: number): number {
  const { startFrame, endFrame, skipFrames, fadeFrames } = segment;
  const skippedFrames = skipFrames - leftToSkipFrames;
  const playedShare = (skippedFrames + jumpFrames / 2) / skipFrames;
  const playedFrames = playedShare * (endFrame - startFrame - skipFrames);
  return startFrame + playedFrames + skippedFrames - fadeFrames / 2;
}

/** Near where it is due, but not across a change of level: a note that has ended must not return. */
function placeSplice(
  { levelAt }: Outline,
  segment: Segment,
  progress: Progress,
  [lowestJump, highestJump]: JumpRange,
): number {
  const { startFrame, endFrame, fadeFrames } = segment;
  const jumpFrames = (lowestJump + highestJump) / 2;
  const earliest = Math.max(progress.frame, startFrame - lowestJump);
  const latest = landingFrame(segment, progress) - clamp(fadeFrames + highestJump, 0, fadeFrames);
  const due = dueFrame(segment, progress, jumpFrames);
  const frameAt = (shift: number): number =>
    clamp(Math.round(due - shift * jumpFrames), earliest, latest);
  if (jumpFrames > 0) return frameAt(0);

  const shiftCost = COST_PER_SHIFT * levelAt(startFrame, endFrame - startFrame);
  const bestShift = cheapest(SHIFTS, (shift) => {
    const frame = frameAt(shift);
    const levelStep = levelAt(frame + jumpFrames, fadeFrames) - levelAt(frame, fadeFrames);
    return Math.abs(levelStep) + Math.abs(shift) * shiftCost;
  });
  return frameAt(bestShift);
}

/**
 * The last jump is whatever is left, so it may meet a held note out of phase and cancel it. Then it
 * goes in two steps, by way of a passage whose phase lies between the two.
 */
function planLanding(source: StereoAudio, segment: Segment, progress: Progress): Splice[] {
  const { startFrame, endFrame, fadeFrames } = segment;
  const fromFrame = landingFrame(segment, progress);
  const toFrame = fromFrame + progress.leftToSkipFrames;
  const likeness = (first: number, second: number): number =>
    correlation(source, { startFrame: first, frames: fadeFrames }, second);
  if (likeness(fromFrame, toFrame) >= LOWEST_CORRELATION)
    return [{ fromFrame, toFrame, fadeFrames }];

  const lastStone = endFrame - fadeFrames;
  const reachFrames = Math.min(LONGEST_CYCLE_FRAMES / 2, lastStone - startFrame);
  const stones = Array.from(
    { length: STEPPING_STONES },
    (_, index) => lastStone - scatter(index, reachFrames),
  );
  const stone = cheapest(
    stones,
    (frame) => -Math.min(likeness(fromFrame, frame), likeness(frame, toFrame)),
  );
  const half = Math.floor(fadeFrames / 2);
  return [
    { fromFrame, toFrame: stone, fadeFrames: half },
    { fromFrame: stone + half, toFrame: toFrame + half, fadeFrames: fadeFrames - half },
  ];
}

/** The splices, in order, that together skip or repeat exactly what a segment must. */
export function* planSplices(
  source: StereoAudio,
  outline: Outline,
  segment: Segment,
): Generator<Splice, void> {
  const { fadeFrames } = segment;
  let progress: Progress = { frame: segment.startFrame, leftToSkipFrames: segment.skipFrames };
  while (needsAnotherJump(segment, progress)) {
    const [lowestJump, highestJump] = jumpRange(segment, progress);
    const fromFrame = placeSplice(outline, segment, progress, [lowestJump, highestJump]);
    const outgoing = { startFrame: fromFrame, frames: fadeFrames };
    const toFrame = findMatch(source, outgoing, fromFrame + lowestJump, fromFrame + highestJump);
    yield { fromFrame, toFrame, fadeFrames };
    progress = {
      frame: toFrame + fadeFrames,
      leftToSkipFrames: progress.leftToSkipFrames - (toFrame - fromFrame),
    };
  }
  if (progress.leftToSkipFrames !== 0) yield* planLanding(source, segment, progress);
}
