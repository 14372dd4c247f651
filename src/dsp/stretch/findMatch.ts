import type { StereoAudio } from '../stereoAudio';
import { scatter, type Passage } from './similarity';

const COARSE_STEP_FRAMES = 12;
const SAMPLES_PER_PROBE = 4;
const PROBE_GROWTH_PER_ROUND = 1.5;
/** Enough to halve any field down to one. In a dying tail a round drops only a few, and would go on. */
const MAX_ROUNDS = 10;

/** Possible starts of a matching passage, each with its squared error so far. */
interface Field {
  starts: number[];
  errors: number[];
}

/** Compares two more samples of each channel, each at its own place in the passage. */
function addProbe(
  { left, right }: StereoAudio,
  { startFrame, frames }: Passage,
  probe: number,
  { starts, errors }: Field,
): void {
  const offset0 = scatter(SAMPLES_PER_PROBE * probe, frames);
  const offset1 = scatter(SAMPLES_PER_PROBE * probe + 1, frames);
  const offset2 = scatter(SAMPLES_PER_PROBE * probe + 2, frames);
  const offset3 = scatter(SAMPLES_PER_PROBE * probe + 3, frames);
  const wanted0 = left[startFrame + offset0];
  const wanted1 = right[startFrame + offset1];
  const wanted2 = left[startFrame + offset2];
  const wanted3 = right[startFrame + offset3];
  const count = starts.length;
  for (let index = 0; index < count; index++) {
    const start = starts[index];
    const error0 = wanted0 - left[start + offset0];
    const error1 = wanted1 - right[start + offset1];
    const error2 = wanted2 - left[start + offset2];
    const error3 = wanted3 - right[start + offset3];
    errors[index] += error0 * error0 + error1 * error1 + error2 * error2 + error3 * error3;
  }
}

/** Drops all but the starts that are better than average. False if none stands out to be dropped. */
function knockOut({ starts, errors }: Field): boolean {
  const count = starts.length;
  let total = 0;
  for (let index = 0; index < count; index++) total += errors[index];
  const average = total / count;
  let kept = 0;
  for (let index = 0; index < count; index++) {
    const error = errors[index];
    if (error >= average) continue;
    starts[kept] = starts[index];
    errors[kept++] = error;
  }
  if (kept === 0 || kept === count) return false;
  starts.length = kept;
  errors.length = kept;
  return true;
}

/** A knock-out: each round drops the worse half and looks more closely at the rest. */
function closestOf(audio: StereoAudio, passage: Passage, starts: number[]): number {
  const field: Field = { starts, errors: new Array<number>(starts.length).fill(0) };
  let probe = 0;
  let endProbe = 0;
  for (let round = 0; round < MAX_ROUNDS && starts.length > 1; round += 1) {
    endProbe += PROBE_GROWTH_PER_ROUND ** round;
    for (; probe < endProbe; probe += 1) addProbe(audio, passage, probe, field);
    if (!knockOut(field)) break;
  }
  return starts[field.errors.indexOf(Math.min(...field.errors))];
}

function framesFromTo(firstFrame: number, lastFrame: number, stepFrames: number): number[] {
  const frames: number[] = [];
  for (let frame = firstFrame; frame <= lastFrame; frame += stepFrames) frames.push(frame);
  return frames;
}

/** The start, between two frames, of the passage whose waveform is most like this one's. */
export function findMatch(
  audio: StereoAudio,
  passage: Passage,
  firstFrame: number,
  lastFrame: number,
): number {
  const coarseStarts = framesFromTo(firstFrame, lastFrame, COARSE_STEP_FRAMES);
  const near = closestOf(audio, passage, coarseStarts);
  const fineStarts = framesFromTo(
    Math.max(firstFrame, near - COARSE_STEP_FRAMES / 2),
    Math.min(lastFrame, near + COARSE_STEP_FRAMES / 2),
    1,
  );
  return closestOf(audio, passage, fineStarts);
}
