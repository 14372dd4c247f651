import type { Mix } from '@/src/audio/mixRules';
import { prepareLoop, type ClipLoop } from '@/src/audio/prepareLoop';
import { decibelsToGain } from '@/src/dsp/decibels';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { decodeClipWav } from '@/src/dsp/wav';
import { SAMPLE_RATE_HZ, type Timing } from '@/src/music/time';
import { explain, ExplainedError } from '@/src/notices/explain';
import { GRID_COLUMNS } from '@/src/project/limits';
import type { LoadedClip } from '@/src/project/queries';
import type { Takes } from '@/src/storage/takes';
import { CancelledError, type Work } from '@/src/work/work';

import { withGainAndPan } from './withGainAndPan';

/** Five minutes of audio, or about 115 MB: four or five full scenes. */
const MAX_KEPT_FRAMES = 300 * SAMPLE_RATE_HZ;
/** However long they are, the clips that are playing stay. */
const MIN_KEPT_LOOPS = GRID_COLUMNS;

export type RunWork = <Result>(work: Work<Result>) => Promise<Result>;
export type LoadLoop = (clip: LoadedClip) => Promise<MixedLoop>;

export interface MixedLoop extends Pick<ClipLoop, 'trigger'> {
  /** With every gain and the pan applied. Null if that leaves nothing. */
  audio: StereoAudio | null;
  duckAmount: number;
}

/** Gains and pan are the same all through an export, so a loop gets them once, not on every pass. */
function* applyMix({ audio, trigger }: ClipLoop, clip: LoadedClip, mix: Mix): Work<MixedLoop> {
  const { gain: faderGain, pan, duckAmount } = mix.columns[clip.col];
  const gain = decibelsToGain(clip.gainDb) * faderGain * mix.masterGain;
  return { trigger, duckAmount, audio: gain > 0 ? yield* withGainAndPan(audio, gain, pan) : null };
}

/** Bakes clips as the song reaches them, and keeps the most recently used for their next block. */
export function createLoopLoader(takes: Takes, timing: Timing, mix: Mix, run: RunWork): LoadLoop {
  const kept = new Map<string, MixedLoop>();

  async function bake(clip: LoadedClip): Promise<MixedLoop> {
    try {
      const original = await takes.readAudio(clip.audioPath, (wav) => run(decodeClipWav(wav)));
      const loop = await run(prepareLoop(original, clip, takes, timing));
      return await run(applyMix(loop, clip, mix));
    } catch (error) {
      if (error instanceof CancelledError) throw error;
      throw new ExplainedError(`“${clip.name}” would not play. ${explain(error)}`);
    }
  }

  function dropOldest(): void {
    let frames = 0;
    [...kept].reverse().forEach(([clipId, { audio }], age) => {
      frames += audio?.left.length ?? 0;
      if (frames > MAX_KEPT_FRAMES && age >= MIN_KEPT_LOOPS) kept.delete(clipId);
    });
  }

  return async (clip) => {
    const loop = kept.get(clip.id) ?? (await bake(clip));
    kept.delete(clip.id);
    kept.set(clip.id, loop);
    dropOldest();
    return loop;
  };
}
