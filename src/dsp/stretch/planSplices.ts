import { clamp } from '@/src/music/numbers';
import { cheapest } from '@/src/music/statistics';

import type { StereoAudio } from '../stereoAudio';
import { findMatch } from './findMatch';
import { FRAMES_PER_MS, LONGEST_CYCLE_FRAMES } from './frames';
import type { Outline } from './outline';
import { balancedFrame, lastChanceFrame, placeSplice, type Progress } from './placement';
import type { Segment } from './segment';
import { correlation, scatter } from './similarity';
import { LOWEST_CORRELATION, type Splice } from './splice';

interface Source {
  audio: StereoAudio;
  outline: Outline;
}

/** Wide enough that somewhere in it all the notes of a chord come nearly into step. */
const WIDEST_SEARCH_FRAMES = 80 * FRAMES_PER_MS;
const STEPPING_STONES = 12;

function needsMatchedSplice(segment: Segment, progress: Progress): boolean {
  const { frame, leftToSkipFrames } = progress;
  const cycleFrames = Math.min(segment.longestJumpFrames, LONGEST_CYCLE_FRAMES);
  // Repeats may overshoot, since the landing can always skip the excess.
  if (leftToSkipFrames < 0) return -leftToSkipFrames > cycleFrames / 2;
  const hasRoom = frame + segment.fadeFrames < lastChanceFrame(segment, progress);
  return hasRoom && leftToSkipFrames > cycleFrames;
}

/** A jump to where the waveform carries on best. */
function planMatchedSplice(
  { audio, outline }: Source,
  segment: Segment,
  progress: Progress,
): Splice {
  const { startFrame, fadeFrames, longestJumpFrames } = segment;
  const wanted = Math.max(LONGEST_CYCLE_FRAMES, Math.abs(progress.leftToSkipFrames));
  const longest = Math.min(longestJumpFrames, wanted);
  // From a length down to its half, there is a whole number of cycles of any note that fits it.
  const shortest = Math.max(Math.ceil(longest / 2), longest - WIDEST_SEARCH_FRAMES);
  const [lowestJump, highestJump] =
    progress.leftToSkipFrames > 0 ? [shortest, longest] : [-longest, -shortest];
  const jumpFrames = (lowestJump + highestJump) / 2;
  const roomForNextSplice = clamp(fadeFrames + highestJump, 0, fadeFrames);

  const fromFrame = placeSplice(outline, segment, {
    jumpFrames,
    dueFrame: balancedFrame(segment, progress, jumpFrames),
    earliestFrame: Math.max(progress.frame, startFrame - lowestJump),
    latestFrame: lastChanceFrame(segment, progress) - roomForNextSplice,
  });
  const outgoing = { startFrame: fromFrame, frames: fadeFrames };
  const toFrame = findMatch(audio, outgoing, fromFrame + lowestJump, fromFrame + highestJump);
  return { fromFrame, toFrame, fadeFrames };
}

/** The last jump takes exactly what is left, as late as it can, where the next note hides it. */
function planLanding({ outline }: Source, segment: Segment, progress: Progress): Splice {
  const jumpFrames = progress.leftToSkipFrames;
  const latestFrame = lastChanceFrame(segment, progress);
  const fromFrame = placeSplice(outline, segment, {
    jumpFrames,
    dueFrame: latestFrame,
    // Only a skip has a reason to come sooner: to spare the crest of a swell.
    earliestFrame: jumpFrames > 0 ? progress.frame : latestFrame,
    latestFrame,
  });
  return { fromFrame, toFrame: fromFrame + jumpFrames, fadeFrames: segment.fadeFrames };
}

/**
 * A landing may meet a held note out of phase, and would cancel it. Then it goes in two steps, by
 * way of a passage whose phase lies between the two.
 */
function avoidCancelling(audio: StereoAudio, { startFrame }: Segment, landing: Splice): Splice[] {
  const { fromFrame, toFrame, fadeFrames } = landing;
  const likeness = (first: number, second: number): number =>
    correlation(audio, { startFrame: first, frames: fadeFrames }, second);
  if (likeness(fromFrame, toFrame) >= LOWEST_CORRELATION) return [landing];

  const lastStone = Math.max(fromFrame, toFrame);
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
export function* planSplices(source: Source, segment: Segment): Generator<Splice, void> {
  let progress: Progress = { frame: segment.startFrame, leftToSkipFrames: segment.skipFrames };
  while (needsMatchedSplice(segment, progress)) {
    const splice = planMatchedSplice(source, segment, progress);
    yield splice;
    progress = {
      frame: splice.toFrame + splice.fadeFrames,
      leftToSkipFrames: progress.leftToSkipFrames - (splice.toFrame - splice.fromFrame),
    };
  }
  if (progress.leftToSkipFrames === 0) return;
  yield* avoidCancelling(source.audio, segment, planLanding(source, segment, progress));
}
