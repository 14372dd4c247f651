import { centsToRatio } from '@/src/dsp/cents';
import { copyInto } from '@/src/dsp/copyInto';
import { fitToLoop, sway, type Curve } from '@/src/dsp/curve';
import { advance, createDelayLine } from '@/src/dsp/delayLine';
import { BLOCK_FRAMES, inFrameBlocks } from '@/src/dsp/frameBlocks';
import { isSilent } from '@/src/dsp/silence';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

/** A sway in pitch, of this many cents each way. */
interface Sway {
  hz: number;
  cents: number;
}

interface DriftingCopy {
  gain: number;
  /** Scales both sways. */
  drift: number;
  delaySeconds: number;
  slow: Sway;
  fast: Sway;
  /** Takes the place of what the target held. */
  replaces?: boolean;
}

/** Further than the read head ever strays from the frame that it writes. */
const MARGIN_FRAMES = 4096;
/** The read head keeps one speed for this long. */
const STRIDE_FRAMES = 256;

/** How far the read head must stray to bend the pitch that much. */
function strayFrames(hz: number, cents: number, loopSeconds: number): Curve {
  const fittedHz = fitToLoop(hz, loopSeconds);
  const depthFrames = ((centsToRatio(cents) - 1) * SAMPLE_RATE_HZ) / (2 * Math.PI * fittedHz);
  const swayAt = sway(fittedHz);
  return (seconds) => depthFrames * swayAt(seconds);
}

function addStride(
  target: Float32Array,
  source: Float32Array,
  start: number,
  end: number,
  fromPosition: number,
  toPosition: number,
  gain: number,
): void {
  if (isSilent(source, Math.floor(fromPosition), Math.ceil(toPosition))) return;
  const speed = (toPosition - fromPosition) / (end - start);
  const slip = speed - 1;
  const isEmpty = isSilent(target, start, end);
  for (let frame = start; frame < end;) {
    const position = fromPosition + (frame - start) * speed;
    let index = position | 0;
    let share = position - index;
    const room = slip < 0 ? share : 1 - share;
    // Until the read head slips past a sample, each frame needs only one new one.
    const runEnd = Math.min(end, frame + 1 + Math.floor(room / Math.abs(slip)));
    for (let before = gain * source[index]; frame < runEnd; frame++, share += slip) {
      const after = gain * source[++index];
      const sample = before + share * (after - before);
      target[frame] = isEmpty ? sample : sample + target[frame];
      before = after;
    }
  }
}

/** Adds a copy of a loop, even to itself, whose pitch wanders and ends the loop where it began. */
export function addDriftingCopy(
  target: Float32Array,
  loop: Float32Array,
  { gain, drift, delaySeconds, slow, fast, replaces }: DriftingCopy,
): Work<void> {
  const slowAt = strayFrames(slow.hz, slow.cents * drift, loop.length / SAMPLE_RATE_HZ);
  const fastAt = strayFrames(fast.hz, fast.cents * drift, loop.length / SAMPLE_RATE_HZ);
  const delayFrames = delaySeconds * SAMPLE_RATE_HZ;
  const positionAt = (frame: number): number => {
    const seconds = frame / SAMPLE_RATE_HZ;
    return frame - delayFrames + slowAt(seconds) + fastAt(seconds);
  };

  // The head reads a block and its margins as they were before anything was added to them.
  const original = createDelayLine(BLOCK_FRAMES, 2 * MARGIN_FRAMES);
  const opening = loop.slice(0, MARGIN_FRAMES);
  original.delayed.set(loop.slice(-MARGIN_FRAMES));
  original.delayed.set(opening, MARGIN_FRAMES);
  return inFrameBlocks(loop.length, BLOCK_FRAMES, (firstFrame, lastFrame) => {
    const aheadFrame = firstFrame + MARGIN_FRAMES;
    copyInto(original.written, loop, -aheadFrame);
    copyInto(original.written, opening, loop.length - aheadFrame);
    if (replaces) target.fill(0, firstFrame, lastFrame);

    const originFrame = firstFrame - MARGIN_FRAMES;
    let position = positionAt(firstFrame) - originFrame;
    for (let start = firstFrame; start < lastFrame; start += STRIDE_FRAMES) {
      const end = Math.min(lastFrame, start + STRIDE_FRAMES);
      const endPosition = positionAt(end) - originFrame;
      addStride(target, original.delayed, start, end, position, endPosition, gain);
      position = endPosition;
    }
    advance(original);
  });
}
