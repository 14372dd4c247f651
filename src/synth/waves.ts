/** A waveform, as the amplitudes of its harmonics from the fundamental up. */
export type Wave = readonly number[];

const MOST_HARMONICS = 160;

export function waveOf(amplitudeOf: (harmonic: number) => number, count = MOST_HARMONICS): Wave {
  return Array.from({ length: count }, (_, index) => amplitudeOf(index + 1));
}

/** A pulse that is high for `width` of each cycle. A half gives a square. */
export function pulseWave(width: number): Wave {
  return waveOf((harmonic) => Math.abs(Math.sin(Math.PI * harmonic * width)) / harmonic);
}

export const SINE: Wave = [1];
/** With alternate signs the ramp starts from zero, and a note does not begin on the saw's edge. */
export const SAW = waveOf((harmonic) => (harmonic % 2 === 0 ? -1 : 1) / harmonic);
