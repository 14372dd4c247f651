import { along, steady } from '@/src/dsp/curve';
import { addModes } from '@/src/dsp/sources/modes';
import { addNoiseBand } from '@/src/synth/engines/layers';
import { scatter, texture } from '@/src/synth/engines/texture';

const WASH = { hz: 3600, resonance: 0.55, level: 0.09 };
/** Fine patter on a hard surface, and fat drops that ring in a puddle. */
const DROPS = [
  { perSecond: 110, hz: { from: 2000, to: 7500 }, level: 0.7, decaySeconds: 0.006 },
  { perSecond: 9, hz: { from: 800, to: 2400 }, level: 0.35, decaySeconds: 0.05 },
];

export const rain = texture(function* paint(samples, studio) {
  const { brightness, random } = studio;
  const wash = {
    hzAt: steady(WASH.hz * brightness),
    resonance: WASH.resonance,
    levelAt: steady(WASH.level),
  };
  yield* addNoiseBand(samples, wash, studio);
  for (const { perSecond, hz, level, decaySeconds } of DROPS) {
    yield* scatter(samples, perSecond, studio, (fromMoment) => {
      const drop = {
        hz: along(hz, random.next()) * Math.sqrt(brightness),
        level: level * random.next() ** 2,
        decaySeconds,
      };
      return addModes(fromMoment, [drop]);
    });
  }
});
