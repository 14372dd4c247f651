import type { Work } from '@/src/work/work';

/** One cycle of a wave. */
export type Wavetable = Float32Array;

/** So many samples that reading the nearest one, with no interpolation, errs by about -60 dB. */
export const WAVETABLE_BITS = 13;

/** Leaves room under half the sample rate for detune, vibrato and bends. */
export const HIGHEST_PARTIAL_HZ = 18_000;

const WAVETABLE_SAMPLES = 2 ** WAVETABLE_BITS;
/** Harmonics are summed on a coarser sketch of the cycle, and straight lines fill in the rest. */
const SKETCH_POINTS_PER_HARMONIC = 8;
const FEWEST_SKETCH_POINTS = 256;
const HARMONICS_PER_YIELD = 32;

function addHarmonic(halfCycle: Float32Array, harmonic: number, amplitude: number): void {
  const points = halfCycle.length - 1;
  const radiansPerPoint = (Math.PI * harmonic) / points;
  const sine = Math.sin;
  for (let point = 1; point < points; point++) {
    halfCycle[point] += amplitude * sine(radiansPerPoint * point);
  }
}

/** A sum of sines is its own mirror image, so half a cycle gives the whole. */
function fillIn(halfCycle: Float32Array): Wavetable {
  const table = new Float32Array(WAVETABLE_SAMPLES);
  const samplesPerPoint = WAVETABLE_SAMPLES / 2 / (halfCycle.length - 1);
  let forward = 0;
  let backward = WAVETABLE_SAMPLES;
  for (let point = 1; point < halfCycle.length; point++) {
    let value = halfCycle[point - 1];
    const slope = (halfCycle[point] - value) / samplesPerPoint;
    const end = point * samplesPerPoint;
    while (forward < end) {
      value += slope;
      table[++forward] = value;
      table[--backward] = -value;
    }
  }
  return table;
}

/** A cycle with exactly these harmonics, the fundamental first, and nothing above them to alias. */
export function* createWavetable(amplitudes: readonly number[]): Work<Wavetable> {
  const wantedPoints = amplitudes.length * SKETCH_POINTS_PER_HARMONIC;
  const points = Math.max(FEWEST_SKETCH_POINTS, 2 ** Math.ceil(Math.log2(wantedPoints)));
  const halfCycle = new Float32Array(points / 2 + 1);
  for (let harmonic = 1; harmonic <= amplitudes.length; harmonic++) {
    const amplitude = amplitudes[harmonic - 1];
    if (amplitude !== 0) addHarmonic(halfCycle, harmonic, amplitude);
    if (harmonic % HARMONICS_PER_YIELD === 0) yield;
  }
  return fillIn(halfCycle);
}
