/** The live graph's arithmetic, on arrays, as far as the master gain. */
import { edgeGain, FADE_OUT_FRAMES } from '@/src/audio/edgeFades';
import { panGains, type Mix } from '@/src/audio/mixRules';
import type { ClipLoop } from '@/src/audio/prepareLoop';
import { decibelsToGain } from '@/src/dsp/decibels';
import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { loopSlice } from '@/src/dsp/loopSlice';
import { createSilence, type StereoAudio } from '@/src/dsp/stereoAudio';
import type { SongVoice } from '@/src/playback/songVoices';
import type { Work } from '@/src/work/work';

import { weightedSum, type Term } from './weightedSum';

const BLOCK_FRAMES = 2048;

export type LoadedVoice = SongVoice & ClipLoop;

export interface FrameSpan {
  startFrame: number;
  endFrame: number;
}

export function soundsIn(voice: FrameSpan, span: FrameSpan): boolean {
  return voice.startFrame < span.endFrame && voice.endFrame > span.startFrame;
}

/** A loop as a voice plays it during a span: in phase, and faded at the voice's edges. */
function play(
  loop: StereoAudio,
  voice: SongVoice,
  { startFrame, endFrame }: FrameSpan,
): StereoAudio {
  const shiftFrames = voice.offsetFrames - voice.startFrame;
  const { left, right } = loopSlice(loop, startFrame + shiftFrames, endFrame + shiftFrames);
  const isClearOfEdges =
    startFrame >= voice.startFrame + voice.fadeInFrames &&
    endFrame <= voice.endFrame - FADE_OUT_FRAMES;
  if (isClearOfEdges) return { left, right };

  for (let frame = 0; frame < left.length; frame += 1) {
    const gain = edgeGain(voice, startFrame + frame);
    left[frame] *= gain;
    right[frame] *= gain;
  }
  return { left, right };
}

function sumVoices(voices: LoadedVoice[], mix: Mix, span: FrameSpan): StereoAudio {
  const toLeft: Term[] = [];
  const toRight: Term[] = [];
  for (const voice of voices) {
    const column = mix.columns[voice.clip.col];
    const gain = decibelsToGain(voice.clip.gainDb) * column.gain * mix.masterGain;
    const pan = panGains(column.pan);
    const { left, right } = play(voice.audio, voice, span);
    toLeft.push({ samples: left, gain: gain * pan.leftToLeft });
    toLeft.push({ samples: right, gain: gain * pan.rightToLeft });
    toRight.push({ samples: left, gain: gain * pan.leftToRight });
    toRight.push({ samples: right, gain: gain * pan.rightToRight });
  }
  const frames = span.endFrame - span.startFrame;
  return { left: weightedSum(toLeft, frames), right: weightedSum(toRight, frames) };
}

function sumTriggers(voices: LoadedVoice[], span: FrameSpan): Float32Array {
  const terms = voices.flatMap(({ trigger, ...voice }) =>
    trigger ? { samples: play({ left: trigger, right: trigger }, voice, span).left, gain: 1 } : [],
  );
  return terms.length === 1
    ? terms[0].samples
    : weightedSum(terms, span.endFrame - span.startFrame);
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
function mixBlock(voices: LoadedVoice[], mix: Mix, span: FrameSpan): StereoAudio {
  const duckAmountOf = (voice: LoadedVoice): number => mix.columns[voice.clip.col].duckAmount;
  const sumDuckedBy = (duckAmount: number): StereoAudio =>
    sumVoices(
      voices.filter((voice) => duckAmountOf(voice) === duckAmount),
      mix,
      span,
    );

  const sum = sumDuckedBy(0);
  const trigger = sumTriggers(voices, span);
  for (const duckAmount of new Set(voices.map(duckAmountOf))) {
    if (duckAmount !== 0) addDucked(sum, sumDuckedBy(duckAmount), trigger, duckAmount);
  }
  return sum;
}

export function* mixVoices(voices: LoadedVoice[], mix: Mix, span: FrameSpan): Work<StereoAudio> {
  const mixed = createSilence(span.endFrame - span.startFrame);
  yield* inFrameBlocks(mixed.left.length, BLOCK_FRAMES, (start, end) => {
    const block = { startFrame: span.startFrame + start, endFrame: span.startFrame + end };
    const sounding = voices.filter((voice) => soundsIn(voice, block));
    const { left, right } = mixBlock(sounding, mix, block);
    mixed.left.set(left, start);
    mixed.right.set(right, start);
  });
  return mixed;
}
