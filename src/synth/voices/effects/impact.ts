import { playDrum, type Drum } from '@/src/synth/engines/drum';
import type { Voice } from '@/src/synth/voice';

const HIT: Drum = {
  tones: [
    { hz: 135, level: 0.9, decaySeconds: 1.3, bends: [{ hz: 260, decaySeconds: 0.25 }] },
    { hz: 211, level: 0.3, decaySeconds: 0.9, bends: [{ hz: 150, decaySeconds: 0.4 }] },
  ],
  noises: [
    { lowHz: 600, highHz: 6000, level: 0.4, decaySeconds: 0.25 },
    { lowHz: 160, highHz: 600, level: 0.25, decaySeconds: 2.6 },
    { colour: 'bronze', lowHz: 2500, highHz: 7000, level: 0.13, decaySeconds: 2.2 },
  ],
  drive: 0.3,
};

/** A boom, a crack and a long crash, kept above the kick's range. */
export const impact: Voice = {
  width: 0.6,
  trimDb: 5,
  render: ({ velocity }, studio) => playDrum(HIT, velocity, studio),
};
