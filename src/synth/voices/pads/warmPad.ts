import { addUnison, sweepFilter } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import { waveOf } from '@/src/synth/waves';

/** Between a saw and a square, with the top rounded off. */
const WAVE = waveOf((harmonic) => (harmonic % 2 === 0 ? 0.7 : 1) / harmonic ** 1.1, 40);
const DETUNE_CENTS = 9;

/** An analogue polysynth: detuned oscillators under a slowly breathing filter. */
export const warmPad: Voice = {
  isSteady: true,
  swellSeconds: 0.25,
  releaseSeconds: 0.6,
  width: 0.65,
  animate: sweepFilter({ centreHz: 1400, octaves: 0.65, resonance: 1.2 }),
  *render({ frames, hzAt, topHz }, studio) {
    const samples = new Float32Array(frames);
    const table = yield* studio.wavetable(WAVE, topHz);
    yield* addUnison(samples, { table, hzAt, detuneCents: DETUNE_CENTS }, studio);
    return samples;
  },
};
