import { along, steady, sway, type Curve } from '@/src/dsp/curve';
import { addKnock, addNoiseBand } from '@/src/synth/engines/layers';
import { scatter, texture } from '@/src/synth/engines/texture';

const HISS = { hz: 2600, resonance: 0.6, level: 0.012 };
/** The hiss swells once a turn, at 33⅓ turns a minute. */
const TURN = { swayAt: sway(0.555), depth: 0.2 };
/** Many faint ticks of dust, and now and then the pop of a scratch. */
const CRACKLES = [
  { perSecond: 55, hz: { from: 1500, to: 6000 }, level: 0.55, decaySeconds: 0.003 },
  { perSecond: 4, hz: { from: 400, to: 1300 }, level: 0.6, decaySeconds: 0.008 },
];

export const vinyl = texture(function* paint(samples, studio) {
  const { brightness, movement, random } = studio;
  const levelAt: Curve = (seconds) =>
    HISS.level * (1 + TURN.depth * movement * TURN.swayAt(seconds));
  yield* addNoiseBand(
    samples,
    { hzAt: steady(HISS.hz * brightness), resonance: HISS.resonance, levelAt },
    studio,
  );
  for (const { perSecond, hz, level, decaySeconds } of CRACKLES) {
    yield* scatter(samples, perSecond, studio, (fromMoment) => {
      const crackle = {
        hz: along(hz, random.next()) * brightness,
        level: level * random.next() ** 2,
        decaySeconds,
      };
      return addKnock(fromMoment, crackle, studio);
    });
  }
});
