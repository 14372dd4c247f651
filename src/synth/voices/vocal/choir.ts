import { GLOTTIS, sing, type SingingPatch } from '@/src/synth/engines/singing';
import type { Voice } from '@/src/synth/voice';

const PATCH: SingingPatch = {
  source: GLOTTIS,
  throatTopHz: 4600,
  syllables: [
    ['oh', 'ah', 'oh'],
    ['oo', 'ah', 'oo'],
    ['oo', 'oh', 'ah'],
    ['m', 'oo', 'ah'],
  ],
  openSeconds: 0.35,
  formantShift: 0.97,
  presence: 1.5,
  attackSeconds: 0.04,
  breath: 0.36,
  scoopCents: 20,
  wanderCents: 7,
  vibrato: { hz: 5, cents: 15, waitSeconds: 0.3 },
  sectionCents: 13,
};

/** Three breathy singers to a note, on slowly turning open vowels. */
export const choir: Voice = {
  swellSeconds: 0.2,
  releaseSeconds: 0.5,
  glide: { seconds: 0.18, isLegato: true },
  width: 0.7,
  render: (tone, studio) => sing(PATCH, tone, studio),
};
