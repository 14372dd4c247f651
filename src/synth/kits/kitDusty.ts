import type { Drum } from '@/src/synth/engines/drum';

import type { Kit } from './kit';

function tom(hz: number): Drum {
  return {
    tones: [
      { hz, level: 0.5, decaySeconds: 0.36, bends: [{ hz: hz / 4, decaySeconds: 0.25 }] },
      { hz: hz * 1.59, level: 0.16, decaySeconds: 0.17 },
    ],
    noises: [{ lowHz: 300, highHz: 1800, level: 0.07, decaySeconds: 0.16 }],
    drive: 0.3,
  };
}

/** A break lifted from an old record: thick, saturated and dull on top, with the room left in. */
export const KIT_DUSTY: Kit = {
  kick: {
    tones: [
      {
        hz: 52,
        level: 1,
        holdSeconds: 0.02,
        decaySeconds: 0.24,
        bends: [{ hz: 105, decaySeconds: 0.11 }],
      },
      { hz: 126, level: 0.22, decaySeconds: 0.1 },
    ],
    noises: [
      { lowHz: 500, highHz: 2200, level: 0.16, decaySeconds: 0.045 },
      { lowHz: 200, highHz: 1500, level: 0.02, decaySeconds: 0.4 },
    ],
    drive: 0.36,
  },
  rim: {
    tones: [
      { hz: 410, level: 0.28, decaySeconds: 0.09 },
      { hz: 236, level: 0.18, decaySeconds: 0.12 },
      { hz: 1180, level: 0.26, decaySeconds: 0.06 },
      { hz: 1640, level: 0.2, decaySeconds: 0.05 },
    ],
    noises: [
      { lowHz: 900, highHz: 3800, level: 0.15, decaySeconds: 0.035 },
      { lowHz: 700, highHz: 3000, level: 0.018, decaySeconds: 0.3 },
    ],
    drive: 0.3,
  },
  snare: {
    tones: [
      { hz: 168, level: 0.55, decaySeconds: 0.2, bends: [{ hz: 80, decaySeconds: 0.07 }] },
      { hz: 289, level: 0.2, decaySeconds: 0.17 },
      { hz: 441, level: 0.12, decaySeconds: 0.2 },
    ],
    noises: [
      { lowHz: 1200, highHz: 4200, level: 0.22, holdSeconds: 0.012, decaySeconds: 0.2 },
      { lowHz: 500, highHz: 2800, level: 0.035, decaySeconds: 0.5 },
    ],
    drive: 0.36,
  },
  clap: {
    noises: [
      {
        lowHz: 850,
        highHz: 2000,
        resonance: 1.6,
        level: 0.3,
        decaySeconds: 0.05,
        startsSeconds: [0, 0.012, 0.026],
      },
      { lowHz: 650, highHz: 2200, level: 0.08, decaySeconds: 0.34, startsSeconds: [0.026] },
    ],
    drive: 0.3,
  },
  closedHat: {
    noises: [
      {
        colour: 'bronze',
        lowHz: 3200,
        highHz: 4200,
        resonance: 1,
        level: 0.11,
        attackSeconds: 0.002,
        decaySeconds: 0.16,
      },
      { lowHz: 500, highHz: 3000, level: 0.04, decaySeconds: 0.04 },
    ],
  },
  openHat: {
    noises: [
      {
        colour: 'bronze',
        lowHz: 3200,
        highHz: 3800,
        resonance: 1,
        level: 0.075,
        holdSeconds: 0.05,
        decaySeconds: 0.7,
      },
    ],
  },
  ride: {
    tones: [
      { hz: 2870, level: 0.02, decaySeconds: 1.2 },
      { hz: 4130, level: 0.014, decaySeconds: 0.9 },
    ],
    noises: [
      { colour: 'bronze', lowHz: 3400, highHz: 4500, level: 0.04, decaySeconds: 1.5 },
      { lowHz: 3000, highHz: 6500, level: 0.07, decaySeconds: 0.06 },
    ],
  },
  lowTom: tom(124),
  midTom: tom(146),
  highTom: tom(178),
};
