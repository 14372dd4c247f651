import { shallow } from 'zustand/vanilla/shallow';

import { wantedClipIds, type Launcher, SILENT } from './launcher';
import type { Performance } from './performance';
import { recordBar } from './recording';
import { heardBar, launcherOf } from './transport';

/** `starting` and `stopping` are waiting for the bar. */
export type PlayState = 'stopped' | 'starting' | 'playing' | 'stopping';

/** Changes only when something starts, stops or is asked to: never just because time passes. */
export interface PlaybackState {
  isRunning: boolean;
  /** The grid's clips by id, leaving out those that are stopped. Read it with `playStateOf`. */
  clips: Partial<Record<string, PlayState>>;
  /** Fresh clips that are being heard once. Their pads are still stopped. */
  auditionClipIds: string[];
  /** The take of the variation that is being heard. */
  variationAudioPath: string | null;
  /** The arrangement. While it plays, the grid's pads are stopped. */
  song: PlayState;
  /** The whole bar, from 0, that the song plays from. Stopping leaves it at the bar reached. */
  playheadBar: number;
  /** Record is `armed` until the first bar in which a clip of the grid plays. */
  recording: 'off' | 'armed' | 'on';
}

export function playStateOf({ clips }: PlaybackState, clipId: string): PlayState {
  return clips[clipId] ?? 'stopped';
}

function playState(isHeard: boolean, isWanted: boolean): PlayState {
  if (isHeard) return isWanted ? 'playing' : 'stopping';
  return isWanted ? 'starting' : 'stopped';
}

function clipStates(heard: Launcher, asked: Launcher): PlaybackState['clips'] {
  const wanted = wantedClipIds(asked);
  const clipIds = [...heard.clipIds, ...wanted].filter((id) => id !== null);
  return Object.fromEntries(
    clipIds.map((id) => [id, playState(heard.clipIds.includes(id), wanted.includes(id))]),
  );
}

function isSongWanted({ songBar, requestedSongBar, requests }: Launcher): boolean {
  return requestedSongBar !== null || (songBar !== null && !requests.some(Boolean));
}

/** A performance as the screens show it at this frame. */
export function describePerformance(performance: Performance, frame: number): PlaybackState {
  const { transport, auditions, variation, recording, playheadBar } = performance;
  const bar = heardBar(transport, frame);
  const heard = bar?.launcher ?? SILENT;
  const asked = launcherOf(transport);
  const recorded = recording && bar ? recordBar(recording, bar) : recording;
  const recordingState = recorded?.blocks.length ? 'on' : 'armed';
  return {
    isRunning: transport.phase !== 'stopped',
    clips: clipStates(heard, asked),
    auditionClipIds: auditions.map(({ clip }) => clip.id),
    variationAudioPath: variation?.wanted.audioPath ?? null,
    song: playState(heard.songBar !== null, isSongWanted(asked)),
    playheadBar,
    recording: recording ? recordingState : 'off',
  };
}

/** What has not changed keeps its identity, so that nothing redraws for it. */
export function reuseUnchanged(state: PlaybackState, shown: PlaybackState): PlaybackState {
  const reuse = <Value>(fresh: Value, old: Value): Value => (shallow(fresh, old) ? old : fresh);
  const clips = reuse(state.clips, shown.clips);
  const auditionClipIds = reuse(state.auditionClipIds, shown.auditionClipIds);
  return reuse({ ...state, clips, auditionClipIds }, shown);
}
