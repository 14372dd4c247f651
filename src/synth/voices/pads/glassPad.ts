import { sway } from '@/src/dsp/curve';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { addUnison, sweepFilter } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import type { Wave } from '@/src/synth/waves';

const BODY: Wave = [1, 0.35, 0.06, 0.2, 0, 0.04];
/** Only octaves and fifths, so that the sparkle never clouds a chord. */
const SPARKLE: Wave = [0, 0, 0.25, 0, 0, 0.22, 0, 0.26, 0, 0, 0, 0.14, 0, 0, 0, 0.09];
const DETUNE_CENTS = 6;
const GLINT = { slowestHz: 0.15, fastestHz: 0.5, depth: 0.5 };

/** Nearly pure tones, with high partials that glint in and out at their own pace on each note. */
export const glassPad: Voice = {
  isSteady: true,
  swellSeconds: 0.2,
  releaseSeconds: 0.7,
  width: 0.7,
  animate: sweepFilter({ centreHz: 5000, octaves: 0.5, resonance: 0.9 }),
  *render({ frames, hzAt, topHz }, studio) {
    const { random, movement, brightness } = studio;
    const samples = new Float32Array(frames);
    const table = yield* studio.wavetable(BODY, topHz);
    yield* addUnison(samples, { table, hzAt, detuneCents: DETUNE_CENTS }, studio);
    const glintAt = sway(random.between(GLINT.slowestHz, GLINT.fastestHz), random.next());
    yield* addOscillator(samples, {
      table: yield* studio.wavetable(SPARKLE, topHz),
      hzAt,
      gainAt: (seconds) => brightness * (1 + GLINT.depth * movement * glintAt(seconds)),
    });
    return samples;
  },
};
