import { playAnalog, type AnalogPatch } from '@/src/synth/engines/analog';
import { sweepFilter } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import { pulseWave } from '@/src/synth/waves';

const PATCH: AnalogPatch = {
  // Just off square, as an analogue oscillator is, which lets in a trace of the even harmonics.
  wave: pulseWave(0.47),
  detuneCents: [0],
  scoopCents: 25,
  vibrato: { hz: 5.6, cents: 16, waitSeconds: 0.18 },
  filter: { cutoffHz: 1700, envelopeOctaves: 1.7, decaySeconds: 0.8, resonance: 1.5 },
  amplifier: { attackSeconds: 0.004, decaySeconds: 1, sustain: 0.65 },
};

/** A hollow, singing mono lead. */
export const square: Voice = {
  releaseSeconds: 0.09,
  glide: { seconds: 0.09, isLegato: true },
  width: 0.25,
  animate: sweepFilter({ centreHz: 6000, octaves: 0.9, resonance: 1.2 }),
  render: (tone, studio) => playAnalog(PATCH, tone, studio),
};
