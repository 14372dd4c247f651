/** A windowed-sinc low-pass that gives the level of audio between two of its samples. */
export interface SincFilter {
  /** How many input frames it weighs on each side of a position. */
  reachFrames: number;
  /** Their weights, earliest first, for a position this far past a frame. */
  tapsAt(fraction: number): Float32Array;
}

/**
 * In terms of the lower of the two rates. Slowing down only has to remove the mirror images of
 * audible sound, which lie further off than the aliases of speeding up, so it needs fewer taps.
 */
const SPEEDING_FILTER = { taps: 28, cutoffCyclesPerFrame: 0.45 };
const SLOWING_FILTER = { taps: 20, cutoffCyclesPerFrame: 0.475 };
const WINDOW_STEEPNESS = 6.6;

function sinc(position: number): number {
  return position === 0 ? 1 : Math.sin(Math.PI * position) / (Math.PI * position);
}

/** The cosh window: Kaiser's shape, without the Bessel function. `position` runs from −1 to 1. */
function windowAt(position: number): number {
  return Math.cosh(WINDOW_STEEPNESS * Math.sqrt(1 - position * position)) - 1;
}

function designTaps(reachFrames: number, cutoff: number, fraction: number): Float32Array {
  const taps = new Float32Array(2 * reachFrames);
  let total = 0;
  for (let tap = 0; tap < taps.length; tap += 1) {
    const distance = tap + 1 - reachFrames - fraction;
    taps[tap] = sinc(2 * cutoff * distance) * windowAt(distance / reachFrames);
    total += taps[tap];
  }
  for (let tap = 0; tap < taps.length; tap += 1) taps[tap] /= total;
  return taps;
}

/**
 * `speed` is input frames per output frame. Above 1 the filter narrows, so that nothing aliases.
 * Its length is a multiple of `tapsPerPass`, which is how many taps the caller takes at a time.
 */
export function designSincFilter(speed: number, tapsPerPass: number): SincFilter {
  const filter = speed > 1 ? SPEEDING_FILTER : SLOWING_FILTER;
  const narrowing = Math.max(1, speed);
  const passes = Math.ceil((filter.taps * narrowing) / tapsPerPass);
  const reachFrames = (passes * tapsPerPass) / 2;
  const cutoff = filter.cutoffCyclesPerFrame / narrowing;
  return { reachFrames, tapsAt: (fraction) => designTaps(reachFrames, cutoff, fraction) };
}
