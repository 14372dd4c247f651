import { channelsOf, type Signal } from './level';

/** Under one 16-bit step or so, nothing can be heard. */
const INAUDIBLE_JUMP = 1e-4;

function largestJump(samples: Float32Array): number {
  let largest = 0;
  for (let frame = 1; frame < samples.length; frame += 1) {
    largest = Math.max(largest, Math.abs(samples[frame] - samples[frame - 1]));
  }
  return largest;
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
