/**
 * A feedback delay network: four damped delay lines, each fed a different mix of all four. The mix
 * turns slowly, which keeps a long tail from ringing like metal.
 */
import { DIED_AWAY, fitToLoop, sway } from '@/src/dsp/curve';
import { clamp } from '@/src/music/numbers';
import type { Work } from '@/src/work/work';

import { diffuse, DIFFUSION_SECONDS } from './diffuser';
import { HALF_RATE_HZ, smoothingFor } from './halfRate';
import type { MidSide } from './midSide';

export interface Reverb {
  /** The time to fall 60 dB. */
  seconds: number;
  /** The reverb's level against a steady source's, whatever its length. */
  gain: number;
}

interface Line {
  ring: Float32Array;
  /** What is left of a sound after one trip along the line. */
  gain: number;
  damped: number;
}

/** The lines of a hall that rings for HALL_SECONDS. Other rooms scale them. */
const HALL_LINE_SECONDS = [0.0511, 0.0677, 0.0859, 0.1093];
const HALL_SECONDS = 2;
const SMALLEST_ROOM = 0.4;
const LARGEST_ROOM = 2;
const DAMPING = smoothingFor(6500);
const TURN_HZ = 0.37;
const TURN_RADIANS = 0.5;
const FRAMES_PER_TURN_STEP = 256;
const STEPS_PER_YIELD = 20;
/** The tail is followed until it is 45 dB under its source, and for at least this share of its time. */
const FAINTEST_GAIN = 0.0056;
const SHORTEST_TAIL = 0.4;
const BUILD_UP_SECONDS = 0.15;

export function reverbTailSeconds({ seconds, gain }: Reverb): number {
  const audibleShare = Math.log(FAINTEST_GAIN / gain) / Math.log(DIED_AWAY);
  return BUILD_UP_SECONDS + seconds * Math.max(SHORTEST_TAIL, audibleShare);
}

function createLines(decaySeconds: number): Line[] {
  const size = clamp(Math.sqrt(decaySeconds / HALL_SECONDS), SMALLEST_ROOM, LARGEST_ROOM);
  return HALL_LINE_SECONDS.map((seconds) => ({
    ring: new Float32Array(Math.round(seconds * size * HALF_RATE_HZ)),
    gain: DIED_AWAY ** ((seconds * size) / decaySeconds),
    damped: 0,
  }));
}

/** Runs the network over a stretch in which no line's ring comes to its end. */
function circulate(
  lines: Line[],
  input: Float32Array,
  wet: Required<MidSide>,
  startFrame: number,
  radians: number,
): void {
  const [ring1, ring2, ring3, ring4] = lines.map(({ ring }) =>
    ring.subarray(startFrame % ring.length),
  );
  const mid = wet.mid.subarray(startFrame);
  const side = wet.side.subarray(startFrame);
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
  const frames = input.length;
  for (let frame = 0; frame < frames; frame++) {
    first = first * kept + ring1[frame] * gain1;
    second = second * kept + ring2[frame] * gain2;
    const third = ring3[frame];
    const fourth = ring4[frame];
    const sum = first + second + input[frame];
    const difference = first - second;
    const along = third * cosine + fourth * sine;
    const across = third * sine - fourth * cosine;
    side[frame] += ring1[frame] = sum + along;
    mid[frame] += ring2[frame] = difference + across;
    ring3[frame] = sum - along;
    ring4[frame] = difference - across;
  }
  lines[0].damped = first;
  lines[1].damped = second;
}

/** Adds the reverb of a half-rate send to `wet`. The send is used up. */
export function* addReverb(
  wet: Required<MidSide>,
  send: Float32Array,
  { seconds, gain }: Reverb,
  loopSeconds: number,
): Work<void> {
  const lines = createLines(seconds);
  const keptPerTrip = lines.reduce((total, line) => total + line.gain ** 2, 0) / lines.length;
  const sounding = send.subarray(0, (loopSeconds + DIFFUSION_SECONDS) * HALF_RATE_HZ);
  yield* diffuse(sounding, gain * Math.sqrt(1 - keptPerTrip));

  const turnAt = sway(fitToLoop(TURN_HZ, loopSeconds));
  for (let frame = 0, step = 1; frame < send.length; step++) {
    const framesLeft = lines.map(({ ring }) => ring.length - (frame % ring.length));
    const input = send.subarray(frame, frame + Math.min(FRAMES_PER_TURN_STEP, ...framesLeft));
    circulate(lines, input, wet, frame, Math.PI / 4 + TURN_RADIANS * turnAt(frame / HALF_RATE_HZ));
    frame += input.length;
    if (step % STEPS_PER_YIELD === 0) yield;
  }
}
