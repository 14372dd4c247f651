import type { Drum, DrumNoise } from '@/src/synth/engines/drum';

import type { Kit } from './kit';

/** A big room, held at full level and then shut off. */
function gatedRoom(level: number, highHz: number): DrumNoise {
  return { lowHz: 350, highHz, level, attackSeconds: 0.012, holdSeconds: 0.2, decaySeconds: 0.12 };
}

/** The falling "dooo" of a hexagonal electronic pad. */
function tom(hz: number): Drum {
  return {
    tones: [
      {
        hz,
        level: 0.5,
        holdSeconds: 0.04,
        decaySeconds: 0.55,
        bends: [{ hz: hz * 0.8, decaySeconds: 0.8 }],
      },
    ],
    noises: [
      { lowHz: 1500, highHz: 6000, level: 0.14, decaySeconds: 0.04 },
      gatedRoom(0.025, 2200),
    ],
    drive: 0.2,
  };
}

/** The 1980s: a punchy kick, a huge gated snare and falling toms. */
export const KIT_GATED: Kit = {
  kick: {
    tones: [
      {
        hz: 54,
        level: 1,
        holdSeconds: 0.035,
        decaySeconds: 0.25,
        bends: [
          { hz: 110, decaySeconds: 0.12 },
          { hz: 350, decaySeconds: 0.02 },
        ],
      },
    ],
    noises: [
      { lowHz: 2000, highHz: 5500, level: 0.24, decaySeconds: 0.04 },
      { lowHz: 200, highHz: 1800, level: 0.02, holdSeconds: 0.08, decaySeconds: 0.1 },
    ],
    drive: 0.22,
  },
  rim: {
    tones: [
      { hz: 480, level: 0.28, decaySeconds: 0.07 },
      { hz: 1547, level: 0.38, decaySeconds: 0.05 },
    ],
    noises: [
      { lowHz: 1500, highHz: 7000, level: 0.14, decaySeconds: 0.03 },
      gatedRoom(0.012, 4000),
    ],
    drive: 0.2,
  },
  snare: {
    tones: [
      {
        hz: 158,
        level: 0.55,
        holdSeconds: 0.015,
        decaySeconds: 0.28,
        bends: [{ hz: 90, decaySeconds: 0.12 }],
      },
      { hz: 305, level: 0.22, decaySeconds: 0.2 },
    ],
    noises: [{ lowHz: 1500, highHz: 7500, level: 0.22, decaySeconds: 0.3 }, gatedRoom(0.085, 4500)],
    drive: 0.22,
  },
  clap: {
    noises: [
      {
        lowHz: 1000,
        highHz: 3500,
        resonance: 1.6,
        level: 0.32,
        decaySeconds: 0.06,
        startsSeconds: [0, 0.011, 0.024],
      },
      gatedRoom(0.065, 3500),
    ],
    drive: 0.18,
  },
  closedHat: {
    noises: [
      {
        colour: 'bronze',
        lowHz: 5000,
        highHz: 8000,
        resonance: 1.2,
        level: 0.12,
        decaySeconds: 0.15,
      },
    ],
  },
  openHat: {
    noises: [
      {
        colour: 'bronze',
        lowHz: 5000,
        highHz: 7500,
        resonance: 1.2,
        level: 0.07,
        holdSeconds: 0.12,
        decaySeconds: 0.4,
      },
    ],
  },
  ride: {
    tones: [
      { hz: 3520, level: 0.022, decaySeconds: 1 },
      { hz: 5710, level: 0.018, decaySeconds: 0.8 },
    ],
    noises: [
      { colour: 'bronze', lowHz: 4800, highHz: 8500, level: 0.045, decaySeconds: 1.3 },
      { lowHz: 5500, highHz: 12_000, level: 0.08, decaySeconds: 0.05 },
    ],
  },
  lowTom: tom(112),
  midTom: tom(140),
  highTom: tom(180),
};
