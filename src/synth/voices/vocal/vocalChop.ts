import { GLOTTIS, placeInLyric, sing, type SingingPatch } from '@/src/synth/engines/singing';
import type { Voice } from '@/src/synth/voice';

const PATCH: SingingPatch = {
  source: GLOTTIS,
  throatTopHz: 6500,
  syllables: [
    ['ee', 'eh', 'ah'],
    ['oo', 'ah', 'ah'],
    ['l', 'ah', 'ee'],
    ['n', 'oh', 'oo'],
    ['eh', 'eh', 'ee'],
    ['m', 'ee', 'ee'],
    ['ee', 'oo', 'oo'],
    ['oh', 'oh', 'oo'],
  ],
  openSeconds: 0.055,
  formantShift: 1.14,
  presence: 2.3,
  attackSeconds: 0.004,
  breath: 0.15,
  scoopCents: 90,
  wanderCents: 7,
  vibrato: { hz: 6.4, cents: 28, waitSeconds: 0.12 },
};

/** Syllables cut from a pitched-up singer, with the hard edges of a sampler. */
export const vocalChop: Voice = {
  releaseSeconds: 0.03,
  glide: { seconds: 0.06, isLegato: true },
  variantOf: placeInLyric,
  width: 0.25,
  render: (tone, studio) => sing(PATCH, tone, studio),
};
