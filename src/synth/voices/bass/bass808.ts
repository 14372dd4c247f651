import { fall, steady } from '@/src/dsp/curve';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { amplify, type Amplifier } from '@/src/synth/engines/amplifier';
import { addDrive } from '@/src/synth/engines/drive';
import { addKnock } from '@/src/synth/engines/layers';
import type { Voice } from '@/src/synth/voice';
import type { Wave } from '@/src/synth/waves';

/** A trace of even harmonics makes the saturation lopsided, which adds even overtones too. */
const WAVE: Wave = [1, 0.2, 0.06, 0.05];
/** The note starts this many times higher and drops at once, which is its punch. */
const PUNCH = { ratio: 1.6, fallAt: fall(0.06) };
const AMPLIFIER: Amplifier = { attackSeconds: 0.001, decaySeconds: 4, sustain: 0.1 };
const DRIVE = 0.6;
const CLICK = { hz: 1400, level: 0.06, decaySeconds: 0.015 };

/** A tuned kick drum, long and saturated, that grows cleaner as it dies. */
export const bass808: Voice = {
  releaseSeconds: 0.09,
  glide: { seconds: 0.12, isLegato: true },
  *render({ frames, hzAt, topHz, velocity }, studio) {
    const samples = new Float32Array(frames);
    yield* addOscillator(samples, {
      table: yield* studio.wavetable(WAVE, topHz * (1 + PUNCH.ratio)),
      hzAt: (seconds) => hzAt(seconds) * (1 + PUNCH.ratio * velocity * PUNCH.fallAt(seconds)),
      gainAt: steady(1),
    });
    yield* amplify(samples, AMPLIFIER, studio);
    yield* addDrive(samples, DRIVE * studio.brightness, topHz);
    yield* addKnock(samples, { ...CLICK, level: CLICK.level * studio.brightness }, studio);
    return samples;
  },
};
