/** Turns the launcher's clip ids into the sounds of one bar. Pure: sounds are only looked up. */
import type { Sound } from '@/src/audio/audioEngine';
import type { Timing } from '@/src/music/time';
import { clipById, isLoaded, playedBars, timingOf, type LoadedClip } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';

import { crossBarLine, keepClips, wantedClipIds, type BarLine, type Launcher } from './launcher';
import { blocksAhead, blocksInBar, elapsedBarsInBlock, songBarAfter } from './songPlan';

/** How far ahead of the song its clips are loaded. */
const SONG_LOOKAHEAD_BARS = 5;

/** The project as it is now, and which of its clips are ready to play. */
export interface Material {
  document: ProjectDocument;
  soundOf(clip: LoadedClip, timing: Timing): Sound | undefined;
}

interface Cue {
  clip: LoadedClip;
  /** How long the clip has been looping when the bar starts. */
  elapsedBars: number;
}

/** What one column plays in a bar. The sound may be older than the clip's latest edit. */
export interface Part extends Cue {
  sound: Sound;
  loopBars: number;
}

export interface BarPlan {
  launcher: Launcher;
  timing: Timing;
  parts: Part[];
}

export function playableClips(
  document: ProjectDocument,
  clipIds: readonly (string | null)[],
): LoadedClip[] {
  return clipIds.map((id) => (id === null ? undefined : clipById(document, id))).filter(isLoaded);
}

function songCues(document: ProjectDocument, songBar: number): Cue[] {
  return blocksInBar(document, songBar).flatMap((block) => {
    const clip = clipById(document, block.clipId);
    return isLoaded(clip) ? { clip, elapsedBars: elapsedBarsInBlock(block, songBar) } : [];
  });
}

function cuesOf({ songBar, clipIds, phraseBar }: Launcher, document: ProjectDocument): Cue[] {
  if (songBar !== null) return songCues(document, songBar);
  return playableClips(document, clipIds).map((clip) => ({ clip, elapsedBars: phraseBar }));
}

/** The cue with its clip's latest edit, if that is ready. */
export function freshPart(cue: Cue, timing: Timing, { soundOf }: Material): Part | undefined {
  const sound = soundOf(cue.clip, timing);
  return sound && { ...cue, sound, loopBars: playedBars(cue.clip) };
}

/** The cue with the sound that its clip has in this plan. */
function heldPart(cue: Cue, { parts }: BarPlan): Part | undefined {
  const held = parts.find(({ clip }) => clip.id === cue.clip.id);
  return held && { ...held, ...cue };
}

export function barLineAt(timing: Timing, { document, soundOf }: Material): BarLine {
  const isReady = (clip: LoadedClip): boolean => soundOf(clip, timing) !== undefined;
  return {
    isClipReady: (clipId) => playableClips(document, [clipId]).every(isReady),
    isSongReady: (songBar) => songCues(document, songBar).every(({ clip }) => isReady(clip)),
    songBarAfter: (songBar) => songBarAfter(document, songBar),
  };
}

/** Brings a bar that is under way up to date. Its clips keep their sounds until the bar line. */
export function revisePlan(plan: BarPlan, changed: Launcher, material: Material): BarPlan {
  const { document } = material;
  const launcher = keepClips(changed, (clipId) => isLoaded(clipById(document, clipId)));
  const parts = cuesOf(launcher, document).flatMap(
    (cue) => heldPart(cue, plan) ?? freshPart(cue, plan.timing, material) ?? [],
  );
  return { launcher, timing: plan.timing, parts };
}

function planAtTempo(before: BarPlan, timing: Timing, material: Material): BarPlan | null {
  const launcher = crossBarLine(before.launcher, barLineAt(timing, material));
  if (!launcher) return null;
  const canHold = timing.bpm === before.timing.bpm;
  const parts = cuesOf(launcher, material.document).flatMap(
    (cue) => freshPart(cue, timing, material) ?? (canHold ? heldPart(cue, before) : null) ?? [],
  );
  return { launcher, timing, parts };
}

/** The bar after this one, or null at the song's end. A new tempo waits for every clip in it. */
export function planNextBar(before: BarPlan, material: Material): BarPlan | null {
  const { document } = material;
  const plan = planAtTempo(before, timingOf(document.project), material);
  if (!plan || plan.timing.bpm === before.timing.bpm) return plan;
  const isWhole = plan.parts.length === cuesOf(plan.launcher, document).length;
  return isWhole ? plan : planAtTempo(before, before.timing, material);
}

/** The clips that are sounding or soon will be, most urgent first. */
export function neededClips(launcher: Launcher, document: ProjectDocument): LoadedClip[] {
  const songBar = launcher.songBar ?? launcher.requestedSongBar;
  const inSong = blocksAhead(document, songBar, SONG_LOOKAHEAD_BARS).map(({ clipId }) => clipId);
  const clipIds = new Set([...wantedClipIds(launcher), ...launcher.clipIds, ...inSong]);
  return playableClips(document, [...clipIds]);
}
