import type { ClipContext } from '@/src/composer/clipContext';
import { duckEnvelope } from '@/src/audio/duckEnvelope';
import { composeByRules } from '@/src/composer/composeByRules';
import { decibelsToGain } from '@/src/dsp/decibels';
import { createSilence, type StereoAudio } from '@/src/dsp/stereoAudio';
import type { Category } from '@/src/music/categories';
import { barsToFrames } from '@/src/music/time';
import { renderScore } from '@/src/synth/renderScore';
import type { Score, VoiceName } from '@/src/synth/score';
import { runToEnd } from '@/src/work/work';
import { composeRow } from '@/test/composing/composeRow';
import { scoreOf } from '@/test/composing/scoreOf';
import { dcOffset, loudestRmsDb, peakDb } from '@/test/measure/level';
import { seamJumpRatio, seamKinkRatio } from '@/test/measure/seam';
import { bandShare } from '@/test/measure/spectrum';

interface MeasuredClip {
  category: Category;
  voice: VoiceName;
  spareFrames: number;
  peakDb: number;
  loudestRmsDb: number;
  dcOffset: number;
  seamRatio: number;
  shareUnder120Hz: number;
}

interface MeasuredRow {
  clips: MeasuredClip[];
  /** With the sidechain off, and as a new project has it. */
  peaksDb: [plain: number, ducked: number];
}

const DUCKED: readonly Category[] = ['Bass', 'Pad'];
const DUCK_DEPTH = 1 - decibelsToGain(-6);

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

function addLoop(mix: Float32Array, loop: Float32Array, duck: Float32Array, depth: number): void {
  for (let frame = 0; frame < mix.length; frame += 1) {
    mix[frame] += loop[frame % loop.length] * (1 - depth * duck[frame % duck.length]);
  }
}

/** Composes a row by the rules, renders it, and measures its clips and their sum. */
export async function measureRow(fields: Partial<ClipContext>, seed: number): Promise<MeasuredRow> {
  const row = await composeRow(composeByRules, fields, seed);
  const scores = Object.values(row).map((clip, column) => scoreOf(clip, seed + column));
  const loops = scores.map((score) => runToEnd(renderScore(score)));
  const duck = runToEnd(duckEnvelope(loops[0]));

  function mixPeakDb(duckDepth: number): number {
    const mix = createSilence(Math.max(...loops.map(({ left }) => left.length)));
    loops.forEach(({ left, right }, column) => {
      const depth = DUCKED.includes(scores[column].category) ? duckDepth : 0;
      addLoop(mix.left, left, duck, depth);
      addLoop(mix.right, right, duck, depth);
    });
    return peakDb(mix);
  }

  return {
    clips: scores.map((score, column) => measureClip(score, loops[column])),
    peaksDb: [mixPeakDb(0), mixPeakDb(DUCK_DEPTH)],
  };
}
