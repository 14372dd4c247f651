/** The part of the live graph's arithmetic that changes along the song: fades, ducking and the sum. */
import { edgeGain, FADE_OUT_FRAMES } from '@/src/audio/edgeFades';
import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { loopSlice } from '@/src/dsp/loopSlice';
import { createSilence, type StereoAudio } from '@/src/dsp/stereoAudio';
import { clamp } from '@/src/music/numbers';
import type { SongVoice } from '@/src/playback/songVoices';
import type { Work } from '@/src/work/work';

import { addUp } from './addUp';
import type { MixedLoop } from './loopLoader';

const BLOCK_FRAMES = 4096;

export type LoadedVoice = SongVoice & MixedLoop;

export interface FrameSpan {
  startFrame: number;
  endFrame: number;
}

export function soundsIn(voice: FrameSpan, span: FrameSpan): boolean {
  return voice.startFrame < span.endFrame && voice.endFrame > span.startFrame;
}

/** A copy of a loop as a voice plays it during a span: in phase, and faded at the voice's edges. */
function play(loop: StereoAudio, voice: SongVoice, span: FrameSpan): StereoAudio {
  const { startFrame, endFrame } = span;
  const shiftFrames = voice.offsetFrames - voice.startFrame;
  const { left, right } = loopSlice(loop, startFrame + shiftFrames, endFrame + shiftFrames);
  const indexOf = (frame: number): number => clamp(frame, startFrame, endFrame) - startFrame;
  const [entry, exit] = [indexOf(voice.startFrame), indexOf(voice.endFrame)];
  const risen = indexOf(voice.startFrame + voice.fadeInFrames);
  const falling = indexOf(voice.endFrame - FADE_OUT_FRAMES);

  for (const samples of [left, right]) {
    samples.fill(0, 0, entry).fill(0, exit);
    for (let at = entry; at < risen; at += 1) samples[at] *= edgeGain(voice, startFrame + at);
    for (let at = falling; at < exit; at += 1) samples[at] *= edgeGain(voice, startFrame + at);
  }
  return { left, right };
}

function sumAudio(voices: LoadedVoice[], span: FrameSpan): StereoAudio {
  const played = voices.flatMap((voice) => (voice.audio ? play(voice.audio, voice, span) : []));
  const sumOf = (side: keyof StereoAudio): Float32Array =>
    addUp(
      played.map((audio) => audio[side]),
      span.endFrame - span.startFrame,
    );
  return { left: sumOf('left'), right: sumOf('right') };
}

function sumTriggers(voices: LoadedVoice[], span: FrameSpan): Float32Array {
  const played = voices.flatMap((voice) =>
    voice.trigger ? [play({ left: voice.trigger, right: voice.trigger }, voice, span).left] : [],
  );
  return addUp(played, span.endFrame - span.startFrame);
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
  for (let frame = 0; frame < frames; frame += 1) {
    const gain = 1 + duckAmount * trigger[frame];
    sumLeft[frame] += left[frame] * gain;
    sumRight[frame] += right[frame] * gain;
  }
}

/** Columns that duck equally are added up first, and ducked as one. */
function mixBlock(voices: LoadedVoice[], span: FrameSpan): StereoAudio {
  const duckedBy = (amount: number): LoadedVoice[] =>
    voices.filter((voice) => voice.duckAmount === amount);

  const sum = sumAudio(duckedBy(0), span);
  const trigger = sumTriggers(voices, span);
  for (const amount of new Set(voices.map((voice) => voice.duckAmount))) {
    if (amount !== 0) addDucked(sum, sumAudio(duckedBy(amount), span), trigger, amount);
  }
  return sum;
}

export function* mixVoices(voices: LoadedVoice[], span: FrameSpan): Work<StereoAudio> {
  const mixed = createSilence(span.endFrame - span.startFrame);
  yield* inFrameBlocks(mixed.left.length, BLOCK_FRAMES, (start, end) => {
    const block = { startFrame: span.startFrame + start, endFrame: span.startFrame + end };
    const sounding = voices.filter((voice) => soundsIn(voice, block));
    const { left, right } = mixBlock(sounding, block);
    mixed.left.set(left, start);
    mixed.right.set(right, start);
  });
  return mixed;
}
