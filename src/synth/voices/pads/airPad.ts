import { steady } from '@/src/dsp/curve';
import { applyFilter } from '@/src/dsp/shaping/filter';
import { addUnison, sweepFilter } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import { waveOf } from '@/src/synth/waves';

/** Small, to sit beside what little of the noise gets through so narrow a band. */
const TONE_LEVEL = 0.1;
const WAVE = waveOf((harmonic) => TONE_LEVEL * harmonic ** -1.8, 32);
const DETUNE_CENTS = 10;
/** Noise that whistles on one of the note's octaves, like breath across a bottle. */
const BREATH = { harmonics: [2, 4], resonance: 22 };

/** A soft tone wrapped in tuned breath. */
export const airPad: Voice = {
  isSteady: true,
  swellSeconds: 0.45,
  releaseSeconds: 0.8,
  width: 0.8,
  animate: sweepFilter({ centreHz: 5500, octaves: 0.7, resonance: 0.8 }),
  *render({ frames, hz, hzAt, topHz }, studio) {
    const samples = yield* studio.noise(frames);
    const cutoffAt = steady(hz * studio.random.pick(BREATH.harmonics));
    yield* applyFilter(samples, { kind: 'bandPass', cutoffAt, resonance: BREATH.resonance });
    const table = yield* studio.wavetable(WAVE, topHz);
    yield* addUnison(samples, { table, hzAt, detuneCents: DETUNE_CENTS }, studio);
    return samples;
  },
};
