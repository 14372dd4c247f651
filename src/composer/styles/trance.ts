import type { Style } from './style';

export const TRANCE: Style = {
  usualBpm: 138,
  swingPercent: [50, 50],
  loosenessSteps: 0,
  kits: ['kit909'],
  progressions: {
    minor: ['i VI III VII', 'VI VII i i', 'i III VIIsus4 VI', 'VI VII isus2 i', 'i VIsus2 iv VII'],
    major: ['I V vi IV', 'I Vsus4 vi IVsus2', 'IV V vi I', 'I vi IVsus2 V'],
  },
  Drums: {
    names: ['Trance drive', 'Peak time', 'Four on floor'],
    lanes: [
      ['X...X...X...X... X...X...X... X.....X..... X...X...X.....', 'kick'],
      ['....X.......X... ....X...X... ......X..... ....X.......o.', 'clap'],
      ['..X...X...X...X. ..X...X...X. ....X.....X. ..X...X...X...', 'openHat'],
      ['Xo.ox?.oxo.ox?.o Xo.ox?.ox?.o Xoxo.?x?xo.? Xo.ox?.ox?.oxo', 'closedHat'],
      ['...?..?..?.?..?. ...?..?..?.? ..?..?..?..? ...?..?..?.?..', 'rim'],
    ],
    fills: [
      [['............ooxx ........ooxx ........ooxx ..........ooxx', 'snare']],
      [['..............ox ..........ox ..........ox ............ox', 'snare']],
      [['...............x ...........x ...........x .............x', 'clap']],
    ],
    sound: { brightness: 0.6, drive: 0.2, reverb: 0.14 },
  },
  Bass: {
    plays: { rolling: ['sawBass'] },
    sound: { decay: 0.3, drive: 0.2 },
  },
  Lead: {
    plays: { tresillo: ['supersaw', 'pluck'], singing: ['supersaw'] },
    sound: {
      brightness: 0.62,
      movement: 0.7,
      chorus: 0.3,
      delay: 0.35,
      reverb: 0.4,
      reverbSeconds: 3.5,
    },
  },
  Melody: {
    plays: { tresillo: ['pluck', 'supersaw'], arpeggio: ['pluck'] },
    sound: { decay: 0.4, delay: 0.35, reverb: 0.35, reverbSeconds: 3 },
  },
  Pad: {
    plays: { gated: ['supersaw'], held: ['stringPad', 'warmPad'] },
    sound: { brightness: 0.55, reverb: 0.4, reverbSeconds: 4.5 },
  },
  FX: {
    voices: ['sweep', 'sweep', 'reverseHit'],
    sound: { brightness: 0.6, delay: 0.3, reverb: 0.45, reverbSeconds: 4 },
  },
  Vocal: {
    plays: { held: ['singer', 'choir'] },
    sound: { attack: 0.25, delay: 0.35, reverb: 0.55, reverbSeconds: 4.5 },
  },
  Perc: {
    ensembles: [
      ['shaker', 'bongos'],
      ['tambourine', 'woodblock'],
      ['shaker', 'congas'],
    ],
    sound: { delay: 0.15, reverb: 0.2 },
  },
};
