import type { Style } from './style';

export const REGGAETON: Style = {
  usualBpm: 94,
  swingPercent: [50, 50],
  loosenessSteps: 0,
  kits: ['kit808', 'kit909'],
  progressions: {
    minor: ['i VI III VII', 'i VII VI VII', 'i iv VI v', 'i i VI VII'],
    major: ['I V vi IV', 'vi IV I V', 'I vi IV V'],
  },
  Drums: {
    names: ['Dembow', 'Dembow bounce', 'Club dembow'],
    lanes: [
      ['X...X...X...X... X...X...X... X.....X..... X...X...X.....', 'kick'],
      ['...X..X....X..X. ...X..X...X. ...X.X...X.X ...X..X....X.o', 'snare'],
      ['X?o.x?o?x?o.x?o? X?o.x?o?x?o? X?o.o.x?o?o. X?o.x?o?x?o.o?', 'closedHat'],
      ['..?....?..?..?.. ..?....?.?.. ..?.?...?.?. ..?....?..?...', 'rim'],
    ],
    fills: [
      [['.............o.o .........o.o ........o.o. ..........o.o.', 'snare']],
      [['...............x ...........x ..........x. ............x.', 'highTom']],
    ],
    sound: { decay: 0.4, drive: 0.25 },
  },
  Bass: { plays: { tresillo: ['subBass', 'bass808'] }, sound: { drive: 0.25 } },
  Lead: {
    plays: { tresillo: ['pluck', 'mallet'], riff: ['mallet', 'guitar', 'flute'] },
    sound: { brightness: 0.42, decay: 0.38 },
  },
  Melody: {
    plays: { tresillo: ['pluck', 'mallet', 'electricPiano', 'guitar'], broken: ['guitar'] },
    sound: { brightness: 0.38, decay: 0.4 },
  },
  Pad: {
    plays: { held: ['warmPad', 'airPad', 'glassPad'], swelling: ['warmPad'] },
    sound: { brightness: 0.35 },
  },
  FX: { voices: ['reverseHit', 'sweep', 'zap'], sound: { delay: 0.25 } },
  Vocal: { plays: { singing: ['singer'], chopped: ['vocalChop'] }, sound: { delay: 0.25 } },
  Perc: {
    ensembles: [
      ['shaker', 'congas'],
      ['shaker', 'timbales'],
      ['bongos', 'timbales'],
    ],
    sound: {},
  },
};
