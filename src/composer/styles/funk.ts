import type { Style } from './style';

export const FUNK: Style = {
  usualBpm: 104,
  swingPercent: [53, 58],
  loosenessSteps: 0.04,
  kits: ['kitAcoustic'],
  progressions: {
    minor: ['i7 iv7', 'i9', 'i7 i7 iv7 iv7', 'i9 i9 iv9 v7'],
    major: ['ii7 V7', 'ii9 V9', 'Imaj7 IVmaj7', 'Imaj7 vi7 ii7 V9'],
  },
  Drums: {
    names: ['Funky break', 'Ghost notes', 'In the pocket'],
    lanes: [
      ['X.X...X...X..x.. X.X...X...+. X.X......x+. X.X.....X..x..', 'kick'],
      ['.?..X..O.O.oX.?o .?..X..OX?.o .?.O.?X.?O.o .?..X..O.O?.xo', 'snare'],
      ['Xoxox?xoxox?xox? Xox?x?xoxox? Xox?x?xox?xo Xox?x?xoxox?xo', 'closedHat'],
      ['.....?....+...+. ......+...+. ....+.....+. ......+...+...', 'openHat'],
    ],
    fills: [
      [['..............xx ..........xx ..........xx ............xx', 'snare']],
      [
        ['..............x. ..........x. ..........x. ............x.', 'highTom'],
        ['...............x ...........x ...........x .............x', 'midTom'],
      ],
    ],
    sound: { decay: 0.42, drive: 0.15, reverb: 0.1 },
  },
  Bass: { plays: { funky: ['pluckedBass'] }, sound: { brightness: 0.65, decay: 0.4, drive: 0.15 } },
  Lead: {
    plays: { stabs: ['brass'], funky: ['brass', 'square', 'guitar'] },
    sound: { brightness: 0.58, delay: 0, reverb: 0.15, reverbSeconds: 1.2 },
  },
  Melody: {
    plays: { funky: ['guitar', 'clavinet'], stabs: ['clavinet', 'electricPiano'] },
    sound: { brightness: 0.6, decay: 0.35, reverb: 0.1, reverbSeconds: 1 },
  },
  Pad: {
    plays: {
      held: ['organ', 'stringPad'],
      swelling: ['stringPad', 'organ'],
      oneNote: ['stringPad'],
    },
    sound: { reverb: 0.25, reverbSeconds: 1.8 },
  },
  FX: {
    voices: ['zap', 'zap', 'scratch'],
    sound: { brightness: 0.4, reverb: 0.2, reverbSeconds: 1.4 },
  },
  Vocal: {
    plays: { singing: ['choir'], shout: ['choir', 'singer'] },
    sound: { delay: 0, reverb: 0.2, reverbSeconds: 1.4 },
  },
  Perc: {
    ensembles: [
      ['congas', 'tambourine'],
      ['cowbell', 'congas'],
      ['bongos', 'tambourine'],
    ],
    sound: {},
  },
};
