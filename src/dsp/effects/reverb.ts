/**
 * A feedback delay network: four damped delay lines, each fed a different mix of all four. The mix
 * turns slowly, which keeps a long tail from ringing like metal.
 */
import { decayShare, DIED_AWAY, fitToLoop, sway } from '@/src/dsp/curve';
import { advance, createDelayLine, type DelayLine } from '@/src/dsp/delayLine';
import { BLOCK_FRAMES } from '@/src/dsp/frameBlocks';
import { viewOf } from '@/src/dsp/viewOf';
import { clamp } from '@/src/music/numbers';
import { average } from '@/src/music/statistics';

import { createDiffuser } from './diffuser';
import { HALF_RATE_HZ, smoothingFor, type SendEffect } from './halfRate';

export interface Reverb {
  /** The time to fall 60 dB. */
  seconds: number;
  /** The reverb's level against a steady source's, whatever its length. */
  gain: number;
}

interface Line extends DelayLine {
  /** What is left of a sound after one trip along the line. */
  gain: number;
  damped: number;
}

/** The lines of a hall that rings for HALL_SECONDS. Other rooms scale them. */
const HALL_LINE_SECONDS = [0.0511, 0.0677, 0.0859, 0.1093];
const HALL_SECONDS = 2;
const SMALLEST_ROOM = 0.4;
const LARGEST_ROOM = 2;
const DAMPING_HZ = 6500;
const DAMPING = smoothingFor(DAMPING_HZ);
const TURN_HZ = 0.37;
const TURN_RADIANS = 0.5;
const FRAMES_PER_TURN_STEP = BLOCK_FRAMES / 16;
/** A side in step with the source and the mid would add to them on the left, and lean that way. */
const SIDE_LAG_FRAMES = 0.01 * HALF_RATE_HZ;
/** The tail is followed until it is 45 dB under its source, and for at least this share of its time. */
const FAINTEST_GAIN = 0.0056;
const SHORTEST_TAIL = 0.4;
const BUILD_UP_SECONDS = 0.15;

export function reverbTailSeconds({ seconds, gain }: Reverb): number {
  return BUILD_UP_SECONDS + seconds * Math.max(SHORTEST_TAIL, decayShare(gain, FAINTEST_GAIN));
}

function createLines(decaySeconds: number): Line[] {
  const size = clamp(Math.sqrt(decaySeconds / HALL_SECONDS), SMALLEST_ROOM, LARGEST_ROOM);
  return HALL_LINE_SECONDS.map((seconds) => ({
    ...createDelayLine(BLOCK_FRAMES, Math.round(seconds * size * HALF_RATE_HZ)),
    gain: DIED_AWAY ** ((seconds * size) / decaySeconds),
    damped: 0,
  }));
}

function circulate(
  lines: Line[],
  input: Float32Array,
  start: number,
  end: number,
  radians: number,
): void {
  const { written: written1, delayed: delayed1 } = lines[0];
  const { written: written2, delayed: delayed2 } = lines[1];
  const { written: written3, delayed: delayed3 } = lines[2];
  const { written: written4, delayed: delayed4 } = lines[3];
  // Two lines are damped and two are turned; the mixing shares both among all four. The factors of
  // a half and its root make up for the sums and differences, so that the mix adds no energy.
  const kept = 1 - DAMPING;
  const gain1 = (lines[0].gain * DAMPING) / 2;
  const gain2 = (lines[1].gain * DAMPING) / 2;
  const turnedGain = Math.sqrt((lines[2].gain * lines[3].gain) / 2);
  const cosine = Math.cos(radians) * turnedGain;
  const sine = Math.sin(radians) * turnedGain;
  let first = lines[0].damped;
  let second = lines[1].damped;
  for (let frame = start; frame < end; frame++) {
    first = first * kept + gain1 * delayed1[frame];
    second = second * kept + gain2 * delayed2[frame];
    const third = delayed3[frame];
    const fourth = delayed4[frame];
    const sum = first + (second + input[frame]);
    const difference = first - second;
    const along = third * cosine + fourth * sine;
    const across = third * sine - fourth * cosine;
    written1[frame] = sum + along;
    written2[frame] = difference + across;
    written3[frame] = sum - along;
    written4[frame] = difference - across;
  }
  lines[0].damped = first;
  lines[1].damped = second;
}

/** Overwrites each block of `wet`. */
export function createReverb({ seconds, gain }: Reverb, loopSeconds: number): SendEffect {
  const lines = createLines(seconds);
  const keptPerTrip = average(lines.map((line) => line.gain ** 2));
  const diffuse = createDiffuser(gain * Math.sqrt(1 - keptPerTrip));
  const turnAt = sway(fitToLoop(TURN_HZ, loopSeconds));
  const sideEndFrame = lines[0].delayed.length - SIDE_LAG_FRAMES;
  const sideTap = viewOf(lines[0].delayed, sideEndFrame - BLOCK_FRAMES, sideEndFrame);
  let playedFrames = 0;

  return (send, wet) => {
    const input = diffuse(send);
    for (let start = 0; start < BLOCK_FRAMES; start += FRAMES_PER_TURN_STEP) {
      const radians = Math.PI / 4 + TURN_RADIANS * turnAt(playedFrames / HALF_RATE_HZ);
      circulate(lines, input, start, start + FRAMES_PER_TURN_STEP, radians);
      playedFrames += FRAMES_PER_TURN_STEP;
    }
    wet.side.set(sideTap);
    wet.mid.set(lines[1].written);
    lines.forEach(advance);
  };
}
