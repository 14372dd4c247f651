import type { Style } from './style';

export const HOUSE: Style = {
  usualBpm: 124,
  swingPercent: [54, 58],
  loosenessSteps: 0,
  kits: ['kit909'],
  progressions: {
    minor: [
      'i7 iv7',
      'i9 VImaj7',
      'i7 iv7 VImaj7 v7',
      'i9 i9 iv9 v7',
      'iv9 v7 i9 i9',
      'i7 v7 VImaj7 iv9',
    ],
    major: ['Imaj7 IVmaj7', 'ii7 V7 Imaj7 vi7', 'Imaj9 vi7 ii9 IVmaj7', 'IVmaj7 iii7 ii9 Imaj7'],
  },
  Drums: {
    names: ['Four on floor', 'Open hats', 'Jacking beat', 'Club groove'],
    lanes: [
      ['X...X...X...X... X...X...X... X.....X..... X...X...X.....', 'kick'],
      ['....X.......X... ....X...X... ......X..... ....X.......o.', 'clap'],
      ['..X...X...X...X. ..X...X...X. ....X.....X. ..X...X...X...', 'openHat'],
      ['o?.+o..?o?.+o?.? o?.+o?.?o?.+ o?x?.?o?x?.+ o?.+o?.?o?.?x?', 'closedHat'],
      ['...?...?.?...... ...?...?.?.. ...?....?... ...?...?...?..', 'rim'],
    ],
    fills: [
      [['...............o ...........o ...........o .............o', 'clap']],
      [['.............o.x .........o.x .........o.x ...........o.x', 'snare']],
      [['...............o ...........o ..........o. ............o.', 'kick']],
    ],
    sound: { drive: 0.15 },
  },
  Bass: {
    plays: { skipping: ['organ', 'fmBass', 'subBass'], offbeat: ['organ', 'fmBass'] },
    sound: { decay: 0.4, drive: 0.15 },
  },
  Lead: {
    plays: { riff: ['pluck', 'square', 'mallet', 'organ'], singing: ['flute', 'pluck'] },
    sound: { delay: 0.25, reverb: 0.25 },
  },
  Melody: {
    plays: {
      offbeat: ['piano', 'organ'],
      stabs: ['piano', 'organ', 'stab'],
      comping: ['electricPiano'],
    },
    sound: { chorus: 0.15, delay: 0.12 },
  },
  Pad: {
    plays: {
      held: ['warmPad', 'stringPad'],
      swelling: ['warmPad', 'airPad'],
      oneNote: ['stringPad'],
    },
    sound: {},
  },
  FX: { voices: ['sweep', 'sweep', 'reverseHit'], sound: { delay: 0.2 } },
  Vocal: { plays: { chopped: ['vocalChop'], singing: ['singer'] }, sound: { delay: 0.3 } },
  Perc: {
    ensembles: [
      ['shaker', 'congas'],
      ['shaker', 'bongos'],
      ['tambourine', 'congas'],
      ['shaker', 'clave'],
    ],
    sound: {},
  },
};
