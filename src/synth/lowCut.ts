import { steady } from '@/src/dsp/curve';
import { filterLoop, steepHighPass } from '@/src/dsp/shaping/filter';
import { isPitched } from '@/src/music/categories';
import { KIT_PIECES } from '@/src/music/drumPieces';
import type { Work } from '@/src/work/work';

import type { Score } from './score';
import type { Tone } from './voice';

const RUMBLE_CUT_HZ = 22;
export const LOW_CUT_HZ = 140;
/** The two stages of a 24 dB an octave Butterworth filter. */
const STEEP_RESONANCES = [0.541, 1.307] as const;

/** Leaves the bottom of the mix to the kick and the bass. */
export function* cutLows(samples: Float32Array, tone: Tone, { category }: Score): Work<void> {
  if (category === 'Bass' || (category === 'Drums' && tone.pitch <= KIT_PIECES.kick)) return;
  if (!isPitched(category) || tone.bottomHz < LOW_CUT_HZ) {
    yield* steepHighPass(samples, LOW_CUT_HZ, ...STEEP_RESONANCES);
  }
}

/** Short, low notes leave DC and rumble in a loop, which no speaker can play. */
export function* cutRumble(loop: Float32Array, { category }: Score): Work<void> {
  if (category !== 'Bass' && category !== 'Drums') return;
  yield* filterLoop(loop, { kind: 'highPass', cutoffAt: steady(RUMBLE_CUT_HZ) });
}
