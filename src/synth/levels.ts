import { secondsToFrames } from '@/src/dsp/curve';
import { decibelsToGain } from '@/src/dsp/decibels';
import { limitToStereo } from '@/src/dsp/effects/limiter';
import { channelsInUse, type MidSide } from '@/src/dsp/effects/midSide';
import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { probeLevel } from '@/src/dsp/shaping/probe';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { viewOf } from '@/src/dsp/viewOf';
import type { Category } from '@/src/music/categories';
import { clamp } from '@/src/music/numbers';
import type { Work } from '@/src/work/work';

import type { Score } from './score';

interface Level {
  /** The RMS while the clip sounds, and the highest peak, in dBFS. */
  loudnessDb: number;
  ceilingDb: number;
  /** The most that is shaved off its peaks. A spikier clip is left quieter instead. */
  limitingDb: number;
}

/** A change of level that comes in as a value moves between two others. */
interface Lift {
  from: number;
  to: number;
  fullDb: number;
}

const LEVELS: Record<Category, Level> = {
  Drums: { loudnessDb: -16.5, ceilingDb: -9.8, limitingDb: 1.5 },
  Bass: { loudnessDb: -24, ceilingDb: -16.5, limitingDb: 3 },
  Lead: { loudnessDb: -29.5, ceilingDb: -19.5, limitingDb: 3 },
  Melody: { loudnessDb: -30.5, ceilingDb: -19.5, limitingDb: 3.5 },
  Pad: { loudnessDb: -33.5, ceilingDb: -23, limitingDb: 2.5 },
  FX: { loudnessDb: -37, ceilingDb: -23, limitingDb: 4 },
  Vocal: { loudnessDb: -29.5, ceilingDb: -20.5, limitingDb: 3 },
  Perc: { loudnessDb: -32, ceilingDb: -19, limitingDb: 2 },
};

/** Softly played drums stay soft: the lift grows as their hardest hit's velocity falls. */
const SOFT_DRUMS: Lift = { from: 0.8, to: 0.55, fullDb: -3 };
/** A part washed in reverb sounds far off: the lift grows with its reverb amount. */
const WASHED: Lift = { from: 0.4, to: 0.6, fullDb: 2.5 };

const WINDOW_FRAMES = secondsToFrames(0.125);

/** Weighting each window by its own power leaves rests and tails out of the loudness. */
function* measure(loop: MidSide): Work<{ loudness: number; peak: number }> {
  let totalPower = 0;
  let weightedPower = 0;
  let peak = 0;
  yield* inFrameBlocks(loop.mid.length, WINDOW_FRAMES, (start, end) => {
    const levels = channelsInUse(loop).map((channel) => probeLevel(viewOf(channel, start, end)));
    const power = levels.reduce((total, { rms }) => total + rms * rms, 0);
    totalPower += power;
    weightedPower += power * power;
    peak = Math.max(peak, ...levels.map((level) => level.peak));
  });
  return { loudness: Math.sqrt(weightedPower / totalPower), peak };
}

function liftDb({ category, notes, sound }: Score): number {
  const liftAt = ({ from, to, fullDb }: Lift, value: number): number =>
    fullDb * clamp((value - from) / (to - from), 0, 1);
  if (category !== 'Drums') return liftAt(WASHED, sound.reverb);
  return liftAt(SOFT_DRUMS, Math.max(0, ...notes.map(({ velocity }) => velocity)));
}

/** Sets a clip's level so that any eight of them, one of each category, make a balanced row. */
export function* levelClip(loop: MidSide, score: Score, trimDb = 0): Work<StereoAudio> {
  const { loudnessDb, ceilingDb, limitingDb } = LEVELS[score.category];
  const lift = decibelsToGain(liftDb(score));

  const { loudness, peak } = yield* measure(loop);
  const gain = Math.min(
    decibelsToGain(loudnessDb + trimDb) / loudness,
    decibelsToGain(ceilingDb + limitingDb) / peak,
  );
  return yield* limitToStereo(loop, peak > 0 ? gain * lift : 1, decibelsToGain(ceilingDb) * lift);
}
