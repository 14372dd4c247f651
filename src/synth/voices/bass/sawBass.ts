import { playAnalog, type AnalogPatch } from '@/src/synth/engines/analog';
import { sweepFilter } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import { SAW } from '@/src/synth/waves';

const PATCH: AnalogPatch = {
  wave: SAW,
  detuneCents: [0],
  filter: { cutoffHz: 850, envelopeOctaves: 3.4, decaySeconds: 0.5, resonance: 1.3, isSteep: true },
  drive: 0.25,
  subLevel: 0.5,
  amplifier: { attackSeconds: 0.002, decaySeconds: 0.8, sustain: 0.55 },
};

/** A tight, plucked saw for running eighths and sixteenths. */
export const sawBass: Voice = {
  releaseSeconds: 0.03,
  glide: { seconds: 0.06, isLegato: true },
  animate: sweepFilter({ centreHz: 3800, octaves: 0.7, resonance: 0.9 }),
  render: (tone, studio) => playAnalog(PATCH, tone, studio),
};
