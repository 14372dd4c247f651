import { wrap } from '@/src/music/numbers';
import type { Work } from '@/src/work/work';

import { BLOCK_FRAMES } from './frameBlocks';
import { addRamp } from './shaping/gain';
import { viewOf } from './viewOf';

/** A corner of a gain line that runs straight from one corner to the next. */
export interface GainPoint {
  frame: number;
  gain: number;
}

/** Samples that play from `startFrame` until their gain line ends, over and over if they run out. */
export interface Placement {
  samples: Float32Array;
  startFrame: number;
  gainLine: readonly GainPoint[];
}

/** A stretch of a placement with one slope of gain, which does not pass the end of the loop. */
interface Ramp {
  samples: Float32Array;
  gain: number;
  gainStep: number;
}

const RAMPS_PER_PASS = 4;

/** Files each of a placement's ramps under the frame of the loop at which it starts. */
function fileRamps(
  rampsByFrame: Map<number, Ramp[]>,
  { samples, startFrame, gainLine }: Placement,
  loopFrames: number,
): void {
  for (let corner = 1; corner < gainLine.length; corner++) {
    const from = gainLine[corner - 1];
    const to = gainLine[corner];
    const gainStep = (to.gain - from.gain) / (to.frame - from.frame);
    for (let frame = from.frame; frame < to.frame;) {
      const loopFrame = wrap(startFrame + frame, loopFrames);
      const first = frame % samples.length;
      const played = viewOf(
        samples,
        first,
        first + Math.min(to.frame - frame, loopFrames - loopFrame),
      );
      const gain = from.gain + gainStep * (frame - from.frame);
      const ramps = rampsByFrame.get(loopFrame) ?? [];
      ramps.push({ samples: played, gain, gainStep });
      rampsByFrame.set(loopFrame, ramps);
      frame += played.length;
    }
  }
}

/** Reads and writes the target once for four ramps, which nearly halves their cost. */
function addFour(target: Float32Array, ramps: Ramp[], first: number): void {
  let { samples: samples1, gain: gain1, gainStep: step1 } = ramps[first];
  let { samples: samples2, gain: gain2, gainStep: step2 } = ramps[first + 1];
  let { samples: samples3, gain: gain3, gainStep: step3 } = ramps[first + 2];
  let { samples: samples4, gain: gain4, gainStep: step4 } = ramps[first + 3];
  const isFading = step1 !== 0 || step2 !== 0 || step3 !== 0 || step4 !== 0;
  const frames = target.length;
  for (let frame = 0; frame < frames; frame++) {
    if (isFading) {
      gain1 += step1;
      gain2 += step2;
      gain3 += step3;
      gain4 += step4;
    }
    target[frame] +=
      gain1 * samples1[frame] +
      gain2 * samples2[frame] +
      gain3 * samples3[frame] +
      gain4 * samples4[frame];
  }
}

/** Adds the start of each ramp, for the whole length of `target`. */
function* addRamps(target: Float32Array, ramps: Ramp[]): Work<void> {
  let next = 0;
  for (; next + RAMPS_PER_PASS <= ramps.length; next += RAMPS_PER_PASS) {
    addFour(target, ramps, next);
    yield;
  }
  for (; next < ramps.length; next++) {
    const { samples, gain, gainStep } = ramps[next];
    addRamp(target, samples, 0, target.length, gain, gain + gainStep * target.length);
  }
  yield;
}

function restAfter(ramps: Ramp[], frames: number): Ramp[] {
  return ramps
    .filter(({ samples }) => samples.length > frames)
    .map(({ samples, gain, gainStep }) => ({
      samples: viewOf(samples, frames),
      gain: gain + gainStep * frames,
      gainStep,
    }));
}

/** Mixes sounds into a loop. What runs past its end comes round to its start. */
export function* mixLoop(placements: readonly Placement[], loopFrames: number): Work<Float32Array> {
  const rampsByFrame = new Map<number, Ramp[]>();
  for (const placement of placements) {
    fileRamps(rampsByFrame, placement, loopFrames);
    yield;
  }
  const entries = [...rampsByFrame].sort((first, second) => first[0] - second[0]);

  const loop = new Float32Array(loopFrames);
  let sounding: Ramp[] = [];
  for (const [index, [entryFrame, entering]] of entries.entries()) {
    const nextEntryFrame = entries[index + 1]?.[0] ?? loopFrames;
    sounding.push(...entering);
    for (let frame = entryFrame; frame < nextEntryFrame && sounding.length > 0;) {
      const lengths = sounding.map(({ samples }) => samples.length);
      const frames = Math.min(BLOCK_FRAMES, nextEntryFrame - frame, ...lengths);
      yield* addRamps(viewOf(loop, frame, frame + frames), sounding);
      sounding = restAfter(sounding, frames);
      frame += frames;
    }
  }
  return loop;
}
