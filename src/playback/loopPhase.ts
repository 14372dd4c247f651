import type { LoopPlace, VoiceEntry } from '@/src/audio/edgeFades';
import { wrap } from '@/src/music/numbers';
import { barsToFrames, type Timing } from '@/src/music/time';

/**
 * A loop is a whole number of frames and a bar is not, so a loop slips by up to half a frame a pass.
 * Past this much (0.17 ms, or 16 passes at the soonest) a fresh voice takes over on a bar line.
 */
const MAX_SLIP_FRAMES = 8;

/** Where a loop of `loopBars` has to be at `frame`, when it has been going for `elapsedBars`. */
export function placeInLoop(
  frame: number,
  elapsedBars: number,
  loopBars: number,
  timing: Timing,
): LoopPlace {
  return {
    frame,
    offsetFrames: barsToFrames(wrap(elapsedBars, loopBars), timing),
    loopFrames: barsToFrames(loopBars, timing),
  };
}

/** The same run of the loop, seen at another frame. */
export function movedTo(place: LoopPlace, frame: number): LoopPlace {
  return { ...place, frame, offsetFrames: place.offsetFrames + frame - place.frame };
}

/** Whether a voice gets to this place just by looping on. */
export function isInPhase(voice: VoiceEntry, place: LoopPlace): boolean {
  const wantedOffsetFrames = movedTo(place, voice.startFrame).offsetFrames;
  const aheadFrames = wrap(voice.offsetFrames - wantedOffsetFrames, place.loopFrames);
  return Math.min(aheadFrames, place.loopFrames - aheadFrames) <= MAX_SLIP_FRAMES;
}
