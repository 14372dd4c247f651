import type { AudioEngine, Sound } from '@/src/audio/audioEngine';
import { bakeClip } from '@/src/audio/bakeClip';
import { duckEnvelope } from '@/src/audio/duckEnvelope';
import { DRUMS_COL } from '@/src/audio/mixRules';
import { decodeClipWav } from '@/src/dsp/wav';
import type { Timing } from '@/src/music/time';
import { ExplainedError } from '@/src/notices/explain';
import type { LoadedClip } from '@/src/project/queries';
import type { Takes } from '@/src/storage/takes';
import { runInSlices, type Work, type YieldToScreen } from '@/src/work/work';

export type LoadSound = (clip: LoadedClip, timing: Timing, signal: AbortSignal) => Promise<Sound>;

/** Takes are decoded here: the phone's own decoder can abort on a bad file, and hides a cut one. */
export function createSoundLoader(
  audio: AudioEngine,
  takes: Takes,
  yieldToScreen: YieldToScreen,
): LoadSound {
  function* prepare(wav: Uint8Array, clip: LoadedClip, timing: Timing): Work<Sound> {
    const details = takes.details.getState()[clip.audioPath] ?? { notes: [] };
    const baked = yield* bakeClip(yield* decodeClipWav(wav), clip, details, timing);
    return audio.createSound(baked, clip.col === DRUMS_COL ? yield* duckEnvelope(baked) : null);
  }

  return async (clip, timing, signal) => {
    const wav = await takes.readWav(clip.audioPath).catch(() => {
      throw new ExplainedError('The clip’s audio file is missing or cannot be read.');
    });
    return runInSlices(prepare(wav, clip, timing), yieldToScreen, signal);
  };
}
