import { GLOTTIS, placeInLyric, sing, type SingingPatch } from '@/src/synth/engines/singing';
import type { Voice } from '@/src/synth/voice';

const PATCH: SingingPatch = {
  source: GLOTTIS,
  throatTopHz: 5800,
  syllables: [
    ['l', 'ah', 'ah'],
    ['n', 'ah', 'oo'],
    ['oo', 'oh', 'ah'],
    ['ee', 'eh', 'ah'],
    ['h', 'eh', 'ee'],
    ['h', 'oo', 'oh'],
    ['m', 'ah', 'ee'],
    ['h', 'ah', 'oh'],
    ['n', 'oh', 'oo'],
  ],
  openSeconds: 0.1,
  formantShift: 1,
  presence: 1.9,
  attackSeconds: 0.025,
  breath: 0.15,
  scoopCents: 70,
  wanderCents: 9,
  vibrato: { hz: 5.5, cents: 38, waitSeconds: 0.28 },
};

/** A soloist who scoops into each note, and lets it waver only once it has been held. */
export const singer: Voice = {
  releaseSeconds: 0.14,
  glide: { seconds: 0.11, isLegato: true },
  variantOf: placeInLyric,
  render: (tone, studio) => sing(PATCH, tone, studio),
};
