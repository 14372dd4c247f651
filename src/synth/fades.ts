import { secondsToFrames } from '@/src/dsp/curve';
import type { GainPoint } from '@/src/dsp/shaping/gain';
import { clamp } from '@/src/music/numbers';

import type { Phrase } from './phrases';
import type { Voice } from './voice';

interface Fade {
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
/** Fast enough to be heard as a cut, and slow enough not to click. */
const CUT_FRAMES = secondsToFrames(0.01);
/** Each curved fade is drawn as straight lines between these shares of its length. */
const CORNERS = [0, 0.15, 0.3, 0.5, 0.75, 1];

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
  const crossfadeFrames = Math.max(CUT_FRAMES, swellFrames * RELEASE_PER_SWELL);
  return {
    swell: { startFrame: 0, frames: swellFrames },
    release: {
      startFrame: releaseSeconds === undefined ? Infinity : heldFrames,
      frames: Math.max(ownReleaseFrames, crossfadeFrames),
    },
    choke: { startFrame: chokedAfterFrames, frames: Math.max(CUT_FRAMES, swellFrames) },
  };
}

/** How long a phrase can be heard. It is infinite for a one-shot that nothing chokes. */
export function soundingFrames({ release, choke }: Fades): number {
  return Math.round(Math.min(release.startFrame + release.frames, choke.startFrame + choke.frames));
}

/** From 1 down to 0, fast at first like a natural decay. */
function remaining({ startFrame, frames }: Fade, frame: number): number {
  if (frames === 0) return 0;
  return (1 - clamp((frame - startFrame) / frames, 0, 1)) ** 2;
}

/** The gain with which to play a rendering of `availableFrames`. */
export function gainLine(fades: Fades, gain: number, availableFrames: number): GainPoint[] {
  const { swell, release, choke } = fades;
  const endFrame = Math.min(availableFrames, soundingFrames(fades));
  const cornerFrames = [swell, release, choke]
    .flatMap((fade) => CORNERS.map((share) => Math.round(fade.startFrame + fade.frames * share)))
    .filter((frame) => frame < endFrame);
  return [...new Set([...cornerFrames, endFrame])]
    .sort((first, second) => first - second)
    .map((frame) => {
      const fadeOut = Math.min(remaining(release, frame), remaining(choke, frame));
      return { frame, gain: gain * (1 - remaining(swell, frame)) * fadeOut };
    });
}
