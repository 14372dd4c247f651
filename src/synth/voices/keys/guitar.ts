import { playString, pluckedAt, type StringPatch } from '@/src/synth/engines/string';
import type { Voice } from '@/src/synth/voice';

const PATCH: StringPatch = {
  wave: pluckedAt(0.27, 1.4),
  toneHz: 6500,
  bassDecaySeconds: 8,
  trebleDecaySeconds: 1.8,
  promptShare: 0.25,
  stiffness: 0.00002,
  knock: { hz: 2300, level: 0.12, decaySeconds: 0.03 },
};

/** A clean guitar, plucked between the sound hole and the bridge. */
export const guitar: Voice = {
  releaseSeconds: 0.1,
  glide: { seconds: 0.06, isLegato: false },
  width: 0.25,
  render: (tone, studio) => playString(PATCH, tone, studio),
};
