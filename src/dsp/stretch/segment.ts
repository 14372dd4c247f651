import { clamp } from '@/src/music/numbers';

import type { Anchor } from './anchors';
import { FRAMES_PER_MS, LONGEST_CYCLE_FRAMES } from './frames';

/** The part of the source between two anchors in which splices may be made, and their sizes. */
export interface Segment {
  startFrame: number;
  endFrame: number;
  /** What its splices must skip in all. Negative when they must repeat. */
  skipFrames: number;
  longestJumpFrames: number;
  fadeFrames: number;
}

/** Left as they are: a note's attack, and the moment before the next. Less where notes are short. */
const ATTACK_FRAMES = 50 * FRAMES_PER_MS;
const ATTACK_SHARE = 0.35;
const RUN_UP_FRAMES = 2 * FRAMES_PER_MS;
const RUN_UP_SHARE = 0.05;

/** Long notes take few, long jumps, which is what keeps a held chord from fluttering. */
const LONGEST_JUMP_FRAMES = 160 * FRAMES_PER_MS;
const JUMPS_PER_SEGMENT = 6;
/** However much is to be skipped, this much plays from one splice to the next. */
const SHORTEST_RUN_FRAMES = 60 * FRAMES_PER_MS;

const LONGEST_FADE_FRAMES = 100 * FRAMES_PER_MS;
const FADE_SHARE_OF_RUN = 0.27;
/** A repeat and its fade must both fit inside the segment. */
const FADE_SHARE_OF_SEGMENT = 1 / 3;

function attackLength({ spreadFrames }: Anchor, roomFrames: number): number {
  const lastNoteFrames = Math.min(ATTACK_FRAMES, roomFrames * ATTACK_SHARE);
  return Math.floor(Math.min(spreadFrames, roomFrames * ATTACK_SHARE) + lastNoteFrames);
}

function longestJump(frames: number, skipFrames: number): number {
  const wanted = Math.min(frames / JUMPS_PER_SEGMENT, Math.abs(skipFrames) / 2);
  const usual = clamp(wanted, LONGEST_CYCLE_FRAMES, LONGEST_JUMP_FRAMES);
  if (skipFrames < 0) return Math.min(usual, frames * (1 - FADE_SHARE_OF_SEGMENT));
  return Math.max(usual, (skipFrames * SHORTEST_RUN_FRAMES) / (frames - skipFrames));
}

/** The segment after an anchor, where `sourceFrames` up to the next must last `outputFrames`. */
export function segmentAfter(anchor: Anchor, sourceFrames: number, outputFrames: number): Segment {
  const shorterFrames = Math.min(sourceFrames, outputFrames);
  const attackFrames = attackLength(anchor, shorterFrames);
  const runUpFrames = Math.floor(Math.min(RUN_UP_FRAMES, shorterFrames * RUN_UP_SHARE));
  const frames = sourceFrames - attackFrames - runUpFrames;
  const skipFrames = sourceFrames - outputFrames;
  const longestJumpFrames = Math.floor(longestJump(frames, skipFrames));
  const runFrames = (frames - skipFrames) / Math.max(1, Math.abs(skipFrames) / longestJumpFrames);
  const fadeFrames = Math.floor(
    Math.min(LONGEST_FADE_FRAMES, runFrames * FADE_SHARE_OF_RUN, frames * FADE_SHARE_OF_SEGMENT),
  );
  const startFrame = anchor.frame + attackFrames;
  return { startFrame, endFrame: startFrame + frames, skipFrames, longestJumpFrames, fadeFrames };
}
