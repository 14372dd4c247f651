import { decibelsToGain } from '@/src/dsp/decibels';
import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { clamp, wrap } from '@/src/music/numbers';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

/** The detector takes one reading a millisecond, which is plenty for the low band. */
const READINGS_PER_SECOND = 1000;
const FRAMES_PER_READING = SAMPLE_RATE_HZ / READINGS_PER_SECOND;
const READINGS_PER_BLOCK = 500;

const ATTACK_MS = 5;
const RELEASE_MS = 150;
/** Half a cycle of the lowest kick, so that the duck does not flutter with the wave. */
const HOLD_MS = 12;
/** By now a kick has swept down into the low band, and the thump of any other hit has passed. */
const BODY_DELAY_MS = 10;

const LOW_BAND_HZ = 120;
const FOURTH_ORDER_BUTTERWORTH_QS = [0.5412, 1.3066];

/** A hit this strong beside the clip's strongest ducks fully, and one half as strong not at all. */
const FULL_DUCK_SHARE = 0.45;
/** Keeps the little that hats and snares have in the low band from counting as a kick. */
const QUIETEST_KICK = decibelsToGain(-24);

function averageInto(readings: Float32Array, drums: StereoAudio, start: number, end: number): void {
  const { left, right } = drums;
  for (let reading = start; reading < end; reading += 1) {
    const endFrame = Math.min(left.length, (reading + 1) * FRAMES_PER_READING);
    let sum = 0;
    for (let frame = reading * FRAMES_PER_READING; frame < endFrame; frame += 1) {
      sum += left[frame] + right[frame];
    }
    readings[reading] = sum / (2 * FRAMES_PER_READING);
  }
}

/** Goes round the loop twice, so that the state at its end carries into its start. */
function* aroundLoop(input: Float32Array, step: (value: number) => number): Work<Float32Array> {
  const output = new Float32Array(input.length);
  yield* inFrameBlocks(2 * input.length, 4 * READINGS_PER_BLOCK, (start, end) => {
    for (let index = start; index < end; index += 1) {
      output[index % input.length] = step(input[index % input.length]);
    }
  });
  return output;
}

/** A two-pole state-variable low-pass. */
function createLowPass(quality: number): (value: number) => number {
  const tuning = Math.tan((Math.PI * LOW_BAND_HZ) / READINGS_PER_SECOND);
  const scale = 1 / (1 + tuning * (tuning + 1 / quality));
  let bandState = 0;
  let lowState = 0;
  return (value) => {
    const band = scale * (bandState + tuning * (value - lowState));
    const low = lowState + tuning * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    return low;
  };
}

/** A hit counts from its very start, but only for as much as its body then has in the low band. */
function* kickLevels(hits: Float32Array, lowBand: Float32Array): Work<Float32Array> {
  const levels = new Float32Array(hits.length);
  yield* inFrameBlocks(hits.length, READINGS_PER_BLOCK, (start, end) => {
    for (let reading = start; reading < end; reading += 1) {
      let body = 0;
      for (let aheadMs = BODY_DELAY_MS; aheadMs < BODY_DELAY_MS + HOLD_MS; aheadMs += 1) {
        body = Math.max(body, Math.abs(lowBand[(reading + aheadMs) % hits.length]));
      }
      levels[reading] = Math.min(body, Math.abs(hits[reading]));
    }
  });
  return levels;
}

function createFollower(fullDuckLevel: number): (level: number) => number {
  let target = 0;
  let heldMs = 0;
  let envelope = 0;
  return (level) => {
    const strength = clamp((2 * level) / fullDuckLevel - 1, 0, 1);
    heldMs = strength >= target ? 0 : heldMs + 1;
    if (heldMs === 0 || heldMs > HOLD_MS) target = strength;
    envelope = clamp(target, envelope - 1 / RELEASE_MS, envelope + 1 / ATTACK_MS);
    return envelope;
  };
}

function spreadInto(
  envelope: Float32Array,
  readings: Float32Array,
  start: number,
  end: number,
): void {
  for (let reading = start; reading < end; reading += 1) {
    const from = readings[wrap(reading - 1, readings.length)];
    const to = readings[reading];
    if (from === 0 && to === 0) continue;
    const slope = (to - from) / FRAMES_PER_READING;
    const firstFrame = reading * FRAMES_PER_READING;
    const frames = Math.min(FRAMES_PER_READING, envelope.length - firstFrame);
    for (let frame = 0; frame < frames; frame += 1) {
      envelope[firstFrame + frame] = from + slope * frame;
    }
  }
}

/** The sidechain's trigger for a drum loop, frame for frame: 1 on a kick and 0 between kicks. */
export function* duckEnvelope(drums: StereoAudio): Work<Float32Array> {
  const envelope = new Float32Array(drums.left.length);
  const averages = new Float32Array(Math.ceil(envelope.length / FRAMES_PER_READING));
  yield* inFrameBlocks(averages.length, READINGS_PER_BLOCK, (start, end) =>
    averageInto(averages, drums, start, end),
  );

  let lowBand: Float32Array = averages;
  for (const quality of FOURTH_ORDER_BUTTERWORTH_QS) {
    lowBand = yield* aroundLoop(lowBand, createLowPass(quality));
  }
  const levels = yield* kickLevels(averages, lowBand);
  const strongest = levels.reduce((peak, level) => Math.max(peak, level), 0);
  const fullDuckLevel = Math.max(QUIETEST_KICK, strongest * FULL_DUCK_SHARE);
  const readings = yield* aroundLoop(levels, createFollower(fullDuckLevel));

  yield* inFrameBlocks(readings.length, READINGS_PER_BLOCK, (start, end) =>
    spreadInto(envelope, readings, start, end),
  );
  return envelope;
}
