import { blend } from '@/src/dsp/curve';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { wrap } from '@/src/music/numbers';
import type { Work } from '@/src/work/work';

import type { MidSide } from './midSide';

/** The gain runs in a straight line across each block, of about 5 ms. */
const BLOCK_FRAMES = 256;
const ATTACK_BLOCKS = 3;
const RELEASE_BLOCKS = 10;
const BLOCKS_PER_YIELD = 32;

/** Scales mid and side and turns them into left and right, in place. Gives their peak. */
function decodeBlock(audio: StereoAudio, start: number, end: number, gain: number): number {
  const { left, right } = audio;
  let highest = 0;
  let lowest = 0;
  for (let frame = start; frame < end; frame++) {
    const mid = left[frame];
    const side = right[frame];
    const first = (left[frame] = (mid + side) * gain);
    const second = (right[frame] = (mid - side) * gain);
    if (first > highest) highest = first;
    else if (first < lowest) lowest = first;
    if (second > highest) highest = second;
    else if (second < lowest) lowest = second;
  }
  return Math.max(highest, -lowest);
}

function decodeMonoBlock(audio: StereoAudio, start: number, end: number, gain: number): number {
  const { left, right } = audio;
  let highest = 0;
  let lowest = 0;
  for (let frame = start; frame < end; frame++) {
    const sample = (left[frame] *= gain);
    if (sample > highest) highest = sample;
    else if (sample < lowest) lowest = sample;
  }
  right.set(left.subarray(start, end), start);
  return Math.max(highest, -lowest);
}

function rampBlock(
  { left, right }: StereoAudio,
  start: number,
  end: number,
  fromGain: number,
  toGain: number,
): void {
  const step = (toGain - fromGain) / (end - start);
  for (let frame = start, gain = fromGain; frame < end; frame++, gain += step) {
    left[frame] *= gain;
    right[frame] *= gain;
  }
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
  const frames = loop.mid.length;
  const audio = { left: loop.mid, right: loop.side ?? new Float32Array(frames) };
  const decode = loop.side ? decodeBlock : decodeMonoBlock;
  const blocks = Math.ceil(frames / BLOCK_FRAMES);
  const edgeFrame = (edge: number): number => Math.round((edge * frames) / blocks);
  const edgeGains = new Float32Array(blocks).fill(1);

  for (let block = 0; block < blocks; block++) {
    const peak = decode(audio, edgeFrame(block), edgeFrame(block + 1), gain);
    if (peak > ceiling) duck(edgeGains, block, ceiling / peak);
    if (block % BLOCKS_PER_YIELD === 0) yield;
  }
  for (let block = 0; block < blocks; block++) {
    const fromGain = edgeGains[block];
    const toGain = edgeGains[(block + 1) % blocks];
    if (fromGain < 1 || toGain < 1) {
      rampBlock(audio, edgeFrame(block), edgeFrame(block + 1), fromGain, toGain);
    }
    if (block % BLOCKS_PER_YIELD === 0) yield;
  }
  return audio;
}
