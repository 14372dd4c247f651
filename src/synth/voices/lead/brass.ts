import { playAnalog, type AnalogPatch } from '@/src/synth/engines/analog';
import type { Voice } from '@/src/synth/voice';
import { SAW } from '@/src/synth/waves';

const PATCH: AnalogPatch = {
  wave: SAW,
  detuneCents: [7],
  scoopCents: 55,
  vibrato: { hz: 5.2, cents: 10, waitSeconds: 0.3 },
  filter: {
    cutoffHz: 1150,
    envelopeOctaves: 2,
    attackSeconds: 0.045,
    decaySeconds: 2.4,
    resonance: 1.1,
  },
  amplifier: { attackSeconds: 0.018, decaySeconds: 1.4, sustain: 0.7 },
};

/** A section that lips up to the note, and blares as the breath arrives. */
export const brass: Voice = {
  releaseSeconds: 0.11,
  glide: { seconds: 0.08, isLegato: true },
  width: 0.35,
  render: (tone, studio) => playAnalog(PATCH, tone, studio),
};
