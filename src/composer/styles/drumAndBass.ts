import type { Style } from './style';

export const DRUM_AND_BASS: Style = {
  usualBpm: 174,
  swingPercent: [50, 54],
  loosenessSteps: 0,
  kits: ['kitAcoustic', 'kit909'],
  progressions: {
    minor: ['i9 i9 VImaj7 VImaj7', 'i9 i9 iv9 v7', 'VImaj7 VImaj7 i9 v7', 'iv9 iv9 i9 i9', 'i7'],
    major: ['Imaj7 Imaj7 IVmaj7 IVmaj7', 'IVmaj9 IVmaj9 Imaj7 vi7', 'Imaj9 Imaj9 ii9 ii9'],
  },
  Drums: {
    names: ['Rolling break', 'Ghost snares', 'Tight break'],
    lanes: [
      ['X.........X..... X.....x..... X.........x. X.......X.....', 'kick'],
      ['.?..X..O.O..X.?o .?..X..O.?X? ...O.?X..O.? .?..X..O.?.OX?', 'snare'],
      ['X.x?x.x.x.x?x?x. X.x?x?x.x.x. X?x.x.x?x.x. X.x?x?x.x.x.x.', 'closedHat'],
      ['......?.......?. ..?.....?... ....?.....?. ......?...?...', 'openHat'],
    ],
    secondBar: [['X.+.......X?.... X.+...x..... X.+.......x. X.+.....X.....', 'kick']],
    sometimes: [['o...o...o...o... o...o...o... o.....o..... o...o...o.....', 'ride']],
    fills: [
      [['..............xo ...........x ..........xo .............x', 'snare']],
      [['.............o.. .........o.. ........o... ..........o...', 'kick']],
    ],
    sound: { brightness: 0.62, decay: 0.38, drive: 0.3 },
  },
  Bass: {
    plays: { sliding: ['reeseBass', 'reeseBass', 'subBass'] },
    sound: { movement: 0.7, drive: 0.25 },
  },
  Lead: {
    plays: { scattered: ['bell', 'pluck', 'piano'], stabs: ['stab', 'pluck'] },
    sound: { delay: 0.35, delaySteps: 6, reverb: 0.4, reverbSeconds: 3 },
  },
  Melody: {
    plays: { comping: ['electricPiano', 'piano'], broken: ['electricPiano', 'piano', 'guitar'] },
    sound: { chorus: 0.25, delay: 0.2, delaySteps: 6, reverb: 0.35, reverbSeconds: 2.6 },
  },
  Pad: {
    plays: { held: ['airPad', 'glassPad', 'stringPad'], swelling: ['airPad'] },
    sound: { reverb: 0.5, reverbSeconds: 4.5 },
  },
  FX: {
    voices: ['sweep', 'reverseHit', 'zap'],
    sound: { brightness: 0.4, delay: 0.3, delaySteps: 6 },
  },
  Vocal: {
    plays: { held: ['singer', 'choir'], singing: ['singer'] },
    sound: { delay: 0.4, delaySteps: 6, reverb: 0.55, reverbSeconds: 4.5 },
  },
  Perc: {
    ensembles: [
      ['shaker', 'bongos'],
      ['tambourine', 'congas'],
      ['tambourine', 'bongos'],
    ],
    sound: { decay: 0.4 },
  },
};
