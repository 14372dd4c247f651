/** 90 dB under a tone as the voices render it. */
export const SILENT_LEVEL = 3e-5;

/** Shorter than any sound that a voice makes. */
const STRIDE_FRAMES = 31;

/** Whether a stretch is a rest, which an effect can skip. It reads only a few of the samples. */
export function isSilent(samples: Float32Array, start = 0, end = samples.length): boolean {
  for (let frame = start; frame < end; frame += STRIDE_FRAMES) {
    const sample = samples[frame];
    if (sample > SILENT_LEVEL || sample < -SILENT_LEVEL) return false;
  }
  return Math.abs(samples[end - 1]) < SILENT_LEVEL;
}
