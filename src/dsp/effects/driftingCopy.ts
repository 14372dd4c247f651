import { centsToRatio } from '@/src/dsp/cents';
import { fitToLoop, sway, type Curve } from '@/src/dsp/curve';
import { inStrides } from '@/src/dsp/frameBlocks';
import { isSilent } from '@/src/dsp/shaping/probe';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

/** A sway in pitch, of this many cents each way. */
interface Drift {
  hz: number;
  cents: number;
}

interface DriftingCopy {
  gain: number;
  delaySeconds: number;
  slow: Drift;
  fast: Drift;
}

/** How much of the loop is repeated at each end, so that a read never has to wrap. */
const MARGIN_FRAMES = 4096;
/** The read head keeps one speed for this long. */
const STRIDE_FRAMES = 256;

function withMargins(loop: Float32Array): Float32Array {
  const padded = new Float32Array(loop.length + 2 * MARGIN_FRAMES);
  padded.set(loop.subarray(-MARGIN_FRAMES));
  padded.set(loop, MARGIN_FRAMES);
  padded.set(loop.subarray(0, MARGIN_FRAMES), MARGIN_FRAMES + loop.length);
  return padded;
}

/** How far the read head must stray to bend the pitch that much. */
function strayFrames({ hz, cents }: Drift, loopSeconds: number): Curve {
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
  const speed = (toPosition - fromPosition) / (end - start);
  const drift = speed - 1;
  const isEmpty = isSilent(target, start, end);
  for (let frame = start; frame < end;) {
    const position = fromPosition + (frame - start) * speed;
    let index = position | 0;
    let share = position - index;
    const room = drift < 0 ? share : 1 - share;
    // Until the read head drifts past a sample, each frame needs only one new one.
    const runEnd = Math.min(end, frame + 1 + Math.floor(room / Math.abs(drift)));
    for (let before = gain * source[index]; frame < runEnd; frame++, share += drift) {
      const after = gain * source[++index];
      const sample = before + share * (after - before);
      target[frame] = isEmpty ? sample : sample + target[frame];
      before = after;
    }
  }
}

/** Adds a copy of a loop whose pitch wanders, and is back where it began when the loop ends. */
export function addDriftingCopy(
  target: Float32Array,
  loop: Float32Array,
  { gain, delaySeconds, slow, fast }: DriftingCopy,
): Work<void> {
  const source = withMargins(loop);
  const slowAt = strayFrames(slow, loop.length / SAMPLE_RATE_HZ);
  const fastAt = strayFrames(fast, loop.length / SAMPLE_RATE_HZ);
  const leadFrames = MARGIN_FRAMES - delaySeconds * SAMPLE_RATE_HZ;
  const positionAt = (frame: number): number => {
    const seconds = frame / SAMPLE_RATE_HZ;
    return frame + leadFrames + slowAt(seconds) + fastAt(seconds);
  };

  let position = positionAt(0);
  return inStrides(loop.length, STRIDE_FRAMES, (start, end) => {
    const endPosition = positionAt(end);
    if (!isSilent(source, Math.floor(position), Math.ceil(endPosition))) {
      addStride(target, source, start, end, position, endPosition, gain);
    }
    position = endPosition;
  });
}
