import type { StereoAudio } from '../stereoAudio';
import { viewOf } from '../viewOf';
import { correlation } from './similarity';

/** A crossfade from one place in the source to another: back to repeat, forward to skip. */
export interface Splice {
  fromFrame: number;
  toFrame: number;
  fadeFrames: number;
}

/** Passages more opposed than this cancel so deeply that no gain should try to make it up. */
export const LOWEST_CORRELATION = -0.3;

/** The gains are worked out at the ends of this many straight ramps. */
const RAMPS_PER_FADE = 16;

interface Gains {
  fading: number;
  rising: number;
}

/** Keeps the level steady: equal gain for matching passages, equal power for unrelated ones. */
function gainsAt(progress: number, likeness: number): Gains {
  const rising = Math.sin((Math.PI / 2) * progress) ** 2;
  const fading = 1 - rising;
  const level = Math.sqrt(fading * fading + rising * rising + 2 * likeness * fading * rising);
  return { fading: fading / level, rising: rising / level };
}

function channelsFrom({ left, right }: StereoAudio, startFrame: number): Float32Array[] {
  return [viewOf(left, startFrame), viewOf(right, startFrame)];
}

export function renderSplice(
  source: StereoAudio,
  { fromFrame, toFrame, fadeFrames }: Splice,
  output: StereoAudio,
  outputFrame: number,
): void {
  const outgoing = { startFrame: fromFrame, frames: fadeFrames };
  const likeness = Math.max(LOWEST_CORRELATION, correlation(source, outgoing, toFrame));
  const [fromLeft, fromRight] = channelsFrom(source, fromFrame);
  const [toLeft, toRight] = channelsFrom(source, toFrame);
  const [outputLeft, outputRight] = channelsFrom(output, outputFrame);
  let frame = 0;
  let fading = 1;
  let rising = 0;
  for (let ramp = 1; ramp <= RAMPS_PER_FADE; ramp += 1) {
    const endFrame = Math.round((fadeFrames * ramp) / RAMPS_PER_FADE);
    const target = gainsAt(ramp / RAMPS_PER_FADE, likeness);
    const fadingStep = (target.fading - fading) / (endFrame - frame);
    const risingStep = (target.rising - rising) / (endFrame - frame);
    for (; frame < endFrame; frame++) {
      fading += fadingStep;
      rising += risingStep;
      outputLeft[frame] = fading * fromLeft[frame] + rising * toLeft[frame];
      outputRight[frame] = fading * fromRight[frame] + rising * toRight[frame];
    }
  }
}
