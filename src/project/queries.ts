import type { Key } from '@/src/music/key';
import type { Meter } from '@/src/music/meter';
import type { Timing } from '@/src/music/time';

import type { Clip, Project, ProjectDocument } from './records';

export interface Pad {
  row: number;
  col: number;
}

/** A clip that has a take to play. */
export type LoadedClip = Clip & { state: 'loaded'; audioPath: string };

export function isLoaded(clip: Clip | undefined): clip is LoadedClip {
  return clip?.state === 'loaded' && clip.audioPath !== null;
}

export function isSamePad(first: Pad, second: Pad): boolean {
  return first.row === second.row && first.col === second.col;
}

/** The clip that a pad shows. A pre-generated clip stays hidden. */
export function clipAt({ clips }: ProjectDocument, pad: Pad): Clip | undefined {
  return clips.find((clip) => isSamePad(clip, pad) && !clip.isPregenerated);
}

export function clipById({ clips }: ProjectDocument, clipId: string): Clip | undefined {
  return clips.find((clip) => clip.id === clipId);
}

/** Every clip that the user can see and play. */
export function loadedClips({ clips }: ProjectDocument): LoadedClip[] {
  return clips.filter(isLoaded).filter((clip) => !clip.isPregenerated);
}

export function loadedClipsInRow(document: ProjectDocument, row: number): LoadedClip[] {
  return loadedClips(document)
    .filter((clip) => clip.row === row)
    .sort((first, second) => first.col - second.col);
}

/** A clip's length as it plays. Four bars at 1.5× are 2⅔, and are never rounded. */
export function playedBars({ bars, stretch }: Pick<Clip, 'bars' | 'stretch'>): number {
  return bars / stretch;
}

export function keyOf({ keyRoot, keyMode }: Pick<Project, 'keyRoot' | 'keyMode'>): Key {
  return { root: keyRoot, mode: keyMode };
}

export function meterOf({ timeSigNum, timeSigDen }: Project): Meter {
  return `${timeSigNum}/${timeSigDen}` as Meter;
}

export function timingOf(project: Project): Timing {
  return { bpm: project.bpm, meter: meterOf(project) };
}
