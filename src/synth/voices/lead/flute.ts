import { rise, sway, type Curve } from '@/src/dsp/curve';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { addKnock, addNoiseBand } from '@/src/synth/engines/layers';
import { withVibrato, type Vibrato } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import type { Wave } from '@/src/synth/waves';

const OVERTONES: Wave = [0, 0.36, 0.2, 0.07, 0.04, 0.015, 0.008];
const VIBRATO: Vibrato = { hz: 5, cents: 13, waitSeconds: 0.2 };
/** A flautist's vibrato is mostly a pulse in the breath, which the overtones follow. */
const PULSE = { depth: 0.3, swayAt: sway(VIBRATO.hz), growAt: rise(0.4, VIBRATO.waitSeconds) };
const SPEAK = rise(0.035);
const OVERTONES_SPEAK = rise(0.08);
const BREATH = { harmonic: 2, resonance: 2.5, level: 0.035 };
/** The puff of the tongue, before the note speaks. */
const CHIFF = { hz: 2400, level: 0.1, decaySeconds: 0.12 };

export const flute: Voice = {
  releaseSeconds: 0.1,
  glide: { seconds: 0.06, isLegato: true },
  *render(tone, studio) {
    const { brightness, movement } = studio;
    const samples = new Float32Array(tone.frames);
    const hzAt = withVibrato(tone.hzAt, VIBRATO, studio);
    const pulseAt: Curve = (seconds) =>
      1 + PULSE.depth * movement * PULSE.growAt(seconds) * PULSE.swayAt(seconds);
    yield* addOscillator(samples, { table: studio.sine, hzAt, gainAt: SPEAK });
    yield* addOscillator(samples, {
      table: yield* studio.wavetable(OVERTONES, tone.topHz),
      hzAt,
      gainAt: (seconds) => brightness * tone.velocity * OVERTONES_SPEAK(seconds) * pulseAt(seconds),
    });
    const breath = {
      hzAt: (seconds: number) => tone.hzAt(seconds) * BREATH.harmonic * Math.sqrt(brightness),
      resonance: BREATH.resonance,
      levelAt: (seconds: number) => BREATH.level * Math.sqrt(brightness) * SPEAK(seconds),
    };
    yield* addNoiseBand(samples, breath, studio);
    yield* addKnock(
      samples,
      { ...CHIFF, hz: CHIFF.hz * brightness, level: CHIFF.level * tone.velocity },
      studio,
    );
    return samples;
  },
};
