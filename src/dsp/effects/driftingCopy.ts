import { centsToRatio } from '@/src/dsp/cents';
import { fitToLoop, sway, type Curve } from '@/src/dsp/curve';
import { inStrides } from '@/src/dsp/frameBlocks';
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
}

/** Further than the read head ever strays past either end of the loop. */
const SEAM_SIDE_FRAMES = 4096;
/** The read head keeps one speed for this long. */
const STRIDE_FRAMES = 256;

/** The end of a loop and then its start, in which to read across the seam. */
function seamOf(loop: Float32Array): Float32Array {
  const seam = new Float32Array(2 * SEAM_SIDE_FRAMES);
  seam.set(loop.slice(-SEAM_SIDE_FRAMES));
  seam.set(loop.slice(0, SEAM_SIDE_FRAMES), SEAM_SIDE_FRAMES);
  return seam;
}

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

/** Adds a copy of another loop, whose pitch wanders and is back where it began at the end. */
export function addDriftingCopy(
  target: Float32Array,
  loop: Float32Array,
  { gain, drift, delaySeconds, slow, fast }: DriftingCopy,
): Work<void> {
  const seam = seamOf(loop);
  const slowAt = strayFrames(slow.hz, slow.cents * drift, loop.length / SAMPLE_RATE_HZ);
  const fastAt = strayFrames(fast.hz, fast.cents * drift, loop.length / SAMPLE_RATE_HZ);
  const delayFrames = delaySeconds * SAMPLE_RATE_HZ;
  const positionAt = (frame: number): number => {
    const seconds = frame / SAMPLE_RATE_HZ;
    return frame - delayFrames + slowAt(seconds) + fastAt(seconds);
  };

  let position = positionAt(0);
  return inStrides(loop.length, STRIDE_FRAMES, (start, end) => {
    const endPosition = positionAt(end);
    if (position >= 0 && endPosition + 1 < loop.length) {
      addStride(target, loop, start, end, position, endPosition, gain);
    } else {
      const shift = SEAM_SIDE_FRAMES - (position < 0 ? 0 : loop.length);
      addStride(target, seam, start, end, position + shift, endPosition + shift, gain);
    }
    position = endPosition;
  });
}
