import { sway, type Curve } from '@/src/dsp/curve';
import { addNoiseBand } from '@/src/synth/engines/layers';
import { texture } from '@/src/synth/engines/texture';

/** A low roar and a thin howl, each rising in pitch and level with the gusts. */
const BANDS = [
  { hz: 480, resonance: 1.4, level: 1 },
  { hz: 1050, resonance: 12, level: 0.55 },
];
const GUST = { slowHz: 0.17, fastHz: 0.47, octaves: 0.3 };

export const wind = texture(function* paint(samples, studio) {
  const { brightness, movement, random } = studio;
  for (const { hz, resonance, level } of BANDS) {
    const slowAt = sway(GUST.slowHz, random.next());
    const fastAt = sway(GUST.fastHz, random.next());
    const gustAt: Curve = (seconds) =>
      2 ** (GUST.octaves * movement * (slowAt(seconds) + fastAt(seconds) / 2));
    const hzAt: Curve = (seconds) => hz * brightness * gustAt(seconds);
    const levelAt: Curve = (seconds) => level * gustAt(seconds);
    yield* addNoiseBand(samples, { hzAt, resonance, levelAt }, studio);
  }
});
