import { steady } from '@/src/dsp/curve';
import { lowPass } from '@/src/dsp/shaping/filter';
import { addModes } from '@/src/dsp/sources/modes';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { addKnock, softenStrike } from '@/src/synth/engines/layers';
import { withVibrato, type Vibrato } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import type { Wave } from '@/src/synth/waves';

/** The drawbars from 8 feet up: 8, 4, 2⅔, 2, 1⅗, 1⅓ and 1. */
const DRAWBARS: Wave = [1, 0.7, 0.55, 0.3, 0.1, 0.16, 0, 0.14];
const CABINET_TOP_HZ = 3800;
/** A third harmonic that sounds only as the key goes down. */
const PERCUSSION = { ratio: 3, level: 0.8, decaySeconds: 0.7 };
const KEY_CLICK = { hz: 2600, level: 0.25, decaySeconds: 0.014 };
const SCANNER: Vibrato = { hz: 6.6, cents: 7, waitSeconds: 0 };
const KEY_DOWN_SECONDS = 0.003;

/** A tonewheel organ with percussion, key click and a turning speaker. */
export const organ: Voice = {
  releaseSeconds: 0.035,
  width: 0.4,
  glide: { seconds: 0.06, isLegato: true },
  *render({ frames, hz, hzAt, topHz, velocity }, studio) {
    const samples = new Float32Array(frames);
    const table = yield* studio.wavetable(DRAWBARS, topHz);
    yield* addOscillator(samples, {
      table,
      hzAt: withVibrato(hzAt, SCANNER, studio),
      gainAt: steady(1),
    });
    const percussion = {
      hz: hz * PERCUSSION.ratio,
      level: PERCUSSION.level * velocity,
      decaySeconds: PERCUSSION.decaySeconds * studio.ring,
    };
    yield* addModes(samples, [percussion]);
    yield* softenStrike(samples, KEY_DOWN_SECONDS);
    yield* addKnock(samples, KEY_CLICK, studio);
    // In the bass the cutoff follows the top drawbar down, so that brightness still tells.
    yield* lowPass(samples, Math.min(CABINET_TOP_HZ, hz * DRAWBARS.length) * studio.brightness);
    return samples;
  },
};
