import type { Style } from './style';

export const SYNTHWAVE: Style = {
  usualBpm: 100,
  swingPercent: [50, 50],
  loosenessSteps: 0,
  kits: ['kitGated'],
  progressions: {
    minor: [
      'i VI III VII',
      'i VII VI VII',
      'iadd9 VIadd9 III VII',
      'VIadd9 VII i i',
      'i III VIIadd9 iv',
    ],
    major: ['I V vi IV', 'Iadd9 V vi IVadd9', 'IVadd9 V I vi', 'I iii IVadd9 V'],
  },
  Drums: {
    names: ['Big snare', 'Night drive', 'Retro beat'],
    lanes: [
      ['X.....+.X.+..... X.....+...+. X...+.....+. X.....+.X.+...', 'kick'],
      ['....X.......X... ....X...X... ......X..... ....X.......o.', 'snare'],
      ['X.x?x.x?x?x?x.x? X?x?x.x?x?x? X?x?x?x.x?x? X?x?x.x?x.x?x?', 'closedHat'],
      ['..............+. ..........+. ..........+. ..........+...', 'openHat'],
    ],
    fills: [
      [
        ['.............x.. .........x.. .........x.. ...........x..', 'highTom'],
        ['..............x. ..........x. ..........x. ............x.', 'midTom'],
        ['...............x ...........x ...........x .............x', 'lowTom'],
      ],
      [['..............xx ..........xx ..........xx ............xx', 'midTom']],
    ],
    sound: { decay: 0.6, reverb: 0.2, reverbSeconds: 1.4 },
  },
  Bass: {
    plays: { driving: ['sawBass', 'fmBass'], running: ['sawBass'], octaves: ['sawBass'] },
    sound: { decay: 0.38, drive: 0.15 },
  },
  Lead: {
    plays: { sliding: ['square', 'supersaw'], singing: ['brass', 'bell'] },
    sound: { chorus: 0.45, tape: 0.15, delay: 0.3, reverb: 0.35, reverbSeconds: 2.8 },
  },
  Melody: {
    plays: { arpeggio: ['pluck', 'square'], broken: ['bell'], chopped: ['brass'] },
    sound: { chorus: 0.5, tape: 0.15, delay: 0.25, reverb: 0.3 },
  },
  Pad: {
    plays: { held: ['warmPad', 'stringPad', 'glassPad'], swelling: ['warmPad', 'brass'] },
    sound: { chorus: 0.7, tape: 0.2 },
  },
  FX: {
    voices: ['sweep', 'sweep', 'reverseHit', 'zap'],
    sound: { chorus: 0.4, reverb: 0.45, reverbSeconds: 3.5 },
  },
  Vocal: { plays: { singing: ['vocoder'], held: ['vocoder'] }, sound: { chorus: 0.5 } },
  Perc: {
    ensembles: [
      ['tambourine', 'cowbell'],
      ['shaker', 'clave'],
      ['tambourine', 'woodblock'],
    ],
    sound: { reverb: 0.3 },
  },
};
