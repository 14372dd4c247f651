import type { Style } from './style';

export const TRAP: Style = {
  usualBpm: 140,
  swingPercent: [50, 50],
  loosenessSteps: 0,
  kits: ['kit808'],
  progressions: {
    minor: ['i i VI VI', 'i i v v', 'i i VI v', 'i VI', 'i i iv v'],
    major: ['I5', 'Isus2'],
  },
  Drums: {
    names: ['Hat rolls', 'Trap bounce', 'Half-time beat'],
    lanes: [
      ['X.....X...X..... X.....X..... X...x.....x. X.....X...x...', 'kick'],
      ['........X....... ........X... ......X..... ........X.....', 'snare'],
      ['........x....... ........x... ......x..... ........x.....', 'clap'],
      ['X.x?X.xrX?x?R-x? X?x?X.xrX?R- X?x?xrX?x?R- X?x?X.xrX?x?R-', 'closedHat'],
      ['..?............. ..?......... ..?......... ..?...........', 'openHat'],
    ],
    secondBar: [['X..+..X...X..+.. X..+..X...+. X..+x.....x. X..+..X....+..', 'kick']],
    fills: [
      [['...............x ...........x ...........x .............x', 'snare']],
      [['.............o.o .........o.o .........o.o ...........o.o', 'snare']],
    ],
    sound: { brightness: 0.58, decay: 0.4, drive: 0.2 },
  },
  Bass: { plays: { booming: ['bass808'] }, sound: { decay: 0.7, drive: 0.45 } },
  Lead: {
    plays: { scattered: ['bell', 'flute'], singing: ['flute', 'bell', 'pluck'] },
    sound: { brightness: 0.45, tape: 0.15, delay: 0.25, delaySteps: 4, reverb: 0.35 },
  },
  Melody: {
    plays: { broken: ['piano', 'bell', 'guitar'], held: ['piano'] },
    sound: { brightness: 0.35, tape: 0.2, reverb: 0.35, reverbSeconds: 2.6 },
  },
  Pad: {
    plays: { held: ['airPad', 'stringPad', 'warmPad'], swelling: ['airPad', 'glassPad'] },
    sound: { brightness: 0.3, tape: 0.2 },
  },
  FX: { voices: ['reverseHit', 'reverseHit', 'metal', 'zap'], sound: { brightness: 0.4 } },
  Vocal: {
    plays: { offbeat: ['vocalChop'], held: ['choir'] },
    sound: { brightness: 0.4, reverb: 0.4 },
  },
  Perc: {
    ensembles: [
      ['woodblock', 'triangle'],
      ['clave', 'bongos'],
      ['cowbell', 'woodblock'],
    ],
    density: -0.5,
    sound: { reverb: 0.2 },
  },
};
