import { blend } from '@/src/dsp/curve';
import { applyRamp } from '@/src/dsp/shaping/gain';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { wrap } from '@/src/music/numbers';
import type { Work } from '@/src/work/work';

import { channelsInUse, type MidSide } from './midSide';

/** The gain runs in a straight line across each block, of about 5 ms. */
const BLOCK_FRAMES = 256;
const ATTACK_BLOCKS = 3;
const RELEASE_BLOCKS = 10;
const BLOCKS_PER_YIELD = 16;

/** Scales mid and side and turns them into left and right, in place. Gives their peak. */
function decodeBlock(
  left: Float32Array,
  right: Float32Array,
  start: number,
  end: number,
  gain: number,
): number {
  let highest = 0;
  let lowest = 0;
  for (let frame = start; frame < end; frame++) {
    const mid = left[frame];
    const side = right[frame];
    const first = gain * (mid + side);
    const second = gain * (mid - side);
    left[frame] = first;
    right[frame] = second;
    if (first > highest) highest = first;
    else if (first < lowest) lowest = first;
    if (second > highest) highest = second;
    else if (second < lowest) lowest = second;
  }
  return Math.max(highest, -lowest);
}

function scaleBlock(samples: Float32Array, start: number, end: number, gain: number): number {
  let highest = 0;
  let lowest = 0;
  for (let frame = start; frame < end; frame++) {
    const sample = (samples[frame] *= gain);
    if (sample > highest) highest = sample;
    else if (sample < lowest) lowest = sample;
  }
  return Math.max(highest, -lowest);
}

/** Holds a block to `gain`, with a slope down to it and a longer one back up. */
function duck(edgeGains: Float32Array, block: number, gain: number): void {
  for (let later = 1 - ATTACK_BLOCKS; later <= RELEASE_BLOCKS; later++) {
    const edge = wrap(block + later, edgeGains.length);
    const recovery = Math.max(0, -later / ATTACK_BLOCKS, (later - 1) / RELEASE_BLOCKS);
    edgeGains[edge] = Math.min(edgeGains[edge], blend(gain, 1, recovery));
  }
}

/**
 * A loop as left and right, scaled by `gain` and turned down wherever it would pass `ceiling`. The
 * loop's own arrays are reused.
 */
export function* limitToStereo(loop: MidSide, gain: number, ceiling: number): Work<StereoAudio> {
  const { mid, side } = loop;
  const channels = channelsInUse(loop);
  const frames = mid.length;
  const blocks = Math.ceil(frames / BLOCK_FRAMES);
  const edgeFrame = (edge: number): number => Math.round((edge * frames) / blocks);
  const edgeGains = new Float32Array(blocks).fill(1);

  for (let block = 0; block < blocks; block++) {
    const start = edgeFrame(block);
    const end = edgeFrame(block + 1);
    const peak = side
      ? decodeBlock(mid, side, start, end, gain)
      : scaleBlock(mid, start, end, gain);
    if (peak > ceiling) duck(edgeGains, block, ceiling / peak);
    if (block % BLOCKS_PER_YIELD === 0) yield;
  }
  for (let block = 0; block < blocks; block++) {
    const fromGain = edgeGains[block];
    const toGain = edgeGains[(block + 1) % blocks];
    for (const channel of channels) {
      applyRamp(channel, edgeFrame(block), edgeFrame(block + 1), fromGain, toGain);
    }
    if (block % BLOCKS_PER_YIELD === 0) yield;
  }
  return { left: mid, right: side ?? mid.slice() };
}
