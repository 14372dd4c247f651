import type { StereoAudio } from '@/src/dsp/stereoAudio';
import type { Timing } from '@/src/music/time';
import type { LoadedClip } from '@/src/project/queries';
import type { Takes } from '@/src/storage/takes';
import type { Work } from '@/src/work/work';

import { bakeClip } from './bakeClip';
import { duckEnvelope } from './duckEnvelope';
import { DRUMS_COL } from './mixRules';

export interface ClipLoop {
  audio: StereoAudio;
  /** The sidechain's trigger, which only drums have. */
  trigger: Float32Array | null;
}

/** Turns a take into the loop that playback and export both play. */
export function* prepareLoop(
  original: StereoAudio,
  clip: LoadedClip,
  takes: Takes,
  timing: Timing,
): Work<ClipLoop> {
  const details = takes.details.getState()[clip.audioPath] ?? { notes: [] };
  const audio = yield* bakeClip(original, clip, details, timing);
  return { audio, trigger: clip.col === DRUMS_COL ? yield* duckEnvelope(audio) : null };
}
