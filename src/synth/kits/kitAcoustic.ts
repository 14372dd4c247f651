import type { Drum } from '@/src/synth/engines/drum';

import type { Kit } from './kit';

/** The overtones are those of a round skin. */
function tom(hz: number, decaySeconds: number): Drum {
  return {
    tones: [
      {
        hz,
        level: 0.45,
        holdSeconds: 0.05,
        decaySeconds,
        bends: [{ hz: hz / 5, decaySeconds: 0.5 }],
      },
      { hz: hz * 1.59, level: 0.2, decaySeconds: 0.3, bends: [{ hz: hz / 4, decaySeconds: 0.4 }] },
      { hz: hz * 2.14, level: 0.12, decaySeconds: 0.22 },
      { hz: hz * 2.65, level: 0.08, decaySeconds: 0.15 },
    ],
    noises: [
      { lowHz: 1200, highHz: 5000, level: 0.1, decaySeconds: 0.04 },
      { lowHz: 250, highHz: 1400, level: 0.04, decaySeconds: 0.35 },
    ],
  };
}

/** A tight, dry studio kit: a damped kick, a ringing snare with wires, and bronze cymbals. */
export const KIT_ACOUSTIC: Kit = {
  kick: {
    tones: [
      {
        hz: 56,
        level: 0.95,
        holdSeconds: 0.012,
        decaySeconds: 0.3,
        bends: [{ hz: 85, decaySeconds: 0.1 }],
      },
      { hz: 112, level: 0.3, decaySeconds: 0.16, bends: [{ hz: 60, decaySeconds: 0.08 }] },
      { hz: 238, level: 0.14, decaySeconds: 0.09 },
    ],
    noises: [
      { lowHz: 1800, highHz: 5000, level: 0.17, decaySeconds: 0.04 },
      { lowHz: 150, highHz: 900, level: 0.08, decaySeconds: 0.22 },
    ],
    drive: 0.16,
  },
  rim: {
    tones: [
      { hz: 440, level: 0.2, decaySeconds: 0.12 },
      { hz: 244, level: 0.18, decaySeconds: 0.17 },
      { hz: 1351, level: 0.2, decaySeconds: 0.07 },
      { hz: 1773, level: 0.22, decaySeconds: 0.07 },
    ],
    noises: [
      { lowHz: 900, highHz: 5000, level: 0.14, decaySeconds: 0.03 },
      { lowHz: 3000, highHz: 8000, level: 0.05, decaySeconds: 0.2 },
    ],
    drive: 0.15,
  },
  snare: {
    tones: [
      { hz: 196, level: 0.5, decaySeconds: 0.2, bends: [{ hz: 55, decaySeconds: 0.08 }] },
      { hz: 311, level: 0.22, decaySeconds: 0.28 },
      { hz: 455, level: 0.14, decaySeconds: 0.24 },
      { hz: 538, level: 0.1, decaySeconds: 0.3 },
      { hz: 811, level: 0.07, decaySeconds: 0.16 },
    ],
    noises: [
      {
        lowHz: 2300,
        highHz: 6500,
        level: 0.24,
        attackSeconds: 0.002,
        holdSeconds: 0.015,
        decaySeconds: 0.36,
      },
      { lowHz: 700, highHz: 4500, level: 0.3, decaySeconds: 0.06 },
    ],
    drive: 0.22,
  },
  clap: {
    noises: [
      {
        lowHz: 1300,
        highHz: 1800,
        resonance: 2,
        level: 0.36,
        decaySeconds: 0.04,
        startsSeconds: [0, 0.007, 0.018],
      },
      { lowHz: 800, highHz: 2600, level: 0.07, decaySeconds: 0.3, startsSeconds: [0.018] },
    ],
    drive: 0.15,
  },
  closedHat: {
    noises: [
      { colour: 'bronze', lowHz: 4000, highHz: 7200, level: 0.12, decaySeconds: 0.19 },
      { lowHz: 500, highHz: 5000, level: 0.06, decaySeconds: 0.025 },
    ],
  },
  openHat: {
    noises: [
      {
        colour: 'bronze',
        lowHz: 3900,
        highHz: 7000,
        level: 0.085,
        holdSeconds: 0.04,
        decaySeconds: 0.9,
      },
      { lowHz: 500, highHz: 5000, level: 0.06, decaySeconds: 0.03 },
    ],
  },
  ride: {
    tones: [
      { hz: 3310, level: 0.02, decaySeconds: 1.3 },
      { hz: 4985, level: 0.018, decaySeconds: 1 },
      { hz: 587, level: 0.007, decaySeconds: 1.7 },
    ],
    noises: [
      { colour: 'bronze', lowHz: 4300, highHz: 8000, level: 0.04, decaySeconds: 1.7 },
      { lowHz: 5000, highHz: 12_000, level: 0.09, decaySeconds: 0.07 },
    ],
  },
  lowTom: tom(122, 0.8),
  midTom: tom(150, 0.68),
  highTom: tom(190, 0.6),
};
