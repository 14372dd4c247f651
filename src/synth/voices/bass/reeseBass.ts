import { playAnalog, type AnalogPatch } from '@/src/synth/engines/analog';
import { sweepFilter } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import { SAW } from '@/src/synth/waves';

const PATCH: AnalogPatch = {
  // The saws leave the fundamental to the sine, or their beating would make the low end come and go.
  wave: [0, ...SAW.slice(1)],
  detuneCents: [22],
  filter: {
    cutoffHz: 1900,
    envelopeOctaves: 0.7,
    attackSeconds: 0.15,
    decaySeconds: 4,
    resonance: 1.2,
  },
  drive: 0.3,
  subLevel: 2.8,
  amplifier: { attackSeconds: 0.008, decaySeconds: 1, sustain: 0.9 },
};

/** Detuned saws that churn against each other, over a steady sine. */
export const reeseBass: Voice = {
  releaseSeconds: 0.07,
  glide: { seconds: 0.14, isLegato: true },
  animate: sweepFilter({ centreHz: 1800, octaves: 0.7, resonance: 1.3 }),
  render: (tone, studio) => playAnalog(PATCH, tone, studio),
};
