/** Envelopes and LFOs, as functions of time that the sample loops read once a control block. */
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import { BLOCK_FRAMES, inFrameBlocks } from './frameBlocks';

export type Curve = (seconds: number) => number;

/** Every decay time is the time taken to fall to this, which is 60 dB down. */
export const DIED_AWAY = 0.001;

/** A sound changes fastest as it starts, so its controls are read more often there. */
const ONSET_FRAMES = 3072;
const ONSET_CONTROL_FRAMES = 32;
const CONTROL_FRAMES = 128;

export function secondsToFrames(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

export function steady(value: number): Curve {
  return () => value;
}

/** Falls from 1 as a struck thing does, and reaches exactly 0 after `decaySeconds`. */
export function fall(decaySeconds: number, holdSeconds = 0): Curve {
  const rate = Math.log(DIED_AWAY) / decaySeconds;
  return (seconds) =>
    seconds < holdSeconds ? 1 : Math.max(0, Math.exp(rate * (seconds - holdSeconds)) - DIED_AWAY);
}

/** The share of its decay time in which a sound falls from one level to another. */
export function decayShare(fromLevel: number, toLevel: number): number {
  return Math.log(toLevel / fromLevel) / Math.log(DIED_AWAY);
}

/** An S-curve from 0 to 1, level at both ends. */
export function ease(progress: number): number {
  return progress * progress * (3 - 2 * progress);
}

/** Eases from 0 to 1. */
export function rise(riseSeconds: number, waitSeconds = 0): Curve {
  return (seconds) => {
    if (seconds >= waitSeconds + riseSeconds) return 1;
    return seconds > waitSeconds ? ease((seconds - waitSeconds) / riseSeconds) : 0;
  };
}

/** A sine wave between -1 and 1. */
export function sway(hz: number, startCycles = 0): Curve {
  return (seconds) => Math.sin(2 * Math.PI * (hz * seconds + startCycles));
}

/** The nearest rate at which an LFO ends the loop where it began. */
export function fitToLoop(hz: number, loopSeconds: number): number {
  return Math.max(1, Math.round(hz * loopSeconds)) / loopSeconds;
}

export function blend(from: number, to: number, amount: number): number {
  return from + (to - from) * amount;
}

/** The point `progress` of the way through a range of frequencies or times, by equal ratios. */
export function along({ from, to }: { from: number; to: number }, progress: number): number {
  return from * (to / from) ** progress;
}

export function inControlBlocks(
  frames: number,
  processBlock: (startFrame: number, endFrame: number, endSeconds: number) => void,
): Work<void> {
  const secondsPerFrame = 1 / SAMPLE_RATE_HZ;
  return inFrameBlocks(frames, BLOCK_FRAMES, (firstFrame, lastFrame) => {
    for (let start = firstFrame; start < lastFrame;) {
      const blockFrames = start < ONSET_FRAMES ? ONSET_CONTROL_FRAMES : CONTROL_FRAMES;
      const end = Math.min(lastFrame, start + blockFrames);
      processBlock(start, end, end * secondsPerFrame);
      start = end;
    }
  });
}
