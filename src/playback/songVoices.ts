import { entryByCrossfade, entryFromSilence, type VoiceSpan } from '@/src/audio/edgeFades';
import { barsToFrames } from '@/src/music/time';
import { loadedClips, playedBars, timingOf, type LoadedClip } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';

import { isInPhase, placeInLoop } from './loopPhase';
import { elapsedBarsInBlock } from './songPlan';

/** A clip's baked loop, played in the clip's column. Frame 0 is the start of the range. */
export interface SongVoice extends VoiceSpan {
  clip: LoadedClip;
}

/**
 * The voices that playing a range of the song gives, by column and then by time. Two voices of a
 * column overlap only while one fades into the other.
 */
export function songVoices(
  document: ProjectDocument,
  startBar: number,
  endBar: number,
): SongVoice[] {
  const timing = timingOf(document.project);
  const clips = new Map(loadedClips(document).map((clip) => [clip.id, clip]));
  const frameOf = (bar: number): number => barsToFrames(bar - startBar, timing);
  const voices: SongVoice[] = [];

  function addBar(clip: LoadedClip, bar: number, elapsedBars: number): void {
    const place = placeInLoop(frameOf(bar), elapsedBars, playedBars(clip), timing);
    const last = voices.at(-1);
    const followsLast = last?.clip.col === clip.col && last.endFrame === place.frame;
    if (followsLast && last.clip === clip && isInPhase(last, place)) {
      last.endFrame = frameOf(bar + 1);
    } else {
      const entry = followsLast ? entryByCrossfade(place) : entryFromSilence(place);
      voices.push({ ...entry, clip, endFrame: frameOf(bar + 1) });
    }
  }

  const blocks = [...document.blocks].sort(
    (first, second) => first.col - second.col || first.startBar - second.startBar,
  );
  for (const block of blocks) {
    const clip = clips.get(block.clipId);
    if (!clip) continue;
    const blockEndBar = Math.min(endBar, block.startBar + block.lengthBars);
    for (let bar = Math.max(startBar, block.startBar); bar < blockEndBar; bar += 1) {
      addBar(clip, bar, elapsedBarsInBlock(block, bar));
    }
  }
  return voices;
}
