import type { AudioEngine, Sound } from '@/src/audio/audioEngine';
import { prepareLoop } from '@/src/audio/prepareLoop';
import type { Timing } from '@/src/music/time';
import type { LoadedClip } from '@/src/project/queries';
import type { Takes } from '@/src/storage/takes';
import { runInSlices, type YieldToScreen } from '@/src/work/work';

export type LoadSound = (clip: LoadedClip, timing: Timing, signal: AbortSignal) => Promise<Sound>;

export function createSoundLoader(
  engine: AudioEngine,
  takes: Takes,
  yieldToScreen: YieldToScreen,
): LoadSound {
  return async (clip, timing, signal) => {
    const original = await takes.readAudio(clip.audioPath, engine.decodeTake);
    const work = prepareLoop(original, clip, takes, timing);
    const { audio, trigger } = await runInSlices(work, yieldToScreen, signal);
    return engine.createSound(audio, trigger);
  };
}
