import { blend, fall, rise } from '@/src/dsp/curve';
import { applyGain } from '@/src/dsp/shaping/gain';
import type { Studio } from '@/src/synth/studio';
import type { Work } from '@/src/work/work';

/** A tone's level while its key is down. */
export interface Amplifier {
  attackSeconds: number;
  decaySeconds: number;
  sustain: number;
}

export function amplify(
  samples: Float32Array,
  { attackSeconds, decaySeconds, sustain }: Amplifier,
  { ring }: Studio,
): Work<void> {
  const riseAt = rise(attackSeconds);
  const fallAt = fall(decaySeconds * ring, attackSeconds);
  return applyGain(samples, (seconds) => riseAt(seconds) * blend(sustain, 1, fallAt(seconds)));
}
