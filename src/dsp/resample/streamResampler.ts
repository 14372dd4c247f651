import type { Work } from '@/src/work/work';

import { createSilence, type StereoAudio } from '../stereoAudio';
import { designSincFilter } from './sincFilter';

/** Changes the sample rate of audio that arrives in blocks of any size, with no delay. */
export interface StreamResampler {
  /** Returns as much as can be worked out so far. The block is copied and may be reused. */
  push(block: StereoAudio): Work<StereoAudio>;
  /** Returns the last few frames, which bring the total to `resampledFrames`. */
  finish(): Work<StereoAudio>;
}

/** The shortest time that is whole frames at both rates: 160 and 147, from 48 to 44.1 kHz. */
interface Period {
  framesIn: number;
  framesOut: number;
}

/** Eight of the taps that make one frame of a period, and the first input frame that they weigh. */
interface Pass {
  taps: number[];
  frameIn: number;
  frameOut: number;
}

const TAPS_PER_PASS = 8;
/** Few enough that their samples stay in the processor's cache from one pass to the next. */
const PERIODS_PER_BATCH = 48;
const PASSES_PER_YIELD = 32;

export function resampledFrames(frames: number, fromHz: number, toHz: number): number {
  return Math.round((frames * toHz) / fromHz);
}

function periodOf(fromHz: number, toHz: number): Period {
  let framesIn = 1;
  while ((framesIn * toHz) % fromHz !== 0) framesIn += 1;
  return { framesIn, framesOut: resampledFrames(framesIn, fromHz, toHz) };
}

function planPasses(period: Period, tapsAt: (fraction: number) => Float32Array): Pass[] {
  const passes: Pass[] = [];
  for (let frameOut = 0; frameOut < period.framesOut; frameOut += 1) {
    const position = (frameOut * period.framesIn) / period.framesOut;
    const allTaps = Array.from(tapsAt(position % 1));
    for (let firstTap = 0; firstTap < allTaps.length; firstTap += TAPS_PER_PASS) {
      const taps = allTaps.slice(firstTap, firstTap + TAPS_PER_PASS);
      passes.push({ taps, frameIn: Math.floor(position) + firstTap, frameOut });
    }
  }
  return passes;
}

/**
 * Adds a pass to its frame of every period. Going in this order keeps the taps in variables:
 * without a JIT, reading them from an array costs more than multiplying by them.
 */
function addPass(input: StereoAudio, output: StereoAudio, period: Period, pass: Pass): void {
  const { left, right } = input;
  const { left: leftOut, right: rightOut } = output;
  const { framesIn, framesOut } = period;
  const [tap0, tap1, tap2, tap3, tap4, tap5, tap6, tap7] = pass.taps;
  const end = leftOut.length;
  for (let at = pass.frameIn, to = pass.frameOut; to < end; at += framesIn, to += framesOut) {
    leftOut[to] +=
      tap0 * left[at] +
      tap1 * left[at + 1] +
      tap2 * left[at + 2] +
      tap3 * left[at + 3] +
      tap4 * left[at + 4] +
      tap5 * left[at + 5] +
      tap6 * left[at + 6] +
      tap7 * left[at + 7];
    rightOut[to] +=
      tap0 * right[at] +
      tap1 * right[at + 1] +
      tap2 * right[at + 2] +
      tap3 * right[at + 3] +
      tap4 * right[at + 4] +
      tap5 * right[at + 5] +
      tap6 * right[at + 6] +
      tap7 * right[at + 7];
  }
}

/** Stems rest for bars at a time. Where there is sound, this stops at the first sample. */
function isSilent({ left, right }: StereoAudio): boolean {
  const frames = left.length;
  for (let frame = 0; frame < frames; frame += 1) {
    if (left[frame] !== 0 || right[frame] !== 0) return false;
  }
  return true;
}

function join(first: StereoAudio, second: StereoAudio): StereoAudio {
  const joined = createSilence(first.left.length + second.left.length);
  for (const side of ['left', 'right'] as const) {
    joined[side].set(first[side]);
    joined[side].set(second[side], first[side].length);
  }
  return joined;
}

function part({ left, right }: StereoAudio, startFrame: number, endFrame?: number): StereoAudio {
  return { left: left.subarray(startFrame, endFrame), right: right.subarray(startFrame, endFrame) };
}

export function createStreamResampler(fromHz: number, toHz: number): StreamResampler {
  const period = periodOf(fromHz, toHz);
  const { reachFrames, tapsAt } = designSincFilter(fromHz / toHz, TAPS_PER_PASS);
  const passes = planPasses(period, tapsAt);
  const filterFrames = 2 * reachFrames;
  // What the filter finds before the first frame.
  let waiting = createSilence(reachFrames - 1);
  let totalFramesIn = 0;
  let totalFramesOut = 0;

  function* convertBatch(input: StereoAudio, output: StereoAudio): Work<void> {
    if (isSilent(input)) return yield;
    for (let index = 0; index < passes.length; index += 1) {
      addPass(input, output, period, passes[index]);
      if (index % PASSES_PER_YIELD === 0) yield;
    }
  }

  function* convertWholePeriods(block: StereoAudio): Work<StereoAudio> {
    const input = join(waiting, block);
    const periods = Math.max(0, Math.floor((input.left.length - filterFrames) / period.framesIn));
    const output = createSilence(periods * period.framesOut);
    waiting = part(input, periods * period.framesIn);
    totalFramesOut += output.left.length;
    for (let first = 0; first < periods; first += PERIODS_PER_BATCH) {
      const end = first + PERIODS_PER_BATCH;
      yield* convertBatch(
        part(input, first * period.framesIn, end * period.framesIn + filterFrames),
        part(output, first * period.framesOut, end * period.framesOut),
      );
    }
    return output;
  }

  return {
    *push(block) {
      totalFramesIn += block.left.length;
      return yield* convertWholePeriods(block);
    },
    *finish() {
      const owedFrames = resampledFrames(totalFramesIn, fromHz, toHz) - totalFramesOut;
      const flushed = yield* convertWholePeriods(createSilence(period.framesIn + filterFrames));
      return part(flushed, 0, owedFrames);
    },
  };
}
