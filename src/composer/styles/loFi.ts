import type { Style } from './style';

export const LO_FI: Style = {
  usualBpm: 80,
  swingPercent: [57, 64],
  loosenessSteps: 0.07,
  kits: ['kitDusty'],
  progressions: {
    minor: ['i9 iv9 VImaj7 v7', 'iv9 VII13 IIImaj7 i9', 'VImaj7 v7 i9 i11', 'i9 v7 iv9 VImaj9'],
    major: [
      'ii9 V13 Imaj9 Imaj9',
      'IVmaj7 iii7 ii7 Imaj7',
      'Imaj9 vi9 ii9 V13',
      'ii9 V13 Imaj9 vi7',
    ],
  },
  Drums: {
    names: ['Lazy beat', 'Late backbeat', 'Sleepy swing'],
    lanes: [
      ['X..?...O..X..... X......O..?. X....O....?. X..?...OX.....', 'kick'],
      ['....X.......X... ....X...X... ......X..... ....X.......o.', 'rim'],
      ['X.o?x.oOx?o?x.oo X?o?x.oOx?o? X?o?oOx?o?o? X?o?x.oOx?o?oo', 'closedHat'],
      ['.........?.....? .....?.....? ...?.......? .........?...?', 'snare'],
    ],
    fills: [
      [['..............o. ..........o. ..........o. ............o.', 'openHat']],
      [['...............o ...........o ...........o .............o', 'kick']],
    ],
    force: 0.8,
    lateBackbeatMs: [10, 25],
    sound: { brightness: 0.33, tape: 0.5 },
  },
  Bass: {
    plays: { lazy: ['pluckedBass', 'subBass'] },
    sound: { brightness: 0.3, tape: 0.3 },
  },
  Lead: {
    plays: { singing: ['guitar', 'flute', 'mallet'], scattered: ['piano', 'guitar'] },
    sound: { brightness: 0.33, tape: 0.6, delay: 0.2, delaySteps: 4, reverb: 0.3 },
  },
  Melody: {
    plays: { comping: ['electricPiano', 'electricPiano', 'piano', 'guitar'] },
    sound: { brightness: 0.3, decay: 0.6, tape: 0.65, chorus: 0.15 },
  },
  Pad: {
    plays: { held: ['warmPad', 'airPad', 'stringPad'], swelling: ['warmPad'] },
    sound: { brightness: 0.28, tape: 0.7 },
  },
  FX: { voices: ['vinyl', 'rain'], sound: { brightness: 0.38, tape: 0.3, reverb: 0.1 } },
  Vocal: { plays: { singing: ['hum'], held: ['hum'] }, sound: { brightness: 0.35, tape: 0.55 } },
  Perc: {
    ensembles: [
      ['shaker', 'woodblock'],
      ['shaker', 'bongos'],
      ['shaker', 'clave'],
    ],
    sound: { brightness: 0.3, tape: 0.5 },
  },
};
