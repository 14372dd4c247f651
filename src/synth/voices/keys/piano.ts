import { playString, pluckedAt, type StringPatch } from '@/src/synth/engines/string';
import type { Voice } from '@/src/synth/voice';

const PATCH: StringPatch = {
  wave: pluckedAt(0.12, 1.55),
  toneHz: 3400,
  bassDecaySeconds: 16,
  trebleDecaySeconds: 3.6,
  promptShare: 0.65,
  stiffness: 0.0003,
  unisonCents: 2.5,
  knock: { hz: 520, level: 0.16, decaySeconds: 0.08 },
};

/** Stiff, paired strings under a felt hammer: a quick first decay, then a long aftersound. */
export const piano: Voice = {
  releaseSeconds: 0.16,
  width: 0.3,
  render: (tone, studio) => playString(PATCH, tone, studio),
};
