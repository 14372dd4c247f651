import type { Drum, DrumNoise } from '@/src/synth/engines/drum';

import type { Kit } from './kit';

const CYMBAL = { colour: 'bronze', resonance: 1 } satisfies Partial<DrumNoise>;

function tom(hz: number, decaySeconds: number): Drum {
  return {
    tones: [
      { hz, level: 0.5, decaySeconds, bends: [{ hz: hz / 2, decaySeconds: 0.45 }] },
      { hz: hz * 1.6, level: 0.16, decaySeconds: 0.2, bends: [{ hz, decaySeconds: 0.3 }] },
    ],
    noises: [{ lowHz: 900, highHz: 6000, level: 0.06, decaySeconds: 0.07 }],
    drive: 0.2,
  };
}

/** A swept, driven kick, a snappy snare and bright cymbals: the sound of the club. */
export const KIT_909: Kit = {
  kick: {
    tones: [
      {
        hz: 49,
        level: 1,
        holdSeconds: 0.04,
        decaySeconds: 0.3,
        bends: [
          { hz: 150, decaySeconds: 0.14 },
          { hz: 600, decaySeconds: 0.018 },
        ],
      },
    ],
    noises: [{ lowHz: 1500, highHz: 6000, level: 0.36, decaySeconds: 0.05 }],
    drive: 0.25,
  },
  rim: {
    tones: [
      { hz: 500, level: 0.3, decaySeconds: 0.07 },
      { hz: 225, level: 0.2, decaySeconds: 0.08 },
      { hz: 1040, level: 0.25, decaySeconds: 0.045 },
    ],
    noises: [{ lowHz: 1800, highHz: 7000, level: 0.13, decaySeconds: 0.035 }],
    drive: 0.35,
  },
  snare: {
    tones: [
      { hz: 185, level: 0.48, decaySeconds: 0.17, bends: [{ hz: 120, decaySeconds: 0.06 }] },
      { hz: 325, level: 0.28, decaySeconds: 0.11, bends: [{ hz: 180, decaySeconds: 0.06 }] },
    ],
    noises: [
      { lowHz: 2600, highHz: 8500, level: 0.24, holdSeconds: 0.02, decaySeconds: 0.22 },
      { lowHz: 600, highHz: 4000, level: 0.2, decaySeconds: 0.12 },
    ],
    drive: 0.2,
  },
  clap: {
    noises: [
      {
        lowHz: 950,
        highHz: 4200,
        resonance: 1.8,
        level: 0.34,
        decaySeconds: 0.035,
        startsSeconds: [0, 0.009, 0.019],
      },
      {
        lowHz: 950,
        highHz: 4200,
        resonance: 1.8,
        level: 0.26,
        decaySeconds: 0.12,
        startsSeconds: [0.027],
      },
      { lowHz: 900, highHz: 3000, level: 0.06, decaySeconds: 0.6, startsSeconds: [0.027] },
    ],
    drive: 0.18,
  },
  closedHat: {
    noises: [
      {
        ...CYMBAL,
        lowHz: 5200,
        highHz: 9500,
        level: 0.13,
        holdSeconds: 0.005,
        decaySeconds: 0.085,
      },
    ],
  },
  openHat: {
    noises: [
      { ...CYMBAL, lowHz: 4200, highHz: 7500, level: 0.09, holdSeconds: 0.04, decaySeconds: 0.55 },
      { lowHz: 700, highHz: 3000, level: 0.03, decaySeconds: 0.2 },
    ],
  },
  ride: {
    tones: [
      { hz: 3724, level: 0.02, decaySeconds: 1.1 },
      { hz: 6212, level: 0.02, decaySeconds: 0.8 },
    ],
    noises: [
      { ...CYMBAL, lowHz: 4000, highHz: 8500, level: 0.05, decaySeconds: 1.4 },
      { lowHz: 6000, highHz: 13_000, level: 0.07, decaySeconds: 0.06 },
    ],
  },
  lowTom: tom(122, 0.6),
  midTom: tom(148, 0.55),
  highTom: tom(182, 0.5),
};
