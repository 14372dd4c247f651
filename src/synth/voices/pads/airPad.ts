import { steady } from '@/src/dsp/curve';
import { addNoiseBand } from '@/src/synth/engines/layers';
import { addUnison, sweepFilter } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import { waveOf } from '@/src/synth/waves';

const WAVE = waveOf((harmonic) => harmonic ** -1.8, 32);
const DETUNE_CENTS = 10;
/** Noise that whistles on one of the note's octaves, like breath across a bottle. */
const BREATH = { harmonics: [2, 4, 4, 8], resonance: 22, level: 0.4 };

/** A soft tone wrapped in tuned breath. */
export const airPad: Voice = {
  swellSeconds: 0.45,
  releaseSeconds: 0.8,
  width: 0.8,
  animate: sweepFilter({ centreHz: 5500, octaves: 0.7, resonance: 0.8 }),
  *render({ frames, hz, hzAt, topHz }, studio) {
    const samples = new Float32Array(frames);
    const table = yield* studio.wavetable(WAVE, topHz);
    yield* addUnison(samples, { table, hzAt, detuneCents: DETUNE_CENTS }, studio);
    const breath = {
      hzAt: steady(hz * studio.random.pick(BREATH.harmonics)),
      resonance: BREATH.resonance,
      levelAt: steady(BREATH.level),
    };
    yield* addNoiseBand(samples, breath, studio);
    return samples;
  },
};
