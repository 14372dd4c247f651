import { inControlBlocks, type Curve } from '@/src/dsp/curve';
import { BLOCK_FRAMES } from '@/src/dsp/frameBlocks';
import { viewOf } from '@/src/dsp/viewOf';
import { wrap } from '@/src/music/numbers';
import type { Work } from '@/src/work/work';

import { isSilent } from './probe';

/** A corner of a gain line that runs straight from one corner to the next. */
export interface GainPoint {
  frame: number;
  gain: number;
}

/** Scales a stretch by a gain that runs straight on from `fromGain`, to end on `toGain`. */
export function applyRamp(
  samples: Float32Array,
  start: number,
  end: number,
  fromGain: number,
  toGain: number,
): void {
  const step = (toGain - fromGain) / (end - start);
  let gain = fromGain;
  for (let frame = start; frame < end; frame++) samples[frame] *= gain += step;
}

/** Adds a stretch of `source`, scaled in the same way, to the same frames of `target`. */
export function addRamp(
  target: Float32Array,
  source: Float32Array,
  start: number,
  end: number,
  fromGain: number,
  toGain: number,
): void {
  const step = (toGain - fromGain) / (end - start);
  let gain = fromGain;
  if (isSilent(target, start, end)) {
    for (let frame = start; frame < end; frame++) target[frame] = (gain += step) * source[frame];
  } else if (step === 0) {
    for (let frame = start; frame < end; frame++) target[frame] += gain * source[frame];
  } else {
    for (let frame = start; frame < end; frame++) target[frame] += (gain += step) * source[frame];
  }
}

export function applyGain(samples: Float32Array, gainAt: Curve): Work<void> {
  let gain = gainAt(0);
  return inControlBlocks(samples.length, (start, end, seconds) => {
    const endGain = gainAt(seconds);
    if (gain !== 1 || endGain !== 1) applyRamp(samples, start, end, gain, endGain);
    gain = endGain;
  });
}

/** Adds as much of `source` as fits. */
export function mixInto(target: Float32Array, source: Float32Array, gainAt: Curve): Work<void> {
  let gain = gainAt(0);
  return inControlBlocks(Math.min(target.length, source.length), (start, end, seconds) => {
    const endGain = gainAt(seconds);
    addRamp(target, source, start, end, gain, endGain);
    gain = endGain;
  });
}

/**
 * Adds the part of `source` that the gain line covers to a loop, with the source's first frame at
 * `startFrame`. What runs past the end of the loop comes round to its start.
 */
export function* mixAroundLoop(
  loop: Float32Array,
  source: Float32Array,
  startFrame: number,
  gainLine: readonly GainPoint[],
): Work<void> {
  for (let corner = 1; corner < gainLine.length; corner++) {
    const from = gainLine[corner - 1];
    const to = gainLine[corner];
    const step = (to.gain - from.gain) / (to.frame - from.frame);
    for (let frame = from.frame; frame < to.frame;) {
      const loopFrame = wrap(startFrame + frame, loop.length);
      const frames = Math.min(BLOCK_FRAMES, to.frame - frame, loop.length - loopFrame);
      const gain = from.gain + step * (frame - from.frame);
      addRamp(
        viewOf(loop, loopFrame),
        viewOf(source, frame),
        0,
        frames,
        gain,
        gain + step * frames,
      );
      frame += frames;
      yield;
    }
  }
}
