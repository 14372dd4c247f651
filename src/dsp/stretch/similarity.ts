/** How alike two passages of the same audio are, judged from a scattering of their samples. */
import type { StereoAudio } from '../stereoAudio';

export interface Passage {
  startFrame: number;
  frames: number;
}

/** Multiples of this spread evenly over a passage, and fall in step with no pitch. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const CORRELATION_PROBES = 64;
const COARSE_STEP_FRAMES = 12;
const FIRST_ROUND_PROBES = 2;
const PROBE_GROWTH_PER_ROUND = 1.5;

export function scatter(index: number, frames: number): number {
  return (((index * GOLDEN_RATIO) % 1) * frames) | 0;
}

/** From 1 for the same waveform, through 0 for unrelated ones or silence, to −1 for opposites. */
export function correlation(
  { left, right }: StereoAudio,
  { startFrame, frames }: Passage,
  otherStartFrame: number,
): number {
  let product = 0;
  let energy = 0;
  let otherEnergy = 0;
  for (let probe = 0; probe < CORRELATION_PROBES; probe += 1) {
    const channel = probe % 2 === 0 ? left : right;
    const offset = scatter(probe, frames);
    const sample = channel[startFrame + offset];
    const other = channel[otherStartFrame + offset];
    product += sample * other;
    energy += sample * sample;
    otherEnergy += other * other;
  }
  return product === 0 ? 0 : product / Math.sqrt(energy * otherEnergy);
}

/** Possible starts of a matching passage, each with its squared error so far. */
interface Field {
  starts: number[];
  errors: number[];
}

/** Compares one more sample of each channel, each at its own place in the passage. */
function addProbe(
  { left, right }: StereoAudio,
  passage: Passage,
  probe: number,
  field: Field,
): void {
  const { starts, errors } = field;
  const leftOffset = scatter(2 * probe, passage.frames);
  const rightOffset = scatter(2 * probe + 1, passage.frames);
  const wantedLeft = left[passage.startFrame + leftOffset];
  const wantedRight = right[passage.startFrame + rightOffset];
  for (let index = starts.length - 1; index >= 0; index -= 1) {
    const start = starts[index];
    const leftError = left[start + leftOffset] - wantedLeft;
    const rightError = right[start + rightOffset] - wantedRight;
    errors[index] += leftError * leftError + rightError * rightError;
  }
}

function betterThanAverage({ starts, errors }: Field): Field {
  let total = 0;
  for (let index = 0; index < errors.length; index += 1) total += errors[index];
  const average = total / errors.length;
  const better: Field = { starts: [], errors: [] };
  for (let index = 0; index < errors.length; index += 1) {
    if (errors[index] >= average) continue;
    better.starts.push(starts[index]);
    better.errors.push(errors[index]);
  }
  return better;
}

/** A knock-out: each round drops the worse half and looks more closely at the rest. */
function closestOf(audio: StereoAudio, passage: Passage, starts: number[]): number {
  let field: Field = { starts, errors: new Array<number>(starts.length).fill(0) };
  let probe = 0;
  for (
    let roundProbes = FIRST_ROUND_PROBES;
    field.starts.length > 1;
    roundProbes *= PROBE_GROWTH_PER_ROUND
  ) {
    for (const endProbe = probe + roundProbes; probe < endProbe; probe += 1) {
      addProbe(audio, passage, probe, field);
    }
    const better = betterThanAverage(field);
    const isTie = better.starts.length === 0 || better.starts.length === field.starts.length;
    if (isTie) break;
    field = better;
  }
  return field.starts[0];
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
