import type { ClipContext } from '@/src/composer/clipContext';
import { duckEnvelope } from '@/src/audio/duckEnvelope';
import { decibelsToGain } from '@/src/dsp/decibels';
import { createSilence, type StereoAudio } from '@/src/dsp/stereoAudio';
import type { Category } from '@/src/music/categories';
import { barsToFrames } from '@/src/music/time';
import { DEFAULT_DUCK_DB } from '@/src/project/newProject';
import { renderScore } from '@/src/synth/renderScore';
import type { Score, VoiceName } from '@/src/synth/score';
import { runToEnd } from '@/src/work/work';
import { composeRow, type Compose } from '@/test/composing/composeRow';
import { scoreOf } from '@/test/composing/scoreOf';
import { dcOffset, loudestRmsDb, peakDb } from '@/test/measure/level';
import { seamJumpRatio, seamKinkRatio } from '@/test/measure/seam';
import { bandShare } from '@/test/measure/spectrum';

export interface MeasuredClip {
  category: Category;
  voice: VoiceName;
  spareFrames: number;
  peakDb: number;
  loudestRmsDb: number;
  dcOffset: number;
  seamRatio: number;
  shareUnder120Hz: number;
}

export interface MeasuredRow {
  clips: MeasuredClip[];
  /** With the sidechain off, and as a new project has it. */
  peaksDb: [plain: number, ducked: number];
}

const DUCKED: readonly Category[] = ['Bass', 'Pad'];
const DUCK_DEPTH = 1 - decibelsToGain(-DEFAULT_DUCK_DB);

function measureClip(score: Score, audio: StereoAudio): MeasuredClip {
  return {
    category: score.category,
    voice: score.sound.voice,
    spareFrames: audio.left.length - barsToFrames(score.bars, score),
    peakDb: peakDb(audio),
    loudestRmsDb: loudestRmsDb(audio),
    dcOffset: dcOffset(audio),
    seamRatio: Math.max(seamJumpRatio(audio), seamKinkRatio(audio)),
    shareUnder120Hz: bandShare(audio, 0, 120),
  };
}

function addLoop(mix: Float32Array, loop: Float32Array): void {
  for (let start = 0; start < mix.length; start += loop.length) {
    const frames = Math.min(loop.length, mix.length - start);
    for (let frame = 0; frame < frames; frame += 1) mix[start + frame] += loop[frame];
  }
}

function sumOf(loops: StereoAudio[], frames: number): StereoAudio {
  const mix = createSilence(frames);
  for (const { left, right } of loops) {
    addLoop(mix.left, left);
    addLoop(mix.right, right);
  }
  return mix;
}

function mixPeakDb(
  steady: StereoAudio,
  ducked: StereoAudio,
  duck: Float32Array,
  depth: number,
): number {
  const mix = createSilence(duck.length);
  for (let frame = 0; frame < duck.length; frame += 1) {
    const gain = 1 - depth * duck[frame];
    mix.left[frame] = steady.left[frame] + gain * ducked.left[frame];
    mix.right[frame] = steady.right[frame] + gain * ducked.right[frame];
  }
  return peakDb(mix);
}

/** Composes a row, renders it, and measures its clips and their sum. */
export async function measureRow(
  compose: Compose,
  fields: Partial<ClipContext>,
  seed: number,
): Promise<MeasuredRow> {
  const row = await composeRow(compose, fields, seed);
  const scores = Object.values(row).map((clip, column) => scoreOf(clip, seed + column));
  const loops = scores.map((score) => runToEnd(renderScore(score)));

  const frames = Math.max(...loops.map(({ left }) => left.length));
  const duckedLoops = loops.filter((_, column) => DUCKED.includes(scores[column].category));
  const steadyLoops = loops.filter((loop) => !duckedLoops.includes(loop));
  const [steady, ducked] = [sumOf(steadyLoops, frames), sumOf(duckedLoops, frames)];
  const duck = new Float32Array(frames);
  addLoop(duck, runToEnd(duckEnvelope(loops[0])));

  return {
    clips: scores.map((score, column) => measureClip(score, loops[column])),
    peaksDb: [mixPeakDb(steady, ducked, duck, 0), mixPeakDb(steady, ducked, duck, DUCK_DEPTH)],
  };
}
