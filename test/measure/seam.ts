import { channelsOf, type Signal } from './level';

/** -80 dBFS, or three 16-bit steps. */
const INAUDIBLE_JUMP = 1e-4;

function largestJump(samples: Float32Array): number {
  let largest = 0;
  for (let frame = 1; frame < samples.length; frame += 1) {
    largest = Math.max(largest, Math.abs(samples[frame] - samples[frame - 1]));
  }
  return largest;
}

function slopesOf(loop: Float32Array): Float32Array {
  return loop.map((sample, frame) => sample - loop[(frame + loop.length - 1) % loop.length]);
}

/**
 * The jump from a loop's last sample to its first, as a multiple of the largest jump within
 * `nearFrames` on either side. A seamless loop gives up to about 1, and a click several times that.
 */
export function seamJumpRatio(loop: Signal, nearFrames = 2400): number {
  const ratios = channelsOf(loop).map((channel) => {
    const usualJump = Math.max(
      largestJump(channel.subarray(0, nearFrames)),
      largestJump(channel.subarray(-nearFrames)),
      INAUDIBLE_JUMP,
    );
    return Math.abs(channel[0] - channel[channel.length - 1]) / usualJump;
  });
  return Math.max(...ratios);
}

/** The same for the loop's slope, which shows a far smaller flaw in a smooth or loud sound. */
export function seamKinkRatio(loop: Signal, nearFrames = 2400): number {
  const ratios = channelsOf(loop).map((channel) => {
    const ends = Float32Array.of(
      ...channel.subarray(0, nearFrames),
      ...channel.subarray(-nearFrames - 1),
    );
    // A flaw at the seam is in the first slope, so that is left out of what counts as usual.
    const slopes = slopesOf(ends);
    const usualKink = Math.max(
      largestJump(slopes.subarray(1, nearFrames)),
      largestJump(slopes.subarray(-nearFrames)),
      INAUDIBLE_JUMP,
    );
    return Math.abs(slopes[0] - slopes[slopes.length - 1]) / usualKink;
  });
  return Math.max(...ratios);
}
