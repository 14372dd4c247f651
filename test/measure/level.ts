import { gainToDecibels } from '@/src/dsp/decibels';
import type { StereoAudio } from '@/src/dsp/stereoAudio';

/** Every measure takes one channel or both. */
export type Signal = Float32Array | StereoAudio;

export function channelsOf(signal: Signal): Float32Array[] {
  return 'left' in signal ? [signal.left, signal.right] : [signal];
}

export function monoOf(signal: Signal): Float32Array {
  if (!('left' in signal)) return signal;
  const { left, right } = signal;
  const mono = new Float32Array(left.length);
  for (let frame = 0; frame < mono.length; frame += 1)
    mono[frame] = (left[frame] + right[frame]) / 2;
  return mono;
}

/** NaN if any sample is. */
export function peak(signal: Signal): number {
  let highest = 0;
  for (const channel of channelsOf(signal)) {
    for (let frame = 0; frame < channel.length; frame += 1) {
      highest = Math.max(highest, Math.abs(channel[frame]));
    }
  }
  return highest;
}

export function rms(signal: Signal): number {
  const channels = channelsOf(signal);
  let power = 0;
  for (const channel of channels) {
    for (let frame = 0; frame < channel.length; frame += 1) power += channel[frame] ** 2;
  }
  return Math.sqrt(power / (channels.length * channels[0].length));
}

export function peakDb(signal: Signal): number {
  return gainToDecibels(peak(signal));
}

export function rmsDb(signal: Signal): number {
  return gainToDecibels(rms(signal));
}

/** The size of the mean sample, in the worse channel. */
export function dcOffset(signal: Signal): number {
  const means = channelsOf(signal).map((channel) => {
    let total = 0;
    for (let frame = 0; frame < channel.length; frame += 1) total += channel[frame];
    return Math.abs(total / channel.length);
  });
  return Math.max(...means);
}

/** The RMS of the loudest stretch of `windowFrames`: how loud a sparse part is when it plays. */
export function loudestRmsDb({ left, right }: StereoAudio, windowFrames = 4800): number {
  let loudest = 0;
  for (let start = 0; start + windowFrames <= left.length; start += windowFrames) {
    const end = start + windowFrames;
    loudest = Math.max(
      loudest,
      rms({ left: left.subarray(start, end), right: right.subarray(start, end) }),
    );
  }
  return gainToDecibels(loudest);
}
