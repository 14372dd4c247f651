import { along, steady, sway, type Curve } from '@/src/dsp/curve';
import { applyGain } from '@/src/dsp/shaping/gain';
import { addNoiseBand } from '@/src/synth/engines/layers';
import { addUnison } from '@/src/synth/engines/motion';
import { gesture } from '@/src/synth/engines/texture';
import { SAW } from '@/src/synth/waves';

const NOISE_HZ = { from: 350, to: 8000 };
const NOISE_RESONANCE = 2;
const SIREN = { hz: { from: 180, to: 1500 }, detuneCents: 45 };
const NOISE_LEVEL = 3;
const LEVEL = { from: 0.08, to: 1 };
/** A flutter that speeds up to one beat a step. */
const FLUTTER_DEPTH = 0.2;

/** Noise and a detuned siren that climb together, to peak as the note ends. */
export const riser = gesture(function* paint(samples, studio, progressAt) {
  const { brightness, movement, stepSeconds } = studio;
  const table = yield* studio.wavetable(SAW, SIREN.hz.to);
  const sirenAt: Curve = (seconds) => along(SIREN.hz, progressAt(seconds));
  yield* addUnison(samples, { table, hzAt: sirenAt, detuneCents: SIREN.detuneCents }, studio);

  const hzAt: Curve = (seconds) => brightness * along(NOISE_HZ, progressAt(seconds));
  yield* addNoiseBand(
    samples,
    { hzAt, resonance: NOISE_RESONANCE, levelAt: steady(NOISE_LEVEL) },
    studio,
  );

  const flutterAt = sway(1 / stepSeconds);
  yield* applyGain(samples, (seconds) => {
    const progress = progressAt(seconds);
    return (
      along(LEVEL, progress) * (1 + FLUTTER_DEPTH * movement * flutterAt((seconds * progress) / 2))
    );
  });
});
