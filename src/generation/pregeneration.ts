import { addClip, changeClip, removeClip } from '@/src/project/edits';
import { drawSeed } from '@/src/project/identifiers';
import { isAwaitingTake } from '@/src/project/jobRecords';
import { newClip } from '@/src/project/newClip';
import { clipById, isSamePad, type Pad } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';
import { subscribeToAll } from '@/src/work/stores';

import { buildClipContext } from './buildClipContext';
import type { ClipJobs } from './clipJobs';
import type { GenerationNeeds } from './generationNeeds';
import type { JobQueue } from './jobQueue';
import { likelyNextPad } from './nextPad';

/** Work that nobody has asked for waits for a pause, so that it never slows a launch or a drag. */
export const QUIET_MS = 250;

const FIRST_PAD: Pad = { row: 0, col: 0 };

/** Keeps one hidden clip ready, on the pad most likely to be tapped next. */
export interface Pregeneration {
  noteUse(used: Partial<Pad>): void;
  /** Shows this pad's hidden clip, finished or not, if it has one that still fits. */
  reveal(pad: Pad): Clip | undefined;
  dispose(): void;
}

export function startPregeneration(
  { project, takes, engine, settings, isInForeground, isBatteryLow }: GenerationNeeds,
  { hasUserJobs }: JobQueue,
  clipJobs: ClipJobs,
): Pregeneration {
  let lastUsed: Pad = project.getState().clips.at(-1) ?? FIRST_PAD;
  let hidden: { clipId: string; madeFrom: string } | null = null;
  let quietTimer: ReturnType<typeof setTimeout> | undefined;

  function hiddenClip(): Clip | undefined {
    return hidden ? clipById(project.getState(), hidden.clipId) : undefined;
  }

  function describeInputs(clip: Clip): string {
    const context = buildClipContext(project.getState(), takes.details.getState(), {
      ...clip,
      style: project.getState().scenes[clip.row].style,
    });
    return JSON.stringify([engine.status.getState().source, context]);
  }

  function isStale(clip: Clip): boolean {
    const document = project.getState();
    const isRowAboutToChange = document.clips.some(
      (other) => other !== clip && other.row === clip.row && isAwaitingTake(document, other.id),
    );
    return isRowAboutToChange || describeInputs(clip) !== hidden?.madeFrom;
  }

  function isPaused(): boolean {
    return hasUserJobs.getState() || isBatteryLow.getState() || !isInForeground.getState();
  }

  function candidatePad(): Pad | undefined {
    const isOn = settings.store.getState().pregenerationOn;
    return isOn ? likelyNextPad(project.getState(), lastUsed) : undefined;
  }

  /** A failed clip stays too, hidden, so that the same attempt is not made over and over. */
  function isWorthKeeping(clip: Clip): boolean {
    const candidate = candidatePad();
    if (!candidate || isStale(clip)) return false;
    return isPaused() ? !isAwaitingTake(project.getState(), clip.id) : isSamePad(clip, candidate);
  }

  function drop(clip: Clip): void {
    hidden = null;
    project.editInBackground(removeClip(clip.id));
  }

  function dropIfUnwanted(): void {
    const clip = hiddenClip();
    if (clip && !isWorthKeeping(clip)) drop(clip);
  }

  function review(): void {
    dropIfUnwanted();
    const pad = candidatePad();
    if (!pad || hiddenClip() || isPaused()) return;
    const clip = { ...newClip(project.getState(), pad, drawSeed()), isPregenerated: true };
    hidden = { clipId: clip.id, madeFrom: describeInputs(clip) };
    project.editInBackground(addClip(clip));
    void clipJobs.start([clip]);
  }

  function reviewWhenQuiet(): void {
    clearTimeout(quietTimer);
    if (settings.store.getState().pregenerationOn) quietTimer = setTimeout(review, QUIET_MS);
  }

  function giveWayAtOnce(): void {
    dropIfUnwanted();
    reviewWhenQuiet();
  }

  const conditions = [hasUserJobs, isBatteryLow, isInForeground, settings.store, engine.status];
  const stopWatchingProject = project.subscribe(reviewWhenQuiet);
  const stopWatchingConditions = subscribeToAll(conditions, giveWayAtOnce);
  reviewWhenQuiet();

  return {
    noteUse({ row = lastUsed.row, col = lastUsed.col }) {
      lastUsed = { row, col };
      reviewWhenQuiet();
    },
    reveal(pad) {
      const clip = hiddenClip();
      if (!clip || !isSamePad(clip, pad)) return undefined;
      if (clip.state === 'failed' || isStale(clip)) {
        drop(clip);
        return undefined;
      }
      hidden = null;
      project.edit(changeClip(clip.id, { isPregenerated: false }));
      return clip;
    },
    dispose() {
      clearTimeout(quietTimer);
      stopWatchingProject();
      stopWatchingConditions();
    },
  };
}
