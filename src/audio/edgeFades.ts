/** How a clip comes in and goes out without a click, in the live graph and the export alike. */
import { clamp, wrap } from '@/src/music/numbers';

/** 1 ms, which leaves a kick its attack. */
const FADE_IN_FRAMES = 48;
/** 5 ms. It ends on the bar line, so that nothing of the clip's next downbeat gets out. */
export const FADE_OUT_FRAMES = 240;

export interface VoiceEntry {
  startFrame: number;
  /** Where in its loop the voice is at `startFrame`. */
  offsetFrames: number;
  fadeInFrames: number;
}

/** A voice from start to end. `endFrame` is its first silent frame. */
export interface VoiceSpan extends VoiceEntry {
  endFrame: number;
}

/** A loop of `loopFrames` that has to be `offsetFrames` in at `frame`. */
export interface LoopPlace {
  frame: number;
  offsetFrames: number;
  loopFrames: number;
}

export function entryFromSilence({ frame, offsetFrames, loopFrames }: LoopPlace): VoiceEntry {
  return {
    startFrame: frame,
    offsetFrames: wrap(offsetFrames, loopFrames),
    fadeInFrames: FADE_IN_FRAMES,
  };
}

/** Rises while the voice before it falls, so there is no gap and the downbeat is whole. */
export function entryByCrossfade({ frame, offsetFrames, loopFrames }: LoopPlace): VoiceEntry {
  return {
    startFrame: frame - FADE_OUT_FRAMES,
    offsetFrames: wrap(offsetFrames - FADE_OUT_FRAMES, loopFrames),
    fadeInFrames: FADE_OUT_FRAMES,
  };
}

/** The two straight fades of a voice, as a factor from 0 to 1. */
export function edgeGain({ startFrame, fadeInFrames, endFrame }: VoiceSpan, frame: number): number {
  const rising = (frame - startFrame) / fadeInFrames;
  const falling = (endFrame - frame) / FADE_OUT_FRAMES;
  return clamp(Math.min(rising, falling), 0, 1);
}
