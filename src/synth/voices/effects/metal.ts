import { along, secondsToFrames } from '@/src/dsp/curve';
import { playStruck, type StruckPatch } from '@/src/synth/engines/struck';
import type { Voice } from '@/src/synth/voice';

/** Far from any harmonic series, so that the clang belongs to no key. */
const PLATE: StruckPatch = {
  modes: [
    { ratio: 1, level: 0.5, decaySeconds: 0.5 },
    { ratio: 1.47, level: 0.7, decaySeconds: 0.8 },
    { ratio: 2.09, level: 0.8, decaySeconds: 0.6 },
    { ratio: 2.56, level: 0.7, decaySeconds: 1 },
    { ratio: 3.71, level: 0.7, decaySeconds: 0.9 },
    { ratio: 3.78, level: 0.5, decaySeconds: 0.8 },
    { ratio: 5.33, level: 0.55, decaySeconds: 0.6 },
    { ratio: 7.19, level: 0.45, decaySeconds: 0.5 },
    { ratio: 9.87, level: 0.35, decaySeconds: 0.35 },
    { ratio: 13.4, level: 0.3, decaySeconds: 0.25 },
  ],
  knock: { hz: 3500, level: 1.1, decaySeconds: 0.12 },
};
const PLATE_HZ = { from: 440, to: 760 };
const LONGEST_SECONDS = 1;
const PLATES = 3;

/** Struck scrap metal, a different piece from one hit to the next. */
export const metal: Voice = {
  width: 0.6,
  variantOf: ({ step }) => Math.floor(step) % PLATES,
  render(tone, studio) {
    const hz = along(PLATE_HZ, studio.random.next()) * Math.sqrt(studio.brightness);
    const frames = secondsToFrames(LONGEST_SECONDS * studio.ring);
    return playStruck(PLATE, { ...tone, hz, frames }, studio);
  },
};
