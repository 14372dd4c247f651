import { along, steady, sway } from '@/src/dsp/curve';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { addNoiseBand, firstSeconds } from '@/src/synth/engines/layers';
import { scatter, texture } from '@/src/synth/engines/texture';

const AIR = { hz: 8500, resonance: 1.5, level: 0.12 };
/** So high, and so many, that the ear gives them no key. */
const GLINTS = { perSecond: 16, hz: { from: 4200, to: 10_000 }, seconds: { from: 0.08, to: 0.35 } };

/** A cloud of tiny high chimes in a breath of air. */
export const shimmer = texture(function* paint(samples, studio) {
  const { random } = studio;
  const height = Math.sqrt(studio.brightness);
  const air = {
    hzAt: steady(AIR.hz * height),
    resonance: AIR.resonance,
    levelAt: steady(AIR.level),
  };
  yield* addNoiseBand(samples, air, studio);
  yield* scatter(samples, GLINTS.perSecond, studio, (fromMoment) => {
    const glintSeconds = along(GLINTS.seconds, random.next()) * Math.sqrt(studio.ring);
    const archAt = sway(1 / (2 * glintSeconds));
    const level = random.next() ** 2;
    return addOscillator(firstSeconds(fromMoment, glintSeconds), {
      table: studio.sine,
      hzAt: steady(along(GLINTS.hz, random.next()) * height),
      gainAt: (seconds) => level * archAt(seconds) * (1 - seconds / glintSeconds),
    });
  });
});
