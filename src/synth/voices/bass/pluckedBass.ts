import { playString, pluckedAt, type StringPatch } from '@/src/synth/engines/string';
import type { Voice } from '@/src/synth/voice';

const PATCH: StringPatch = {
  wave: pluckedAt(0.17, 0.95),
  toneHz: 850,
  bassDecaySeconds: 10,
  trebleDecaySeconds: 1,
  promptShare: 0.3,
  stiffness: 0.00004,
  knock: { hz: 1100, level: 0.1, decaySeconds: 0.03 },
};

/** A fingered electric bass, whose pickup hears the second harmonic as loudly as the first. */
export const pluckedBass: Voice = {
  releaseSeconds: 0.05,
  glide: { seconds: 0.07, isLegato: false },
  render: (tone, studio) => playString(PATCH, tone, studio),
};
