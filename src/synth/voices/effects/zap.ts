import { along, blend, fall, secondsToFrames, steady } from '@/src/dsp/curve';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { amplify, type Amplifier } from '@/src/synth/engines/amplifier';
import type { Voice } from '@/src/synth/voice';
import type { Wave } from '@/src/synth/waves';

const WAVE: Wave = [1, 0, 0.2];
const START_HZ = { from: 2200, to: 4200 };
const END_HZ = 170;
const DIVE_SECONDS = 0.28;
const AMPLIFIER: Amplifier = { attackSeconds: 0.001, decaySeconds: 0.45, sustain: 0 };
const RAY_GUNS = 3;

/** A ray gun: a tone that dives several octaves in an instant. */
export const zap: Voice = {
  width: 0.5,
  trimDb: 2,
  variantOf: ({ step }) => Math.floor(step) % RAY_GUNS,
  *render(_tone, studio) {
    const { brightness, ring, random } = studio;
    const samples = new Float32Array(secondsToFrames(AMPLIFIER.decaySeconds * ring));
    const startHz = along(START_HZ, random.next()) * brightness;
    const diveAt = fall(DIVE_SECONDS * ring);
    yield* addOscillator(samples, {
      table: yield* studio.wavetable(WAVE, startHz),
      hzAt: (seconds) => blend(END_HZ, startHz, diveAt(seconds)),
      gainAt: steady(1),
    });
    yield* amplify(samples, AMPLIFIER, studio);
    return samples;
  },
};
