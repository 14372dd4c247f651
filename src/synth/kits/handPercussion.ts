import type { PercussionPiece } from '@/src/music/drumPieces';
import type { Drum } from '@/src/synth/engines/drum';

/** An open tone on a hand drum: the skin's note, its overtones and the touch of the fingers. */
function handDrum(hz: number, decaySeconds: number): Drum {
  return {
    tones: [
      { hz, level: 0.5, decaySeconds, bends: [{ hz: hz / 7, decaySeconds: 0.09 }] },
      { hz: hz * 1.62, level: 0.22, decaySeconds: decaySeconds * 0.45 },
      { hz: hz * 2.25, level: 0.15, decaySeconds: decaySeconds * 0.25 },
      { hz: hz * 3.15, level: 0.1, decaySeconds: decaySeconds * 0.15 },
    ],
    noises: [{ lowHz: 900, highHz: 4500, level: 0.08, decaySeconds: 0.035 }],
  };
}

/** A thin skin on a steel shell, hit with a stick. */
function timbale(hz: number): Drum {
  return {
    tones: [
      { hz, level: 0.32, decaySeconds: 0.45, bends: [{ hz: hz / 12, decaySeconds: 0.15 }] },
      { hz: hz * 1.59, level: 0.2, decaySeconds: 0.4 },
      { hz: hz * 2.14, level: 0.17, decaySeconds: 0.36 },
      { hz: hz * 2.92, level: 0.13, decaySeconds: 0.3 },
      { hz: hz * 4.06, level: 0.1, decaySeconds: 0.25 },
    ],
    noises: [{ colour: 'bronze', lowHz: 1500, highHz: 6000, level: 0.12, decaySeconds: 0.13 }],
    drive: 0.2,
  };
}

export const HAND_PERCUSSION: Record<PercussionPiece, Drum> = {
  tambourine: {
    tones: [
      { hz: 7750, level: 0.05, decaySeconds: 0.4 },
      { hz: 6204, level: 0.04, decaySeconds: 0.35 },
      { hz: 11_990, level: 0.05, decaySeconds: 0.5 },
    ],
    noises: [
      {
        colour: 'bronze',
        lowHz: 6500,
        highHz: 9500,
        resonance: 2,
        level: 0.11,
        decaySeconds: 0.08,
        startsSeconds: [0, 0.013, 0.03],
      },
      {
        colour: 'bronze',
        lowHz: 7500,
        highHz: 9500,
        resonance: 2,
        level: 0.055,
        decaySeconds: 0.7,
      },
    ],
  },
  cowbell: {
    tones: [
      { hz: 824, level: 0.2, decaySeconds: 0.55 },
      { hz: 558, level: 0.14, decaySeconds: 0.3 },
      { hz: 826, level: 0.2, decaySeconds: 0.08 },
      { hz: 1116, level: 0.07, decaySeconds: 0.3 },
      { hz: 1660, level: 0.07, decaySeconds: 0.22 },
      { hz: 2470, level: 0.06, decaySeconds: 0.15 },
    ],
    noises: [{ lowHz: 2000, highHz: 6000, level: 0.05, decaySeconds: 0.02 }],
    drive: 0.2,
  },
  highBongo: handDrum(420, 0.24),
  lowBongo: handDrum(300, 0.36),
  congaSlap: {
    tones: [
      { hz: 342, level: 0.3, decaySeconds: 0.14 },
      { hz: 225, level: 0.15, decaySeconds: 0.1 },
      { hz: 585, level: 0.2, decaySeconds: 0.1 },
      { hz: 850, level: 0.16, decaySeconds: 0.08 },
    ],
    noises: [{ lowHz: 1100, highHz: 4200, level: 0.2, decaySeconds: 0.06 }],
    drive: 0.15,
  },
  highConga: handDrum(215, 0.62),
  lowConga: handDrum(164, 0.75),
  highTimbale: timbale(392),
  lowTimbale: timbale(277),
  shaker: {
    noises: [
      {
        lowHz: 6500,
        highHz: 9500,
        resonance: 1.3,
        level: 0.13,
        attackSeconds: 0.014,
        decaySeconds: 0.15,
      },
    ],
  },
  clave: {
    tones: [
      { hz: 2400, level: 0.42, decaySeconds: 0.09 },
      { hz: 5620, level: 0.1, decaySeconds: 0.05 },
    ],
    noises: [{ lowHz: 2000, highHz: 7000, level: 0.04, decaySeconds: 0.012 }],
  },
  woodblock: {
    tones: [
      { hz: 930, level: 0.45, decaySeconds: 0.1 },
      { hz: 1560, level: 0.16, decaySeconds: 0.05 },
      { hz: 2710, level: 0.12, decaySeconds: 0.035 },
    ],
    noises: [{ lowHz: 1200, highHz: 5000, level: 0.08, decaySeconds: 0.015 }],
  },
  triangle: {
    tones: [
      { hz: 4310, level: 0.07, decaySeconds: 1.7 },
      { hz: 1580, level: 0.02, decaySeconds: 1.5 },
      { hz: 6870, level: 0.07, decaySeconds: 1.5 },
      { hz: 8490, level: 0.06, decaySeconds: 1.2 },
      { hz: 11_230, level: 0.05, decaySeconds: 1 },
      { hz: 13_610, level: 0.03, decaySeconds: 0.7 },
    ],
    noises: [{ lowHz: 6000, highHz: 14_000, level: 0.05, decaySeconds: 0.015 }],
  },
};
