import type { LoadedClip } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';

import type { TakeFields } from './makeTake';

/** The clip with another take. Its edits stay, and so does a name that the user gave it. */
export function withTake(clip: Clip, take: TakeFields): LoadedClip {
  const { audioPath, source, madeIn, prompt, style, bars, seed } = take;
  return {
    ...clip,
    audioPath,
    source,
    madeIn,
    prompt,
    style,
    bars,
    seed,
    name: clip.isNamedByUser ? clip.name : take.name,
    state: 'loaded',
    error: undefined,
  };
}
