import type { Drum, DrumNoise } from '@/src/synth/engines/drum';

import type { Kit } from './kit';

const METAL = { colour: 'circuit', resonance: 2.5 } satisfies Partial<DrumNoise>;

function tom(hz: number, decaySeconds: number): Drum {
  return {
    tones: [{ hz, level: 0.6, decaySeconds, bends: [{ hz: hz / 4, decaySeconds: 0.2 }] }],
    noises: [{ lowHz: 300, highHz: 1500, level: 0.025, decaySeconds: 0.15 }],
  };
}

/** Ringing sines and square-wave metal: round, clean and deep. */
export const KIT_808: Kit = {
  kick: {
    tones: [
      {
        hz: 50,
        level: 1,
        decaySeconds: 0.5,
        bends: [
          { hz: 170, decaySeconds: 0.045 },
          { hz: 12, decaySeconds: 0.3 },
        ],
      },
    ],
    noises: [{ lowHz: 700, highHz: 3500, level: 0.14, decaySeconds: 0.014 }],
    drive: 0.18,
  },
  rim: {
    tones: [
      { hz: 457, level: 0.25, decaySeconds: 0.045 },
      { hz: 1710, level: 0.5, decaySeconds: 0.028 },
    ],
    noises: [{ lowHz: 2500, highHz: 8000, level: 0.13, decaySeconds: 0.02 }],
    drive: 0.3,
  },
  snare: {
    tones: [
      { hz: 173, level: 0.5, decaySeconds: 0.2 },
      { hz: 341, level: 0.36, decaySeconds: 0.11 },
    ],
    noises: [{ lowHz: 2200, highHz: 6500, level: 0.24, decaySeconds: 0.22 }],
    drive: 0.12,
  },
  clap: {
    noises: [
      {
        lowHz: 900,
        highHz: 2400,
        resonance: 1.5,
        level: 0.33,
        decaySeconds: 0.035,
        startsSeconds: [0, 0.01, 0.021],
      },
      {
        lowHz: 850,
        highHz: 2200,
        resonance: 1.5,
        level: 0.25,
        decaySeconds: 0.13,
        startsSeconds: [0.03],
      },
      { lowHz: 850, highHz: 1600, level: 0.04, decaySeconds: 0.7, startsSeconds: [0.03] },
    ],
    drive: 0.15,
  },
  closedHat: {
    noises: [
      { ...METAL, lowHz: 7200, highHz: 18_000, level: 0.13, holdSeconds: 0.006, decaySeconds: 0.1 },
    ],
  },
  openHat: {
    noises: [
      { ...METAL, lowHz: 6400, highHz: 8000, level: 0.075, holdSeconds: 0.14, decaySeconds: 0.5 },
    ],
  },
  ride: {
    noises: [
      { ...METAL, lowHz: 6200, highHz: 9000, level: 0.06, decaySeconds: 0.3 },
      { ...METAL, lowHz: 5800, highHz: 10_000, level: 0.028, decaySeconds: 1.9 },
    ],
  },
  lowTom: tom(128, 0.5),
  midTom: tom(156, 0.38),
  highTom: tom(196, 0.3),
};
