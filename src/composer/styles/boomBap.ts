import type { Style } from './style';

export const BOOM_BAP: Style = {
  usualBpm: 90,
  swingPercent: [56, 62],
  loosenessSteps: 0.04,
  kits: ['kitDusty', 'kitAcoustic'],
  progressions: {
    minor: ['i7 iv7', 'i9 v7', 'i7 VImaj7', 'iv9 i9', 'i11 iv9'],
    major: ['Imaj7 IVmaj7', 'ii7 Imaj7', 'Imaj7 vi9', 'ii7 V7'],
  },
  Drums: {
    names: ['Boom bap', 'Head nod', 'Hard snare'],
    lanes: [
      ['X..?...X..X..... X..?...x.... X....x....?. X..?...xX.....', 'kick'],
      ['....X....?..X... ....X...X..? ...?..X..?.. ....X....?..o.', 'snare'],
      ['X.o?x.o?x.o?x.o? X.o?x?o?x?o? X?o?o.x?o?o? X.o?x.o?x.o?o?', 'closedHat'],
      ['......?.......+. ..........+. ..........+. ..........+...', 'openHat'],
    ],
    secondBar: [['X.+....X..X..?.. X.+....x..+. X.+..x....+. X.+....xX..?..', 'kick']],
    fills: [
      [['...............o ...........o ...........o .............o', 'kick']],
      [['...............o ..........o. ...........o .............o', 'snare']],
    ],
    sound: { drive: 0.4, tape: 0.25 },
  },
  Bass: {
    plays: { locked: ['pluckedBass', 'pluckedBass', 'subBass'] },
    sound: { brightness: 0.35, drive: 0.2, tape: 0.2 },
  },
  Lead: {
    plays: { stabs: ['brass', 'guitar'], scattered: ['mallet', 'flute'] },
    sound: { brightness: 0.42, tape: 0.4, delay: 0.25, delaySteps: 4 },
  },
  Melody: {
    plays: { chopped: ['piano', 'electricPiano'], comping: ['piano', 'mallet'] },
    sound: { brightness: 0.42, drive: 0.15, tape: 0.45 },
  },
  Pad: {
    plays: { held: ['stringPad', 'organ'], swelling: ['stringPad'], oneNote: ['stringPad'] },
    sound: { brightness: 0.35, tape: 0.5, chorus: 0.1, reverb: 0.25 },
  },
  FX: { voices: ['scratch', 'scratch', 'vinyl'], sound: { tape: 0.3, reverb: 0.1 } },
  Vocal: {
    plays: { shout: ['vocalChop', 'singer'] },
    sound: { drive: 0.25, tape: 0.4, delay: 0.3, delaySteps: 4, reverb: 0.15 },
  },
  Perc: {
    ensembles: [
      ['tambourine', 'congas'],
      ['shaker', 'bongos'],
      ['shaker', 'triangle'],
    ],
    sound: { tape: 0.35 },
  },
};
