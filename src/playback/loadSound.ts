import type { AudioEngine, Sound } from '@/src/audio/audioEngine';
import { prepareLoop } from '@/src/audio/prepareLoop';
import type { Timing } from '@/src/music/time';
import { ExplainedError } from '@/src/notices/explain';
import type { LoadedClip } from '@/src/project/queries';
import type { Takes } from '@/src/storage/takes';
import { runInSlices, type YieldToScreen } from '@/src/work/work';

export type LoadSound = (clip: LoadedClip, timing: Timing, signal: AbortSignal) => Promise<Sound>;

/** We decode takes ourselves: the phone's decoder can abort on a bad file, and hides a cut one. */
export function createSoundLoader(
  engine: AudioEngine,
  takes: Takes,
  yieldToScreen: YieldToScreen,
): LoadSound {
  return async (clip, timing, signal) => {
    const wav = await takes.readWav(clip.audioPath).catch(() => {
      throw new ExplainedError('The clip’s audio file is missing or cannot be read.');
    });
    const work = prepareLoop(wav, clip, takes, timing);
    const { audio, trigger } = await runInSlices(work, yieldToScreen, signal);
    return engine.createSound(audio, trigger);
  };
}
