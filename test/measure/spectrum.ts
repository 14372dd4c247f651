import FFT from 'fft.js';

import { SAMPLE_RATE_HZ } from '@/src/music/time';

import { monoOf, type Signal } from './level';

interface Spectrum {
  /** Each bin's share of the signal's mean square. */
  power: Float64Array;
  binHz: number;
}

interface SpectrumOptions {
  /** A power of two. */
  windowFrames?: number;
  sampleRateHz?: number;
}

/** Blackman-Harris: its leakage is 92 dB down, low enough to show aliasing. */
const WINDOW_TERMS = [0.35875, -0.48829, 0.14128, -0.01168];

function createWindow(frames: number): Float64Array {
  return Float64Array.from({ length: frames }, (_, frame) =>
    WINDOW_TERMS.reduce(
      (total, term, order) => total + term * Math.cos((2 * Math.PI * order * frame) / frames),
      0,
    ),
  );
}

/** The average over half-overlapping windows. A signal shorter than one window is padded. */
export function powerSpectrum(
  signal: Signal,
  { windowFrames = 8192, sampleRateHz = SAMPLE_RATE_HZ }: SpectrumOptions = {},
): Spectrum {
  const samples = monoOf(signal);
  const window = createWindow(Math.min(windowFrames, samples.length));
  const fft = new FFT(windowFrames);
  const input = new Float64Array(windowFrames);
  const bins = new Float64Array(windowFrames * 2);
  const power = new Float64Array(windowFrames / 2);
  let windows = 0;
  for (let start = 0; start + window.length <= samples.length; start += windowFrames / 2) {
    for (let frame = 0; frame < window.length; frame += 1) {
      input[frame] = samples[start + frame] * window[frame];
    }
    fft.realTransform(bins, input);
    for (let bin = 0; bin < power.length; bin += 1) {
      power[bin] += bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2;
    }
    windows += 1;
  }
  const windowPower = window.reduce((total, weight) => total + weight * weight, 0);
  const scale = 2 / (windows * windowFrames * windowPower);
  return { power: power.map((value) => value * scale), binHz: sampleRateHz / windowFrames };
}

function powerBetween({ power, binHz }: Spectrum, lowHz: number, highHz: number): number {
  return power
    .subarray(Math.ceil(lowHz / binHz), Math.ceil(highHz / binHz))
    .reduce((total, value) => total + value, 0);
}

/** The mean square of what lies between two frequencies. */
export function bandEnergy(
  signal: Signal,
  lowHz: number,
  highHz: number,
  options?: SpectrumOptions,
): number {
  return powerBetween(powerSpectrum(signal, options), lowHz, highHz);
}

/** How much of the signal's energy, from 0 to 1, lies between two frequencies. */
export function bandShare(
  signal: Signal,
  lowHz: number,
  highHz: number,
  options?: SpectrumOptions,
): number {
  const spectrum = powerSpectrum(signal, options);
  return powerBetween(spectrum, lowHz, highHz) / powerBetween(spectrum, 0, Infinity);
}

/** Brightness: the mean frequency, weighted by amplitude. */
export function centroidHz(signal: Signal, options?: SpectrumOptions): number {
  const { power, binHz } = powerSpectrum(signal, options);
  const amplitudes = power.map(Math.sqrt);
  const weighted = amplitudes.reduce((total, amplitude, bin) => total + amplitude * bin, 0);
  return (binHz * weighted) / amplitudes.reduce((total, amplitude) => total + amplitude, 0);
}
