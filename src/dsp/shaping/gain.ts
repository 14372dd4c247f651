import { inControlBlocks, type Curve } from '@/src/dsp/curve';
import { wrap } from '@/src/music/numbers';
import type { Work } from '@/src/work/work';

/** A corner of a gain line that runs straight from one corner to the next. */
export interface GainPoint {
  frame: number;
  gain: number;
}

const FRAMES_PER_YIELD = 16_384;

export function applyGain(samples: Float32Array, gainAt: Curve): Work<void> {
  let reachedGain = gainAt(0);
  return inControlBlocks(samples.length, (start, end, seconds) => {
    let gain = reachedGain;
    reachedGain = gainAt(seconds);
    if (gain === 1 && reachedGain === 1) return;
    const step = (reachedGain - gain) / (end - start);
    for (let frame = start; frame < end; frame++) samples[frame] *= gain += step;
  });
}

/** Adds as much of `source` as fits. */
export function mixInto(target: Float32Array, source: Float32Array, gainAt: Curve): Work<void> {
  let reachedGain = gainAt(0);
  return inControlBlocks(Math.min(target.length, source.length), (start, end, seconds) => {
    let gain = reachedGain;
    reachedGain = gainAt(seconds);
    const step = (reachedGain - gain) / (end - start);
    for (let frame = start; frame < end; frame++) target[frame] += source[frame] * (gain += step);
  });
}

function addRamp(target: Float32Array, source: Float32Array, fromGain: number, step: number): void {
  const frames = source.length;
  let gain = fromGain;
  if (step === 0) {
    for (let frame = 0; frame < frames; frame++) target[frame] += source[frame] * gain;
  } else {
    for (let frame = 0; frame < frames; frame++) target[frame] += source[frame] * (gain += step);
  }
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
      const end = Math.min(to.frame, frame + FRAMES_PER_YIELD, frame + loop.length - loopFrame);
      const gain = from.gain + step * (frame - from.frame);
      addRamp(loop.subarray(loopFrame), source.subarray(frame, end), gain, step);
      frame = end;
      yield;
    }
  }
}
