/** 100 dB under a tone as the voices render it. */
export const SILENT_LEVEL = 1e-5;

/** Shorter than any sound that a voice makes. */
const SILENCE_STRIDE_FRAMES = 31;
/** Enough samples to put a level within about half a decibel. */
const PROBES = 384;
/** Steps of the golden ratio cover a stretch evenly and never fall in step with a tone. */
const PROBE_STEP = (Math.sqrt(5) - 1) / 2;

interface Level {
  rms: number;
  /** May miss a very short spike. */
  peak: number;
}

/** Estimates a level from a few hundred samples, however many there are. */
export function probeLevel(samples: Float32Array): Level {
  const frames = samples.length;
  const stride = frames * PROBE_STEP;
  const probes = PROBES;
  let energy = 0;
  let highestPower = 0;
  for (let probe = 0; probe < probes; probe++) {
    const sample = samples[((probe * stride) | 0) % frames];
    const power = sample * sample;
    energy += power;
    if (power > highestPower) highestPower = power;
  }
  return { rms: Math.sqrt(energy / PROBES), peak: Math.sqrt(highestPower) };
}

/** Whether a stretch is a rest, which an effect can skip. */
export function isSilent(samples: Float32Array, start: number, end: number): boolean {
  for (let frame = start; frame < end; frame += SILENCE_STRIDE_FRAMES) {
    const sample = samples[frame];
    if (sample > SILENT_LEVEL || sample < -SILENT_LEVEL) return false;
  }
  return Math.abs(samples[end - 1]) < SILENT_LEVEL;
}
