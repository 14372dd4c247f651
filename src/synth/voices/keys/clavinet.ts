import { playString, pluckedAt, type StringPatch } from '@/src/synth/engines/string';
import type { Voice } from '@/src/synth/voice';

const PATCH: StringPatch = {
  wave: pluckedAt(0.085, 1),
  toneHz: 4200,
  bassDecaySeconds: 4.5,
  trebleDecaySeconds: 1.7,
  promptShare: 0.5,
  stiffness: 0.00003,
  knock: { hz: 1800, level: 0.35, decaySeconds: 0.018 },
};

/** A string struck at its very end: thin, nasal and stopped dead on release. */
export const clavinet: Voice = {
  releaseSeconds: 0.025,
  width: 0.2,
  render: (tone, studio) => playString(PATCH, tone, studio),
};
