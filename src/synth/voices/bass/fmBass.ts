import { blend, fall, steady, type Curve } from '@/src/dsp/curve';
import { addFmPair } from '@/src/dsp/sources/fmPair';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { HIGHEST_PARTIAL_HZ } from '@/src/dsp/sources/wavetable';
import { amplify, type Amplifier } from '@/src/synth/engines/amplifier';
import type { Voice } from '@/src/synth/voice';
import type { Wave } from '@/src/synth/waves';

/** A modulator an octave up gives only odd harmonics: the hollow tone of an organ bass. */
const MODULATOR_RATIO = 2;
const INDEX = { struckRadians: 4, heldRadians: 1.3, decaySeconds: 0.7 };
const SOFTEST_INDEX = 0.5;
/** The fundamental and an octave, which hold the weight while the FM tone changes. */
const BODY: Wave = [0.6, 0.3];
const AMPLIFIER: Amplifier = { attackSeconds: 0.002, decaySeconds: 1.3, sustain: 0.45 };
/** Sidebands die out about this many past the modulation index. */
const SPARE_SIDEBANDS = 4;

export const fmBass: Voice = {
  releaseSeconds: 0.05,
  glide: { seconds: 0.07, isLegato: true },
  *render({ frames, hzAt, topHz, velocity }, studio) {
    const samples = new Float32Array(frames);
    const depth = Math.sqrt(studio.brightness) * blend(SOFTEST_INDEX, 1, velocity);
    const mostRadians = Math.max(
      0,
      HIGHEST_PARTIAL_HZ / (topHz * MODULATOR_RATIO) - SPARE_SIDEBANDS,
    );
    const fallAt = fall(INDEX.decaySeconds * studio.ring);
    const radiansAt: Curve = (seconds) =>
      Math.min(mostRadians, depth * blend(INDEX.heldRadians, INDEX.struckRadians, fallAt(seconds)));
    yield* addFmPair(samples, { sine: studio.sine, hzAt, ratio: MODULATOR_RATIO, radiansAt });
    const table = yield* studio.wavetable(BODY, topHz);
    yield* addOscillator(samples, { table, hzAt, gainAt: steady(1) });
    yield* amplify(samples, AMPLIFIER, studio);
    return samples;
  },
};
