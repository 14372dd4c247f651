import { playStruck, type StruckPatch } from '@/src/synth/engines/struck';
import type { Voice } from '@/src/synth/voice';

const PATCH: StruckPatch = {
  modes: [
    { ratio: 1, level: 1, decaySeconds: 3.6 },
    { ratio: 2.003, level: 0.4, decaySeconds: 2.4 },
    { ratio: 3.01, level: 0.2, decaySeconds: 1.5 },
    { ratio: 4.16, level: 0.3, decaySeconds: 1.1 },
    { ratio: 5.43, level: 0.2, decaySeconds: 0.7 },
    { ratio: 6.79, level: 0.14, decaySeconds: 0.5 },
    { ratio: 8.93, level: 0.12, decaySeconds: 0.3 },
    { ratio: 13.34, level: 0.07, decaySeconds: 0.15 },
  ],
  knock: { hz: 6000, level: 0.08, decaySeconds: 0.012 },
};

/** A tuned, glassy bell. Its lasting partials are near harmonics, so it can play chords. */
export const bell: Voice = {
  releaseSeconds: 0.9,
  width: 0.35,
  render: (tone, studio) => playStruck(PATCH, tone, studio),
};
