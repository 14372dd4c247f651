import { inControlBlocks, type Curve } from '@/src/dsp/curve';
import { isSilent } from '@/src/dsp/silence';
import type { Work } from '@/src/work/work';

/** Scales a stretch by a gain that runs straight on from `fromGain`, to end on `toGain`. */
export function applyRamp(
  samples: Float32Array,
  start: number,
  end: number,
  fromGain: number,
  toGain: number,
): void {
  if (fromGain === 1 && toGain === 1) return;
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
    // Writing costs a quarter less than adding.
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
    applyRamp(samples, start, end, gain, endGain);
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
