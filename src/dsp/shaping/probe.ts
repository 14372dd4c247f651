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
