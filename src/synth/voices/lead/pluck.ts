import { playAnalog, type AnalogPatch } from '@/src/synth/engines/analog';
import { sweepFilter } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import { SAW } from '@/src/synth/waves';

const PATCH: AnalogPatch = {
  wave: SAW,
  detuneCents: [9],
  filter: { cutoffHz: 620, envelopeOctaves: 4, decaySeconds: 0.6, resonance: 1.2 },
  amplifier: { attackSeconds: 0.0015, decaySeconds: 1.3, sustain: 0.02 },
};

/** A bright snap that closes at once to a round body. */
export const pluck: Voice = {
  releaseSeconds: 0.22,
  glide: { seconds: 0.05, isLegato: false },
  width: 0.4,
  animate: sweepFilter({ centreHz: 7000, octaves: 0.9, resonance: 1.1 }),
  render: (tone, studio) => playAnalog(PATCH, tone, studio),
};
