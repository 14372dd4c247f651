import { DIED_AWAY, secondsToFrames } from '@/src/dsp/curve';
import { BLOCK_FRAMES, inFrameBlocks } from '@/src/dsp/frameBlocks';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import { HIGHEST_PARTIAL_HZ } from './wavetable';

/** One way in which a struck thing rings: a sine that dies away. */
export interface Mode {
  hz: number;
  level: number;
  decaySeconds: number;
}

/** A mode as a recurrence: each sample is `pull` times the last, less `loss` times the one before. */
export interface Resonator {
  pull: number;
  loss: number;
  last: number;
  beforeLast: number;
}

export function strike({ hz, level, decaySeconds }: Mode): Resonator {
  const radians = (2 * Math.PI * hz) / SAMPLE_RATE_HZ;
  const kept = DIED_AWAY ** (1 / (decaySeconds * SAMPLE_RATE_HZ));
  return {
    pull: 2 * kept * Math.cos(radians),
    loss: kept * kept,
    last: 0,
    beforeLast: -level * Math.sin(radians),
  };
}

function ringPair(
  samples: Float32Array,
  start: number,
  end: number,
  first: Resonator,
  second: Resonator,
): void {
  const { pull: pull1, loss: loss1 } = first;
  const { pull: pull2, loss: loss2 } = second;
  let { last: last1, beforeLast: beforeLast1 } = first;
  let { last: last2, beforeLast: beforeLast2 } = second;
  for (let frame = start; frame < end; frame++) {
    const next1 = pull1 * last1 - loss1 * beforeLast1;
    const next2 = pull2 * last2 - loss2 * beforeLast2;
    samples[frame] += next1 + next2;
    beforeLast1 = last1;
    beforeLast2 = last2;
    last1 = next1;
    last2 = next2;
  }
  first.last = last1;
  first.beforeLast = beforeLast1;
  second.last = last2;
  second.beforeLast = beforeLast2;
}

/** Adds modes two to a pass, each pair for only as long as it can be heard. */
export function* addModes(samples: Float32Array, modes: readonly Mode[]): Work<void> {
  const playable = modes
    .filter(({ hz }) => hz <= HIGHEST_PARTIAL_HZ)
    .sort((first, second) => second.decaySeconds - first.decaySeconds);
  for (let index = 0; index < playable.length; index += 2) {
    const [longer, shorter = { ...longer, level: 0 }] = playable.slice(index);
    const first = strike(longer);
    const second = strike(shorter);
    const frames = Math.min(samples.length, secondsToFrames(longer.decaySeconds));
    yield* inFrameBlocks(frames, BLOCK_FRAMES, (start, end) =>
      ringPair(samples, start, end, first, second),
    );
  }
}
