import { secondsToFrames } from '@/src/dsp/curve';
import { decibelsToGain } from '@/src/dsp/decibels';
import { limitToStereo } from '@/src/dsp/effects/limiter';
import { channelsInUse, type MidSide } from '@/src/dsp/effects/midSide';
import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { probeLevel } from '@/src/dsp/shaping/probe';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import type { Category } from '@/src/music/categories';
import type { Work } from '@/src/work/work';

/** Each category's place in the mix, in dBFS: its RMS while it sounds, and its highest peak. */
const LEVELS: Record<Category, { loudnessDb: number; ceilingDb: number }> = {
  Drums: { loudnessDb: -19, ceilingDb: -10.5 },
  Bass: { loudnessDb: -23.5, ceilingDb: -16 },
  Lead: { loudnessDb: -29, ceilingDb: -19 },
  Melody: { loudnessDb: -30, ceilingDb: -19 },
  Pad: { loudnessDb: -32.5, ceilingDb: -22 },
  FX: { loudnessDb: -37, ceilingDb: -23 },
  Vocal: { loudnessDb: -29.5, ceilingDb: -20 },
  Perc: { loudnessDb: -32, ceilingDb: -18.5 },
};

const WINDOW_FRAMES = secondsToFrames(0.125);
/** A spiky clip is left quieter than its target, rather than have more than this shaved off it. */
const MOST_LIMITING = decibelsToGain(1);

/** Weighting each window by its own power leaves rests and tails out of the loudness. */
function* measure(loop: MidSide): Work<{ loudness: number; peak: number }> {
  let totalPower = 0;
  let weightedPower = 0;
  let peak = 0;
  yield* inFrameBlocks(loop.mid.length, WINDOW_FRAMES, (start, end) => {
    const levels = channelsInUse(loop).map((channel) => probeLevel(channel.subarray(start, end)));
    const power = levels.reduce((total, { rms }) => total + rms * rms, 0);
    totalPower += power;
    weightedPower += power * power;
    peak = Math.max(peak, ...levels.map((level) => level.peak));
  });
  return { loudness: Math.sqrt(weightedPower / totalPower), peak };
}

/** Sets a clip's level so that any eight of them, one of each category, make a balanced row. */
export function* levelClip(loop: MidSide, category: Category): Work<StereoAudio> {
  const { loudnessDb, ceilingDb } = LEVELS[category];
  const ceiling = decibelsToGain(ceilingDb);
  const { loudness, peak } = yield* measure(loop);
  const gain =
    peak === 0
      ? 1
      : Math.min(decibelsToGain(loudnessDb) / loudness, (ceiling * MOST_LIMITING) / peak);
  return yield* limitToStereo(loop, gain, ceiling);
}
