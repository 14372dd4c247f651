import FFT from 'fft.js';

import { secondsToFrames } from '@/src/dsp/curve';

/** How like itself a sound is, from 0 to 1, at the best of all delays from `shortestSeconds` up. */
export function strongestEcho(samples: Float32Array, shortestSeconds: number): number {
  // The autocorrelation is the inverse transform of the power, with room left for it not to wrap.
  const size = 2 ** Math.ceil(Math.log2(2 * samples.length));
  const fft = new FFT(size);
  const padded = new Float64Array(size);
  padded.set(samples);
  const bins = new Float64Array(2 * size);
  fft.realTransform(bins, padded);
  fft.completeSpectrum(bins);
  const power = bins.map((part, index) => (index % 2 === 0 ? part ** 2 + bins[index + 1] ** 2 : 0));
  const likeness = new Float64Array(2 * size);
  fft.inverseTransform(likeness, power);

  const delayed = likeness.subarray(2 * secondsToFrames(shortestSeconds), 2 * samples.length);
  return delayed.reduce((most, value) => Math.max(most, Math.abs(value)), 0) / likeness[0];
}
