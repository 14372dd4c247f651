import { inControlBlocks } from '@/src/dsp/curve';
import type { Work } from '@/src/work/work';

import { createSpring, tuneSpring, type Spring } from './spring';

/** The resonances of a mouth in one position. The gains are relative to the first formant's. */
export interface Formants {
  firstHz: number;
  secondHz: number;
  secondGain: number;
  thirdHz: number;
  thirdGain: number;
}

interface Tract {
  first: Spring;
  second: Spring;
  third: Spring;
}

const FIRST_BANDWIDTH_HZ = 120;
const SECOND_BANDWIDTH_HZ = 220;
/** Wide enough to stand for the cluster of upper formants that gives a trained voice its ring. */
const THIRD_BANDWIDTH_HZ = 650;

function tuneTract({ first, second, third }: Tract, formants: Formants): void {
  tuneSpring(first, formants.firstHz, formants.firstHz / FIRST_BANDWIDTH_HZ);
  tuneSpring(second, formants.secondHz, formants.secondHz / SECOND_BANDWIDTH_HZ);
  tuneSpring(third, formants.thirdHz, formants.thirdHz / THIRD_BANDWIDTH_HZ);
  second.bandGain *= formants.secondGain;
  // Of one sign, neighbouring bands would cancel between their peaks.
  third.bandGain *= -formants.thirdGain;
}

/** The three springs side by side, in one pass. The first is a low-pass, to keep the fundamental. */
function runTract(samples: Float32Array, start: number, end: number, tract: Tract): void {
  const { first, second, third } = tract;
  const { stiffness: stiffness1, momentum: momentum1 } = first;
  const { stiffness: stiffness2, momentum: momentum2, bandGain: gain2 } = second;
  const { stiffness: stiffness3, momentum: momentum3, bandGain: gain3 } = third;
  let { position: position1, speed: speed1 } = first;
  let { position: position2, speed: speed2 } = second;
  let { position: position3, speed: speed3 } = third;
  for (let frame = start; frame < end; frame++) {
    const source = samples[frame];
    position1 += speed1 = speed1 * momentum1 + (source - position1) * stiffness1;
    position2 += speed2 = speed2 * momentum2 + (source - position2) * stiffness2;
    position3 += speed3 = speed3 * momentum3 + (source - position3) * stiffness3;
    samples[frame] = position1 + speed2 * gain2 + speed3 * gain3;
  }
  first.position = position1;
  first.speed = speed1;
  second.position = position2;
  second.speed = speed2;
  third.position = position3;
  third.speed = speed3;
}

/** Turns a buzz into a voice. */
export function applyFormants(
  samples: Float32Array,
  formantsAt: (seconds: number) => Formants,
): Work<void> {
  const tract = { first: createSpring(), second: createSpring(), third: createSpring() };
  let tunedTo: Formants | undefined;
  return inControlBlocks(samples.length, (start, end, seconds) => {
    const formants = formantsAt(seconds);
    if (formants !== tunedTo) tuneTract(tract, formants);
    tunedTo = formants;
    runTract(samples, start, end, tract);
  });
}

/** How much a resonance multiplies the power at `hz`, against the power it passes at 0 Hz. */
function resonantPower(hz: number, formantHz: number, bandwidthHz: number): number {
  const formantSquared = formantHz * formantHz;
  const detuning = 1 - (hz * hz) / formantSquared;
  const loss = (hz * bandwidthHz) / formantSquared;
  return 1 / (detuning * detuning + loss * loss);
}

/** Roughly how large a note with these harmonics comes out. The third formant adds too little to count. */
export function levelThrough(
  formants: Formants,
  amplitudes: readonly number[],
  hz: number,
): number {
  const { firstHz, secondHz, secondGain } = formants;
  const secondSlope = (secondGain * SECOND_BANDWIDTH_HZ) / (secondHz * secondHz);
  let power = 0;
  for (let index = 0; index < amplitudes.length; index++) {
    const partialHz = hz * (index + 1);
    const first = resonantPower(partialHz, firstHz, FIRST_BANDWIDTH_HZ);
    const second = resonantPower(partialHz, secondHz, SECOND_BANDWIDTH_HZ);
    power += amplitudes[index] ** 2 * (first + second * (secondSlope * partialHz) ** 2);
  }
  return Math.sqrt(power);
}
