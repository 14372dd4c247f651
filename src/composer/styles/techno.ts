import type { Style } from './style';

export const TECHNO: Style = {
  usualBpm: 132,
  swingPercent: [50, 53],
  loosenessSteps: 0,
  kits: ['kit909'],
  progressions: { minor: ['i', 'i7', 'i5'], major: ['I5', 'Isus2'] },
  Drums: {
    names: ['Driven kick', 'Warehouse', 'Machine beat'],
    lanes: [
      ['X...X...X...X... X...X...X... X.....X..... X...X...X.....', 'kick'],
      ['ooXoo?XoooXoo?X? ooXoo?Xoo?X? o?ooX?o?ooX? ooXoo?Xoo?Xox?', 'closedHat'],
      ['...x...?..x..+.? ...x..?..+.? ...x.?..+..? ...x..?...x..+', 'rim'],
      ['......?....?.... .......?..?. ..?......?.. .......?...?..', 'midTom'],
    ],
    sometimes: [
      ['..x...x...x...x. ..x...x...x. ....x.....x. ..x...x...x...', 'openHat'],
      ['o.o.o.o.o.o.o.o. o.o.o.o.o.o. o.o.o.o.o.o. o.o.o.o.o.o.o.', 'ride'],
    ],
    fills: [
      [['............x... ........x... ......x..... ............x.', 'clap']],
      [['..............o. ..........o. ..........o. ............o.', 'kick']],
    ],
    sound: { drive: 0.45, reverb: 0.1 },
  },
  Bass: {
    plays: { rumble: ['subBass', 'reeseBass'], acid: ['acidBass'] },
    sound: { drive: 0.4, movement: 0.8, brightness: 0.45 },
  },
  Lead: {
    plays: { bleeps: ['square', 'pluck', 'bell'] },
    sound: { decay: 0.3, movement: 0.8, drive: 0.2, delay: 0.35, reverb: 0.25 },
  },
  Melody: {
    plays: { dub: ['stab', 'organ'] },
    sound: {
      brightness: 0.4,
      movement: 0.8,
      delay: 0.55,
      delaySteps: 3,
      reverb: 0.35,
      reverbSeconds: 2.8,
    },
  },
  Pad: {
    plays: { evolving: ['warmPad', 'airPad', 'glassPad'], pulsing: ['warmPad', 'airPad'] },
    sound: { brightness: 0.35, movement: 0.9, drive: 0.15 },
  },
  FX: {
    voices: ['metal', 'metal', 'sweep', 'zap'],
    sound: { movement: 0.8, drive: 0.25, delay: 0.35 },
  },
  Vocal: {
    plays: { shout: ['vocalChop', 'vocoder'] },
    sound: { brightness: 0.3, delay: 0.45, reverb: 0.4, reverbSeconds: 3 },
  },
  Perc: {
    ensembles: [
      ['woodblock', 'shaker'],
      ['clave', 'shaker'],
      ['congas', 'woodblock'],
      ['bongos', 'tambourine'],
    ],
    sound: { drive: 0.3, delay: 0.2, decay: 0.4 },
  },
};
