import { playAnalog, type AnalogPatch } from '@/src/synth/engines/analog';
import { sweepFilter } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import { pulseWave } from '@/src/synth/waves';

const PATCH: AnalogPatch = {
  wave: pulseWave(0.3),
  detuneCents: [12],
  filter: { cutoffHz: 850, envelopeOctaves: 2.8, decaySeconds: 0.6, resonance: 1.8 },
  amplifier: { attackSeconds: 0.002, decaySeconds: 0.9, sustain: 0.2 },
};

/** A short, resonant chord hit, made to be thrown into a delay. */
export const stab: Voice = {
  releaseSeconds: 0.12,
  width: 0.45,
  animate: sweepFilter({ centreHz: 3600, octaves: 0.9, resonance: 1.6 }),
  render: (tone, studio) => playAnalog(PATCH, tone, studio),
};
