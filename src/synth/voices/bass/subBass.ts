import { blend, steady } from '@/src/dsp/curve';
import { lowPass } from '@/src/dsp/shaping/filter';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { amplify, type Amplifier } from '@/src/synth/engines/amplifier';
import type { Voice } from '@/src/synth/voice';
import type { Wave } from '@/src/synth/waves';

/** A sine with just enough overtones for a small speaker to suggest the note. */
const WAVE: Wave = [1, 0.32, 0.24, 0.13, 0.1, 0.05, 0.04, 0.02, 0.015];
const TOP_HARMONIC = 6;
const SOFTEST_TONE = 0.7;
const AMPLIFIER: Amplifier = { attackSeconds: 0.006, decaySeconds: 1.2, sustain: 0.8 };

export const subBass: Voice = {
  releaseSeconds: 0.06,
  glide: { seconds: 0.08, isLegato: true },
  *render({ frames, hzAt, topHz, velocity }, studio) {
    const samples = new Float32Array(frames);
    const table = yield* studio.wavetable(WAVE, topHz);
    yield* addOscillator(samples, { table, hzAt, gainAt: steady(1) });
    yield* lowPass(
      samples,
      topHz * TOP_HARMONIC * studio.brightness * blend(SOFTEST_TONE, 1, velocity),
    );
    yield* amplify(samples, AMPLIFIER, studio);
    return samples;
  },
};
