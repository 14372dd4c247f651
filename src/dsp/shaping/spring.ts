/**
 * A two-pole filter, modelled as a mass on a spring that the input pulls about. Its position is the
 * low-pass, its speed the band-pass and the force on it the high-pass. That takes half the
 * arithmetic of a biquad, and stays stable while the cutoff sweeps.
 */
import { SILENT_LEVEL } from '@/src/dsp/silence';
import { SAMPLE_RATE_HZ } from '@/src/music/time';

export interface Spring {
  stiffness: number;
  /** The share of its speed that the mass keeps from one frame to the next. */
  momentum: number;
  /** Scales the speed to a band-pass with a peak of 1. */
  bandGain: number;
  position: number;
  speed: number;
}

const HIGHEST_CUTOFF_HZ = 20_000;
const RADIANS_PER_HZ = (2 * Math.PI) / SAMPLE_RATE_HZ;

export function createSpring(): Spring {
  return { stiffness: 0, momentum: 0, bandGain: 0, position: 0, speed: 0 };
}

export function tuneSpring(spring: Spring, hz: number, resonance: number): void {
  const radians = Math.min(hz, HIGHEST_CUTOFF_HZ) * RADIANS_PER_HZ;
  const damping = 1 / (2 * resonance);
  const radius = Math.exp(-radians * damping);
  const angle = radians * Math.sqrt(1 - damping * damping);
  spring.momentum = radius * radius;
  spring.stiffness = 1 + spring.momentum - 2 * radius * Math.cos(angle);
  spring.bandGain = (1 - spring.momentum) / spring.stiffness;
}

/** On a soft spring even a slow mass swings far, so its speed is weighed against the stiffness. */
export function isAtRest({ position, speed, stiffness }: Spring): boolean {
  return Math.abs(position) < SILENT_LEVEL && speed ** 2 <= stiffness * SILENT_LEVEL ** 2;
}

/** Scales the force to a high-pass that leaves the highest frequency as it is. */
function highGain({ stiffness, momentum }: Spring): number {
  return (2 + 2 * momentum - stiffness) / (4 * stiffness);
}

export function runLowPass(
  samples: Float32Array,
  start: number,
  end: number,
  spring: Spring,
): void {
  const { stiffness, momentum } = spring;
  let { position, speed } = spring;
  for (let frame = start; frame < end; frame++) {
    speed = speed * momentum + stiffness * (samples[frame] - position);
    samples[frame] = position += speed;
  }
  spring.position = position;
  spring.speed = speed;
}

export function runBandPass(
  samples: Float32Array,
  start: number,
  end: number,
  spring: Spring,
): void {
  const { stiffness, momentum, bandGain } = spring;
  let { position, speed } = spring;
  for (let frame = start; frame < end; frame++) {
    speed = speed * momentum + stiffness * (samples[frame] - position);
    position += speed;
    samples[frame] = speed * bandGain;
  }
  spring.position = position;
  spring.speed = speed;
}

export function runHighPass(
  samples: Float32Array,
  start: number,
  end: number,
  spring: Spring,
): void {
  const { stiffness } = spring;
  const friction = 1 - spring.momentum;
  const gain = highGain(spring);
  let { position, speed } = spring;
  for (let frame = start; frame < end; frame++) {
    const force = stiffness * (samples[frame] - position) - speed * friction;
    position += speed += force;
    samples[frame] = force * gain;
  }
  spring.position = position;
  spring.speed = speed;
}

/** A band-pass and then a low-pass, in one pass over the samples. */
export function runBandThenLowPass(
  samples: Float32Array,
  start: number,
  end: number,
  first: Spring,
  second: Spring,
): void {
  const { stiffness: stiffness1, momentum: momentum1, bandGain } = first;
  const { stiffness: stiffness2, momentum: momentum2 } = second;
  let { position: position1, speed: speed1 } = first;
  let { position: position2, speed: speed2 } = second;
  for (let frame = start; frame < end; frame++) {
    speed1 = speed1 * momentum1 + stiffness1 * (samples[frame] - position1);
    position1 += speed1;
    speed2 = speed2 * momentum2 + stiffness2 * (speed1 * bandGain - position2);
    samples[frame] = position2 += speed2;
  }
  first.position = position1;
  first.speed = speed1;
  second.position = position2;
  second.speed = speed2;
}

/** Two high-passes in a row, in one pass over the samples. */
export function runHighPassTwice(
  samples: Float32Array,
  start: number,
  end: number,
  first: Spring,
  second: Spring,
): void {
  const { stiffness: stiffness1 } = first;
  const { stiffness: stiffness2 } = second;
  const friction1 = 1 - first.momentum;
  const friction2 = 1 - second.momentum;
  const gain = highGain(first) * highGain(second);
  let { position: position1, speed: speed1 } = first;
  let { position: position2, speed: speed2 } = second;
  for (let frame = start; frame < end; frame++) {
    const force1 = stiffness1 * (samples[frame] - position1) - speed1 * friction1;
    position1 += speed1 += force1;
    const force2 = stiffness2 * (force1 - position2) - speed2 * friction2;
    position2 += speed2 += force2;
    samples[frame] = force2 * gain;
  }
  first.position = position1;
  first.speed = speed1;
  second.position = position2;
  second.speed = speed2;
}
