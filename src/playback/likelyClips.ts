import { bakedFrames } from '@/src/audio/bakeClip';
import { DRUMS_COL } from '@/src/audio/mixRules';
import type { Timing } from '@/src/music/time';
import { loadedClips, timingOf, type LoadedClip } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';

import { playableClips } from './barPlan';
import { wantedClipIds, type Launcher } from './launcher';
import { CACHE_BUDGET_BYTES } from './soundCache';

/** The rest of the cache is for what is being touched and what has just been played. */
const LIKELY_BUDGET_BYTES = 0.75 * CACHE_BUDGET_BYTES;

/** In the Drums column a sound has its duck envelope as a third channel. */
function soundBytes(clip: LoadedClip, timing: Timing): number {
  const channels = clip.col === DRUMS_COL ? 3 : 2;
  return channels * bakedFrames(clip, timing) * Float32Array.BYTES_PER_ELEMENT;
}

/**
 * The clips that a performer is likely to launch next: those in the rows nearest to the playing
 * ones, lower rows first. Scenes are launched on the last beat, too late to load a row for the bar.
 */
export function likelyClips(launcher: Launcher, document: ProjectDocument): LoadedClip[] {
  const playing = playableClips(document, wantedClipIds(launcher));
  if (playing.length === 0) return [];
  const rowsAway = document.scenes.map((_, row) =>
    Math.min(...playing.map((clip) => Math.abs(clip.row - row))),
  );
  const nearestFirst = loadedClips(document)
    .filter((clip) => !playing.includes(clip))
    .sort((first, second) => rowsAway[first.row] - rowsAway[second.row] || second.row - first.row);

  const timing = timingOf(document.project);
  const likely: LoadedClip[] = [];
  let bytes = 0;
  for (const clip of nearestFirst) {
    bytes += soundBytes(clip, timing);
    if (bytes > LIKELY_BUDGET_BYTES) break;
    likely.push(clip);
  }
  return likely;
}
