import { rise, secondsToFrames } from '@/src/dsp/curve';
import { applyGain, mixInto } from '@/src/dsp/shaping/gain';
import { viewOf } from '@/src/dsp/viewOf';
import type { Work } from '@/src/work/work';

import type { Studio } from './studio';
import type { Tone, Voice } from './voice';

/** Each note draws its own length, so the notes of a chord never come round together. */
const LOOP_SECONDS = { least: 2.5, most: 3.7 };
const CROSSFADE_SECONDS = 0.4;

/** A steady voice's long notes are a few seconds looped, as in a sampler. */
export function isLooped(voice: Voice, { frames }: Tone): boolean {
  return voice.isSteady === true && frames > secondsToFrames(LOOP_SECONDS.most + CROSSFADE_SECONDS);
}

export function* recordLoop(
  tone: Tone,
  record: (tone: Tone) => Work<Float32Array>,
  studio: Studio,
): Work<Float32Array> {
  // With whole cycles in the loop, its two ends are in phase where they cross.
  const hz = tone.hzAt(0);
  const cycles = Math.floor(hz * studio.random.between(LOOP_SECONDS.least, LOOP_SECONDS.most));
  const loopFrames = secondsToFrames(cycles / hz);
  const frames = loopFrames + secondsToFrames(CROSSFADE_SECONDS);
  const rendered = yield* record({ ...tone, frames });

  const loop = viewOf(rendered, 0, loopFrames);
  const fadeInAt = rise(CROSSFADE_SECONDS);
  yield* applyGain(loop, fadeInAt);
  yield* mixInto(loop, viewOf(rendered, loopFrames), (seconds) => 1 - fadeInAt(seconds));
  return loop;
}
