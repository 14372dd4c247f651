import { autoPan } from '@/src/synth/engines/motion';
import { playStruck, type StruckPatch } from '@/src/synth/engines/struck';
import type { Voice } from '@/src/synth/voice';

const PATCH: StruckPatch = {
  modes: [
    { ratio: 1, level: 1, decaySeconds: 1.3 },
    { ratio: 2, level: 0.05, decaySeconds: 0.5 },
    { ratio: 3.99, level: 0.45, decaySeconds: 0.4 },
    { ratio: 9.9, level: 0.18, decaySeconds: 0.12 },
  ],
  knock: { hz: 1300, level: 0.16, decaySeconds: 0.025 },
};

/** A marimba bar, carved so that its overtones lie two octaves, and three and a third, above it. */
export const mallet: Voice = {
  releaseSeconds: 0.45,
  animate: autoPan({ depth: 0.25, stepsPerCycle: 6 }),
  render: (tone, studio) => playStruck(PATCH, tone, studio),
};
