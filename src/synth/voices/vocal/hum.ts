import { GLOTTIS, placeInLyric, sing, type SingingPatch } from '@/src/synth/engines/singing';
import type { Voice } from '@/src/synth/voice';

const PATCH: SingingPatch = {
  source: GLOTTIS,
  throatTopHz: 4200,
  syllables: [
    ['m', 'm', 'oo'],
    ['h', 'm', 'm'],
    ['m', 'oo', 'm'],
    ['n', 'oo', 'n'],
  ],
  openSeconds: 0.16,
  formantShift: 1,
  presence: 1.8,
  attackSeconds: 0.05,
  breath: 0.14,
  scoopCents: 55,
  wanderCents: 10,
  vibrato: { hz: 5.1, cents: 22, waitSeconds: 0.35 },
};

/** Lips closed, or barely parted. */
export const hum: Voice = {
  releaseSeconds: 0.18,
  glide: { seconds: 0.13, isLegato: true },
  variantOf: placeInLyric,
  render: (tone, studio) => sing(PATCH, tone, studio),
};
