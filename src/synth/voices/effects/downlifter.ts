import { along, type Curve } from '@/src/dsp/curve';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { addNoiseBand } from '@/src/synth/engines/layers';
import { gesture } from '@/src/synth/engines/texture';

const NOISE_HZ = { from: 7500, to: 300 };
const NOISE_RESONANCE = 1.8;
const DROP = { hz: { from: 700, to: 130 }, level: 0.7 };

/** A burst of noise that sinks and fades, over a falling sine. */
export const downlifter = gesture(function* paint(samples, studio, progressAt) {
  const levelAt: Curve = (seconds) => 1 - progressAt(seconds);
  const hzAt: Curve = (seconds) => studio.brightness * along(NOISE_HZ, progressAt(seconds));
  yield* addNoiseBand(samples, { hzAt, resonance: NOISE_RESONANCE, levelAt }, studio);
  yield* addOscillator(samples, {
    table: studio.sine,
    hzAt: (seconds) => along(DROP.hz, Math.sqrt(progressAt(seconds))),
    gainAt: (seconds) => DROP.level * levelAt(seconds),
  });
});
