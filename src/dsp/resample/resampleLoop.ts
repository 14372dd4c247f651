import type { Work } from '@/src/work/work';

import type { StereoAudio } from '../stereoAudio';
import { slowDown } from './slowDown';
import { speedUp } from './speedUp';

/**
 * Plays a loop faster or slower, like tape, so that one pass lasts exactly `frames`. The filters
 * read across the seam, so the seam stays as smooth as it was.
 */
export function* resampleLoop(loop: StereoAudio, frames: number): Work<StereoAudio> {
  const loopFrames = loop.left.length;
  if (frames === loopFrames) return loop;
  return yield* (frames < loopFrames ? speedUp : slowDown)(loop, frames);
}
