/** The part of the live graph's arithmetic that changes along the song: fades, ducking and the sum. */
import { edgeGain, FADE_OUT_FRAMES } from '@/src/audio/edgeFades';
import { BLOCK_FRAMES, inFrameBlocks } from '@/src/dsp/frameBlocks';
import { loopSlice } from '@/src/dsp/loopSlice';
import { createSilence, type StereoAudio } from '@/src/dsp/stereoAudio';
import { clamp } from '@/src/music/numbers';
import type { SongVoice } from '@/src/playback/songVoices';
import type { Work } from '@/src/work/work';

import { addUp } from './addUp';
import type { MixedLoop } from './loopLoader';
import type { FrameSpan } from './pieces';

export type LoadedVoice = SongVoice & MixedLoop;

/** A copy of a loop as a voice plays it during a span: in phase, and faded at the voice's edges. */
function play(loop: StereoAudio, voice: SongVoice, span: FrameSpan): StereoAudio {
  const { startFrame, endFrame } = span;
  const shiftFrames = voice.offsetFrames - voice.startFrame;
  const { left, right } = loopSlice(loop, startFrame + shiftFrames, endFrame + shiftFrames);
  const indexOf = (frame: number): number => clamp(frame, startFrame, endFrame) - startFrame;
  const risen = indexOf(voice.startFrame + voice.fadeInFrames);
  const falling = indexOf(voice.endFrame - FADE_OUT_FRAMES);
  const frames = endFrame - startFrame;

  for (const samples of [left, right]) {
    for (let at = 0; at < risen; at += 1) samples[at] *= edgeGain(voice, startFrame + at);
    for (let at = falling; at < frames; at += 1) samples[at] *= edgeGain(voice, startFrame + at);
  }
  return { left, right };
}

function sumAudio(voices: LoadedVoice[], span: FrameSpan): StereoAudio {
  const played = voices.flatMap((voice) => (voice.audio ? play(voice.audio, voice, span) : []));
  return addUp(played, span.endFrame - span.startFrame);
}

function sumTriggers(voices: LoadedVoice[], span: FrameSpan): Float32Array {
  const played = voices.flatMap((voice) =>
    voice.trigger ? play({ left: voice.trigger, right: voice.trigger }, voice, span) : [],
  );
  return addUp(played, span.endFrame - span.startFrame).left;
}

function addDucked(
  sum: StereoAudio,
  added: StereoAudio,
  trigger: Float32Array,
  duckAmount: number,
): void {
  const { left: sumLeft, right: sumRight } = sum;
  const { left, right } = added;
  const frames = trigger.length;
  for (let frame = 0; frame < frames; frame++) {
    const gain = duckAmount * trigger[frame] + 1;
    sumLeft[frame] += gain * left[frame];
    sumRight[frame] += gain * right[frame];
  }
}

/** Columns that duck equally are added up first, and ducked as one. */
function mixBlock(voices: LoadedVoice[], span: FrameSpan): StereoAudio {
  if (!voices.some((voice) => voice.trigger)) return sumAudio(voices, span);
  const duckedBy = (amount: number): LoadedVoice[] =>
    voices.filter((voice) => voice.duckAmount === amount);

  const sum = sumAudio(duckedBy(0), span);
  const trigger = sumTriggers(voices, span);
  for (const amount of new Set(voices.map((voice) => voice.duckAmount))) {
    if (amount !== 0) addDucked(sum, sumAudio(duckedBy(amount), span), trigger, amount);
  }
  return sum;
}

/** Every voice must sound all through the span. */
export function* mixVoices(voices: LoadedVoice[], span: FrameSpan): Work<StereoAudio> {
  const mixed = createSilence(span.endFrame - span.startFrame);
  yield* inFrameBlocks(mixed.left.length, BLOCK_FRAMES, (start, end) => {
    const block = { startFrame: span.startFrame + start, endFrame: span.startFrame + end };
    const { left, right } = mixBlock(voices, block);
    mixed.left.set(left, start);
    mixed.right.set(right, start);
  });
  return mixed;
}
