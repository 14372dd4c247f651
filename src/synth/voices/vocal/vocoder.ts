import { placeInLyric, sing, type SingingPatch } from '@/src/synth/engines/singing';
import type { Voice } from '@/src/synth/voice';
import { SAW } from '@/src/synth/waves';

const PATCH: SingingPatch = {
  source: SAW,
  throatTopHz: 10_000,
  syllables: [
    ['oo', 'ah', 'ee'],
    ['ee', 'oh', 'oo'],
    ['oo', 'eh', 'ee'],
    ['m', 'ah', 'oo'],
    ['ee', 'ah', 'oh'],
  ],
  openSeconds: 0.13,
  formantShift: 0.94,
  presence: 2.2,
  attackSeconds: 0.01,
  breath: 0.2,
  scoopCents: 0,
  wanderCents: 0,
  vibrato: { hz: 5, cents: 0, waitSeconds: 0 },
  sectionCents: 6,
};

/** A synthesiser speaking through a mouth: buzzy, wide and dead on pitch. */
export const vocoder: Voice = {
  releaseSeconds: 0.09,
  glide: { seconds: 0.04, isLegato: true },
  variantOf: placeInLyric,
  width: 0.45,
  render: (tone, studio) => sing(PATCH, tone, studio),
};
