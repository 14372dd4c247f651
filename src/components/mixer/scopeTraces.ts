import { SCOPE_FRAMES, type Meters } from '@/src/audio/audioEngine';
import type { Size } from '@/src/hooks/useMeasuredSize';

import { bandsFor, barHeight } from './spectrumBars';

const BAR_PITCH_POINTS = 6;
export const BAR_WIDTH_POINTS = 4;
const RESTING_BAR_POINTS = 2;

const WAVE_STEP_POINTS = 3;
/** About 21 ms, which holds a cycle of a low bass note. */
const WAVE_SHOWN_FRAMES = 1024;
/** A mix spends most of its time far below full scale, so quiet samples are drawn enlarged. */
const WAVE_ZOOM = 3;

/** Draws the output as an SVG path, or with null, silence. */
export type Trace = (meters: Meters | null) => string;

export function createSpectrumTrace({ width, height }: Size): Trace {
  const bands = bandsFor(Math.floor(width / BAR_PITCH_POINTS));
  const decibels = new Float32Array(SCOPE_FRAMES / 2);
  const feet = bands.map((_, bar) => `M${(bar + 0.5) * BAR_PITCH_POINTS} ${height}v-`);

  return (meters) => {
    decibels.fill(-Infinity);
    meters?.readSpectrum(decibels);
    return bands
      .map(
        (band, bar) =>
          feet[bar] + Math.max(RESTING_BAR_POINTS, Math.round(barHeight(decibels, band) * height)),
      )
      .join('');
  };
}

/** Starting each picture where the wave rises through zero holds a steady tone still. */
function firstRise(samples: Float32Array): number {
  for (let frame = 1; frame < WAVE_SHOWN_FRAMES; frame += 1) {
    if (samples[frame - 1] < 0 && samples[frame] >= 0) return frame;
  }
  return 0;
}

export function createWaveformTrace({ width, height }: Size): Trace {
  const samples = new Float32Array(2 * WAVE_SHOWN_FRAMES);
  const pointCount = Math.ceil(width / WAVE_STEP_POINTS) + 1;

  return (meters) => {
    samples.fill(0);
    meters?.readWaveform(samples);
    const startFrame = firstRise(samples);
    const points = Array.from({ length: pointCount }, (_, point) => {
      const sample = samples[startFrame + Math.floor((point / pointCount) * WAVE_SHOWN_FRAMES)];
      return `${point * WAVE_STEP_POINTS} ${(((1 - Math.tanh(sample * WAVE_ZOOM)) * height) / 2).toFixed(1)}`;
    });
    return `M${points.join('L')}`;
  };
}
