import { prepareLoop, type ClipLoop } from '@/src/audio/prepareLoop';
import { SAMPLE_RATE_HZ, type Timing } from '@/src/music/time';
import { explain, ExplainedError } from '@/src/notices/explain';
import { GRID_COLUMNS } from '@/src/project/limits';
import type { LoadedClip } from '@/src/project/queries';
import type { Takes } from '@/src/storage/takes';
import { CancelledError, type Work } from '@/src/work/work';

/** Five minutes of audio, or about 115 MB: four or five full scenes. */
const MAX_KEPT_FRAMES = 300 * SAMPLE_RATE_HZ;
/** However long they are, the clips that are playing stay. */
const MIN_KEPT_LOOPS = GRID_COLUMNS;

export type RunWork = <Result>(work: Work<Result>) => Promise<Result>;
export type LoadLoop = (clip: LoadedClip) => Promise<ClipLoop>;

/** Bakes clips as the song reaches them, and keeps the most recently used for their next block. */
export function createLoopLoader(takes: Takes, timing: Timing, run: RunWork): LoadLoop {
  const kept = new Map<string, ClipLoop>();

  async function bake(clip: LoadedClip): Promise<ClipLoop> {
    try {
      return await run(prepareLoop(await takes.readWav(clip.audioPath), clip, takes, timing));
    } catch (error) {
      if (error instanceof CancelledError) throw error;
      throw new ExplainedError(`“${clip.name}” could not be read. ${explain(error)}`);
    }
  }

  function dropOldest(): void {
    let frames = 0;
    [...kept].reverse().forEach(([clipId, { audio }], age) => {
      frames += audio.left.length;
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
