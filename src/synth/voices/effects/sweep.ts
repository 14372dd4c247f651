import { along, type Curve } from '@/src/dsp/curve';
import { addNoiseBand } from '@/src/synth/engines/layers';
import { gesture } from '@/src/synth/engines/texture';

const BAND_HZ = { from: 450, to: 5000 };
/** A broad whoosh, and a narrow whistle riding above it. */
const BANDS = [
  { ratio: 1, resonance: 1.6, level: 1 },
  { ratio: 1.6, resonance: 9, level: 0.45 },
];

/** Filtered noise that opens to the middle of the note and closes again. */
export const sweep = gesture(function* paint(samples, studio, progressAt) {
  const archAt: Curve = (seconds) => Math.sin(Math.PI * progressAt(seconds));
  for (const { ratio, resonance, level } of BANDS) {
    const hzAt: Curve = (seconds) =>
      ratio * studio.brightness * along(BAND_HZ, archAt(seconds) ** 2);
    const levelAt: Curve = (seconds) => level * Math.sqrt(archAt(seconds));
    yield* addNoiseBand(samples, { hzAt, resonance, levelAt }, studio);
  }
});
