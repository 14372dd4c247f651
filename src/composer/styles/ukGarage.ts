import type { Style } from './style';

export const UK_GARAGE: Style = {
  usualBpm: 132,
  swingPercent: [58, 65],
  loosenessSteps: 0,
  kits: ['kit909', 'kit808'],
  progressions: {
    minor: ['i9 i9 iv9 v7', 'i11 iv9', 'i9 v7 iv9 iv9', 'iv9 v11 i9 i11', 'i9 VImaj7 iv9 v7'],
    major: ['Imaj9 IVmaj7', 'ii9 iii7 Imaj9 Imaj9', 'Imaj7 vi11 ii9 V7'],
  },
  Drums: {
    names: ['Two-step', 'Skippy hats', 'Garage swing'],
    lanes: [
      ['X.........X..... X.........x. X.........x. X.......X.....', 'kick'],
      ['....X.......X... ....X...X... ......X..... ....X.......o.', 'snare'],
      ['..XO.?X?.OX?..XO ..XO.?X?.OX? .?XOx?.?XOx? ..XO.?X?.OX?.O', 'closedHat'],
      ['.?.....+.?...?.. .?.....+...? ...?.+.....? .?.....+...?..', 'rim'],
    ],
    secondBar: [['X......X..X..... X......X.... X....X....x. X......XX.....', 'kick']],
    fills: [
      [['...............o ...........o ...........o .............o', 'snare']],
      [['.............x.. .........x.. .........x.. ...........x..', 'highTom']],
    ],
    sound: { brightness: 0.6, decay: 0.35 },
  },
  Bass: {
    plays: { bouncy: ['organ', 'fmBass', 'fmBass', 'subBass'] },
    sound: { movement: 0.7, drive: 0.15 },
  },
  Lead: {
    plays: { stabs: ['pluck', 'guitar', 'mallet'], riff: ['pluck'] },
    sound: { decay: 0.35, delay: 0.2, delaySteps: 2 },
  },
  Melody: {
    plays: { stabs: ['organ', 'electricPiano'] },
    sound: { decay: 0.35, chorus: 0.2 },
  },
  Pad: { plays: { held: ['warmPad', 'stringPad'], swelling: ['warmPad', 'glassPad'] }, sound: {} },
  FX: { voices: ['scratch', 'reverseHit', 'zap'], sound: { delay: 0.2, delaySteps: 4 } },
  Vocal: {
    plays: { chopped: ['vocalChop'] },
    sound: { brightness: 0.7, delay: 0.25, delaySteps: 4, reverb: 0.25 },
  },
  Perc: {
    ensembles: [
      ['shaker', 'woodblock'],
      ['tambourine', 'clave'],
      ['shaker', 'bongos'],
      ['triangle', 'woodblock'],
    ],
    sound: { decay: 0.4 },
  },
};
