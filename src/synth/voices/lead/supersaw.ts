import { playAnalog, type AnalogPatch } from '@/src/synth/engines/analog';
import { sweepFilter } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import { SAW } from '@/src/synth/waves';

const PATCH: AnalogPatch = {
  wave: SAW,
  detuneCents: [11, 26],
  filter: { cutoffHz: 4200, envelopeOctaves: 1.5, decaySeconds: 0.9, resonance: 0.8 },
  amplifier: { attackSeconds: 0.004, decaySeconds: 1.2, sustain: 0.65 },
};

/** Six detuned saws, spread wide. */
export const supersaw: Voice = {
  releaseSeconds: 0.16,
  glide: { seconds: 0.08, isLegato: true },
  width: 0.75,
  animate: sweepFilter({ centreHz: 9500, octaves: 0.6, resonance: 0.9 }),
  render: (tone, studio) => playAnalog(PATCH, tone, studio),
};
