import { addUnison, sweepFilter, withVibrato, type Vibrato } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import { SAW } from '@/src/synth/waves';

const DETUNE_CENTS = 13;
const VIBRATO: Vibrato = { hz: 5.4, cents: 7, waitSeconds: 0.1 };

/** A string ensemble: bright saws, each note with a vibrato of its own. */
export const stringPad: Voice = {
  isSteady: true,
  swellSeconds: 0.3,
  releaseSeconds: 0.6,
  width: 0.75,
  animate: sweepFilter({ centreHz: 4400, octaves: 0.45, resonance: 0.7 }),
  *render(tone, studio) {
    const samples = new Float32Array(tone.frames);
    const table = yield* studio.wavetable(SAW, tone.topHz);
    const hzAt = withVibrato(tone.hzAt, VIBRATO, studio);
    yield* addUnison(samples, { table, hzAt, detuneCents: DETUNE_CENTS }, studio);
    return samples;
  },
};
