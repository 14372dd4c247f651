import type { Style } from './style';

export const AMBIENT: Style = {
  usualBpm: 72,
  swingPercent: [50, 54],
  loosenessSteps: 0.2,
  kits: ['kit808', 'kitDusty'],
  progressions: {
    minor: [
      'iadd9 iadd9 VImaj7 VImaj7',
      'isus2 isus2 VIadd9 VIadd9',
      'i9',
      'iadd9 iadd9 ivsus2 ivsus2',
    ],
    major: [
      'Iadd9 Iadd9 IVmaj7 IVmaj7',
      'Isus2 Isus2 IVadd9 IVadd9',
      'Imaj9',
      'Imaj7 Imaj7 vi7 vi7',
    ],
  },
  Drums: {
    names: ['Soft pulse', 'Heartbeat', 'Faint ticks'],
    lanes: [
      ['X..?......?..... X..?........ X.?......... X..?....?.....', 'kick'],
      ['..?...O?..?..?o. ..?..?O?..?? ...?O?..??o. ..?...O?..?.o?', 'closedHat'],
      ['?.......?..?.... ?..?.....?.. ?.?........? ?.......?..?..', 'ride'],
    ],
    fills: [],
    force: 0.55,
    sound: { brightness: 0.3, delay: 0.25, reverb: 0.4, reverbSeconds: 6 },
  },
  Bass: {
    plays: { held: ['subBass', 'reeseBass'] },
    sound: { brightness: 0.3, attack: 0.6, decay: 0.8, drive: 0.1 },
  },
  Lead: {
    plays: { scattered: ['bell', 'mallet', 'piano', 'flute'] },
    sound: {
      brightness: 0.42,
      decay: 0.75,
      delay: 0.4,
      delaySteps: 6,
      reverb: 0.6,
      reverbSeconds: 8,
    },
  },
  Melody: {
    plays: { scattered: ['piano', 'electricPiano', 'guitar', 'bell'], held: ['electricPiano'] },
    sound: {
      brightness: 0.35,
      decay: 0.8,
      delay: 0.3,
      delaySteps: 6,
      reverb: 0.55,
      reverbSeconds: 7,
    },
  },
  Pad: {
    plays: { evolving: ['airPad', 'glassPad', 'warmPad', 'stringPad'] },
    sound: { attack: 0.75, decay: 0.85, movement: 0.85, reverb: 0.65, reverbSeconds: 10 },
  },
  FX: { voices: ['wind', 'shimmer'], sound: { movement: 0.7, reverb: 0.55, reverbSeconds: 8 } },
  Vocal: {
    plays: { held: ['choir', 'hum'] },
    sound: { brightness: 0.35, attack: 0.55, decay: 0.8, reverb: 0.7, reverbSeconds: 9 },
  },
  Perc: {
    ensembles: [
      ['triangle', 'woodblock'],
      ['triangle', 'clave'],
      ['triangle', 'bongos'],
      ['woodblock', 'congas'],
    ],
    density: -0.6,
    sound: { brightness: 0.38, delay: 0.35, reverb: 0.5, reverbSeconds: 6 },
  },
};
