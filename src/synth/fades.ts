import { ease, secondsToFrames } from '@/src/dsp/curve';
import type { GainPoint } from '@/src/dsp/mixLoop';
import { clamp } from '@/src/music/numbers';

import type { Phrase } from './phrases';
import type { Voice } from './voice';

interface Shape {
  /** From 1 down to 0, as the progress runs from 0 to 1. */
  remainingAt(progress: number): number;
  /** The curve is drawn as straight lines between these points of its progress. */
  corners: readonly number[];
}

interface Fade {
  shape: Shape;
  startFrame: number;
  frames: number;
}

/** How one phrase comes in and goes out, in frames from its start. */
export interface Fades {
  swell: Fade;
  release: Fade;
  choke: Fade;
}

const LONGEST_SWELL_SECONDS = 4;
/** The most of a note's length that its swell, and a pad's release, may last. */
const SWELL_SHARE = 1 / 3;
const PAD_RELEASE_SHARE = 0.5;
/** A release this much longer than the next note's swell crosses it with no dip in level. */
const RELEASE_PER_SWELL = 1.5;
/** A shorter decay would start with so sharp a kink that a deep bass ticks, so it is a cut instead. */
const SHORTEST_DECAY_FRAMES = secondsToFrames(0.06);
/** A cut this much shorter than a decay lets as much of the note through. */
const CUT_PER_DECAY = 2 / 3;
/** Fast enough to be heard as a cut, and slow enough not to click. */
const SHORTEST_CUT_FRAMES = secondsToFrames(0.01);

/** Fast at first, like a natural decay. */
const DECAY: Shape = {
  remainingAt: (progress) => (1 - progress) ** 2,
  corners: [0, 0.15, 0.3, 0.5, 0.75, 1],
};
/** Gentle at both ends. */
const CUT: Shape = {
  remainingAt: (progress) => 1 - ease(progress),
  corners: [0, 0.05, 0.15, 0.3, 0.7, 0.85, 0.95, 1],
};

function fadeOut(startFrame: number, decayFrames: number): Fade {
  if (decayFrames >= SHORTEST_DECAY_FRAMES)
    return { shape: DECAY, startFrame, frames: decayFrames };
  const frames = Math.max(SHORTEST_CUT_FRAMES, decayFrames * CUT_PER_DECAY);
  return { shape: CUT, startFrame, frames };
}

export function planFades(phrase: Phrase, voice: Voice, attack: number, ring: number): Fades {
  const { heldFrames, chokedAfterFrames } = phrase;
  const { swellSeconds = 0, releaseSeconds } = voice;
  const swellFrames = Math.min(
    secondsToFrames(swellSeconds + LONGEST_SWELL_SECONDS * attack ** 2),
    heldFrames * SWELL_SHARE,
  );
  const ownReleaseFrames = Math.min(
    secondsToFrames((releaseSeconds ?? 0) * ring),
    swellSeconds > 0 ? heldFrames * PAD_RELEASE_SHARE * Math.sqrt(ring) : Infinity,
  );
  return {
    swell: { shape: DECAY, startFrame: 0, frames: swellFrames },
    release: fadeOut(
      releaseSeconds === undefined ? Infinity : heldFrames,
      Math.max(ownReleaseFrames, swellFrames * RELEASE_PER_SWELL),
    ),
    choke: fadeOut(chokedAfterFrames, swellFrames),
  };
}

/** How long a phrase can be heard. It is infinite for a one-shot that nothing chokes. */
export function soundingFrames({ release, choke }: Fades): number {
  return Math.round(Math.min(release.startFrame + release.frames, choke.startFrame + choke.frames));
}

function remaining({ shape, startFrame, frames }: Fade, frame: number): number {
  if (frames === 0) return 0;
  return shape.remainingAt(clamp((frame - startFrame) / frames, 0, 1));
}

/** The gain with which to play a rendering of `availableFrames`. */
export function gainLine(fades: Fades, gain: number, availableFrames: number): GainPoint[] {
  const { swell, release, choke } = fades;
  const endFrame = Math.min(availableFrames, soundingFrames(fades));
  const cornerFrames = [swell, release, choke]
    .flatMap(({ shape, startFrame, frames }) =>
      shape.corners.map((share) => Math.round(startFrame + frames * share)),
    )
    .filter((frame) => frame < endFrame);
  return [...new Set([...cornerFrames, endFrame])]
    .sort((first, second) => first - second)
    .map((frame) => {
      const unfaded = Math.min(remaining(release, frame), remaining(choke, frame));
      return { frame, gain: gain * (1 - remaining(swell, frame)) * unfaded };
    });
}
