import { rise, secondsToFrames } from '@/src/dsp/curve';
import { applyGain, mixInto } from '@/src/dsp/shaping/gain';
import { viewOf } from '@/src/dsp/viewOf';
import type { Work } from '@/src/work/work';

import type { Studio } from './studio';
import type { Tone, Voice } from './voice';

/** Each note draws its own length, so the notes of a chord never come round together. */
const LOOP_SECONDS = { least: 2.5, most: 3.7 };
const CROSSFADE_SECONDS = 0.4;

/** Renders a tone. A steady voice's long notes are a few seconds looped, as in a sampler. */
export function* renderSustained(voice: Voice, tone: Tone, studio: Studio): Work<Float32Array> {
  const isLong = tone.frames > secondsToFrames(LOOP_SECONDS.most + CROSSFADE_SECONDS);
  if (!voice.isSteady || !isLong) return yield* voice.render(tone, studio);

  // With whole cycles in the loop, its two ends are in phase where they cross.
  const hz = tone.hzAt(0);
  const cycles = Math.floor(hz * studio.random.between(LOOP_SECONDS.least, LOOP_SECONDS.most));
  const loopFrames = secondsToFrames(cycles / hz);
  const frames = loopFrames + secondsToFrames(CROSSFADE_SECONDS);
  const rendered = yield* voice.render({ ...tone, frames }, studio);

  const loop = viewOf(rendered, 0, loopFrames);
  const fadeInAt = rise(CROSSFADE_SECONDS);
  yield* applyGain(loop, fadeInAt);
  yield* mixInto(loop, viewOf(rendered, loopFrames), (seconds) => 1 - fadeInAt(seconds));

  const samples = new Float32Array(tone.frames);
  for (let frame = 0; frame < samples.length; frame += loopFrames) {
    samples.set(viewOf(loop, 0, samples.length - frame), frame);
    yield;
  }
  return samples;
}
