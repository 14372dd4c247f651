import type { Sound, Voice } from '@/src/audio/audioEngine';
import {
  entryByCrossfade,
  entryFromSilence,
  FADE_OUT_FRAMES,
  type LoopPlace,
  type VoiceSpan,
} from '@/src/audio/edgeFades';
import { decibelsToGain } from '@/src/dsp/decibels';
import type { Timing } from '@/src/music/time';
import type { LoadedClip } from '@/src/project/queries';

import type { Part } from './barPlan';
import { isInPhase, movedTo, placeInLoop } from './loopPhase';
import { SCHEDULING_MARGIN_FRAMES } from './margins';

interface ClipSound {
  clip: LoadedClip;
  sound: Sound;
}

/** A stretch of time, from `place.frame` on, in which a column is to play one sound. */
export interface Passage extends ClipSound {
  place: LoopPlace;
  endFrame: number;
}

interface StartedVoice extends ClipSound, VoiceSpan {
  voice: Voice;
}

/** One column's voices. It is told what should be heard, and makes the fewest changes to get there. */
interface Deck {
  /** Makes the voices that `follow` is going to need, and says whether there were any. */
  prepare(passages: readonly Passage[], frame: number): boolean;
  /** Passages are in order and never overlap. Whatever they leave out fades away at once. */
  follow(passages: readonly Passage[], frame: number): void;
  /** How far through its loop a clip is, from 0 to 1, if it sounds at this frame. */
  progressOf(clipId: string, frame: number): number | null;
  /** When `follow` next has a finished voice to free. */
  nextEndFrame(): number;
  releaseAll(): void;
}

export function passageOf(
  { clip, sound, elapsedBars, loopBars }: Part,
  { startFrame, endFrame, timing }: { startFrame: number; endFrame: number; timing: Timing },
): Passage {
  return { clip, sound, endFrame, place: placeInLoop(startFrame, elapsedBars, loopBars, timing) };
}

function canPlay(voice: StartedVoice, passage: Passage): boolean {
  const isSame = voice.sound === passage.sound && voice.clip.id === passage.clip.id;
  return isSame && isInPhase(voice, passage.place);
}

/** What is left of the passages from the soonest frame that can still be scheduled. */
function remaining(passages: readonly Passage[], soonestFrame: number): Passage[] {
  return passages
    .filter(({ endFrame }) => endFrame > soonestFrame)
    .map((passage) =>
      passage.place.frame < soonestFrame
        ? { ...passage, place: movedTo(passage.place, soonestFrame) }
        : passage,
    );
}

export function createDeck(col: number): Deck {
  let started: StartedVoice[] = [];
  const prepared = new Map<Sound, { clip: LoadedClip; voice: Voice }>();

  function createVoice({ clip, sound }: ClipSound): { clip: LoadedClip; voice: Voice } {
    return { clip, voice: sound.createVoice(col, decibelsToGain(clip.gainDb)) };
  }

  function start(passage: Passage, takesOver: boolean): StartedVoice {
    const { sound, place } = passage;
    const { clip, voice } = prepared.get(sound) ?? createVoice(passage);
    prepared.delete(sound);
    const entry = takesOver ? entryByCrossfade(place) : entryFromSilence(place);
    voice.start(entry);
    const added = { ...entry, clip, sound, voice, endFrame: Infinity };
    started.push(added);
    return added;
  }

  function release(released: StartedVoice): void {
    released.voice.release();
    started = started.filter((other) => other !== released);
  }

  function releasePrepared(): void {
    prepared.forEach(({ voice }) => voice.release());
    prepared.clear();
  }

  function end(ended: StartedVoice, endFrame: number, frame: number): void {
    const hasNoTimeToSound = endFrame - FADE_OUT_FRAMES <= ended.startFrame + ended.fadeInFrames;
    if (hasNoTimeToSound || endFrame < frame) release(ended);
    else if (endFrame !== ended.endFrame) ended.voice.endAt(endFrame);
    ended.endFrame = endFrame;
  }

  function follow(passages: readonly Passage[], frame: number): void {
    const soonestFrame = frame + SCHEDULING_MARGIN_FRAMES;
    const claimedUntil = new Map<StartedVoice, number>();
    // A voice that no passage claims ends as soon as it can.
    const endOf = (voice: StartedVoice): number =>
      claimedUntil.get(voice) ??
      Math.min(voice.endFrame, Math.max(soonestFrame, voice.startFrame + voice.fadeInFrames));

    for (const passage of remaining(passages, soonestFrame)) {
      const fromFrame = passage.place.frame;
      const atHand = started.filter(
        (voice) => voice.startFrame <= fromFrame && fromFrame <= endOf(voice),
      );
      const takesOver = atHand.some(({ startFrame }) => startFrame < fromFrame);
      const claimed = atHand.find((voice) => canPlay(voice, passage)) ?? start(passage, takesOver);
      claimedUntil.set(claimed, passage.endFrame);
      const { gainDb } = passage.clip;
      if (gainDb !== claimed.clip.gainDb) claimed.voice.setGain(decibelsToGain(gainDb));
      claimed.clip = passage.clip;
    }
    started.forEach((voice) => end(voice, endOf(voice), frame));
    releasePrepared();
  }

  return {
    follow,
    prepare(passages, frame) {
      for (const passage of remaining(passages, frame + SCHEDULING_MARGIN_FRAMES)) {
        const hasVoice =
          prepared.has(passage.sound) || started.some((voice) => canPlay(voice, passage));
        if (!hasVoice) prepared.set(passage.sound, createVoice(passage));
      }
      return prepared.size > 0;
    },
    progressOf(clipId, frame) {
      const heard = started.find(
        ({ clip, startFrame, endFrame }) =>
          clip.id === clipId && startFrame <= frame && frame < endFrame,
      );
      if (!heard) return null;
      return ((heard.offsetFrames + frame - heard.startFrame) / heard.sound.frames) % 1;
    },
    nextEndFrame: () => Math.min(...started.map(({ endFrame }) => endFrame)),
    releaseAll() {
      started.forEach(release);
      releasePrepared();
    },
  };
}
