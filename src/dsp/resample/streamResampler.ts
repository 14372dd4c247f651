import { SAMPLE_RATE_HZ } from '@/src/music/time';
import { runToEnd, type Work } from '@/src/work/work';

import { createSilence, type StereoAudio } from '../stereoAudio';
import { viewOf } from '../viewOf';
import { brighten, SETTLING_FRAMES, type Brightening } from './brighten';
import { createInterpolator, INTERPOLATION_TAPS } from './interpolate';

/** Takes audio from the clips' rate to a CD's, in blocks of any size and with no delay. */
interface StreamResampler {
  /** Returns as much as can be worked out so far. The block is left as it is. */
  push(block: StereoAudio): Work<StereoAudio>;
  /** Returns the last few frames, which bring the total to `framesAtRate`. */
  finish(): Work<StereoAudio>;
}

export const CD_RATE_HZ = 44_100;

const SPEED = SAMPLE_RATE_HZ / CD_RATE_HZ;
/** 160 frames in make 147 out, so no position needs rounding. */
const PHASES = 147;
/** With the interpolator's bell: flat to 18 kHz, and 64 dB down from 22.5 kHz. */
const BRIGHTENING: Brightening = {
  feedforward: [1.5978471, 3.0559132, 1.4514703, -0.0698974],
  feedback: [2.1793481, 1.9483527, 0.781878, 0.1257544],
};
const MARGIN_FRAMES = SETTLING_FRAMES + INTERPOLATION_TAPS;
const SCAN_BLOCK_FRAMES = 16_384;

/** How many frames at another rate last as long as these at the clips' own. */
export function framesAtRate(frames: number, rateHz: number): number {
  return Math.round((frames * rateHz) / SAMPLE_RATE_HZ);
}

function hasSound(samples: Float32Array): boolean {
  const frames = samples.length;
  for (let frame = 0; frame < frames; frame += 1) if (samples[frame] !== 0) return true;
  return false;
}

/** Stems rest for bars at a time. Where there is sound, this stops at the first sample. */
function* isSilent({ left, right }: StereoAudio): Work<boolean> {
  for (let start = 0; start < left.length; start += SCAN_BLOCK_FRAMES) {
    const end = start + SCAN_BLOCK_FRAMES;
    if (hasSound(viewOf(left, start, end)) || hasSound(viewOf(right, start, end))) return false;
    yield;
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

export function createStreamResampler(): StreamResampler {
  const interpolate = runToEnd(createInterpolator(PHASES));
  // The input that is still needed, which at first is the silence before frame 0.
  let waiting = createSilence(MARGIN_FRAMES);
  let waitingStartFrame = -MARGIN_FRAMES;
  let framesIn = 0;
  let framesOut = 0;

  /** Adds a block to the input, and makes the output up to `endFrame`. */
  function* convert(block: StereoAudio, endFrame: number): Work<StereoAudio> {
    const input = join(waiting, block);
    const firstPosition = framesOut * SPEED - waitingStartFrame;
    const frames = endFrame - framesOut;
    const usedFrames = Math.floor(endFrame * SPEED) - MARGIN_FRAMES - waitingStartFrame;
    waiting = { left: input.left.slice(usedFrames), right: input.right.slice(usedFrames) };
    waitingStartFrame += usedFrames;
    framesOut = endFrame;

    if (yield* isSilent(input)) return createSilence(frames);
    yield* brighten(input, BRIGHTENING);
    return yield* interpolate(input, { firstPosition, speed: SPEED, frames });
  }

  return {
    *push(block) {
      framesIn += block.left.length;
      return yield* convert(block, Math.max(0, Math.floor((framesIn - MARGIN_FRAMES) / SPEED)));
    },
    *finish() {
      return yield* convert(createSilence(MARGIN_FRAMES), framesAtRate(framesIn, CD_RATE_HZ));
    },
  };
}
