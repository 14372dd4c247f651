import type { AudioEngine, Meters } from '@/src/audio/audioEngine';
import type { Notices } from '@/src/notices/notices';
import type { ProjectStore } from '@/src/project/projectStore';
import type { LoadedClip } from '@/src/project/queries';
import type { ArrangementBlock } from '@/src/project/records';
import type { Takes } from '@/src/storage/takes';
import type { ReadonlyStore } from '@/src/work/stores';
import type { YieldToScreen } from '@/src/work/work';

import type { PlaybackState } from './playbackState';

export type RecordedBlock = Omit<ArrangementBlock, 'id' | 'projectId'>;

export interface TransportPosition {
  /** Bars since the transport started, from 0. */
  bar: number;
  /** The felt beat of the bar, from 0. */
  beat: number;
  /** From 0 to 1. */
  barProgress: number;
}

/** The sound of one open project. It follows the project's edits by itself. */
export interface Playback {
  store: ReadonlyStore<PlaybackState>;
  meters: Meters;

  /** Starts the transport with the clips that were playing when it stopped. */
  play(): void;
  /** Stops everything at once, and ends a recording. */
  stop(): void;
  /**
   * A tap on a loaded pad: launches it, stops it, or takes back what it is waiting for. The
   * function returned undoes the tap, even after it has taken effect.
   */
  toggleClip(clipId: string): () => void;
  launchScene(row: number): void;
  stopColumn(col: number): void;
  stopAll(): void;
  /** Gets clips ready on touch-down, so that they can start on release. */
  preload(clips: readonly LoadedClip[]): void;

  /** Plays a fresh clip once, unless its column, another row or the song is playing. */
  audition(clipId: string): void;
  /** Loops a clip that need not be in the project, in place of its column's clip. Null ends it. */
  auditionVariation(variation: LoadedClip | null): void;

  /** Plays the arrangement from the playhead: at once, or on the bar if the grid is playing. */
  playSong(): void;
  /** Moves the playhead to the nearest whole bar. A playing song jumps there at once. */
  seek(bar: number): void;
  setRecording(isOn: boolean): void;

  /** Null while stopped. This and the two below are cheap enough to call on every frame. */
  position(): TransportPosition | null;
  /** How far through its loop a clip or variation is, from 0 to 1, or null if it is not heard. */
  clipProgress(clipId: string): number | null;
  /** The playhead in bars from 0, with a fraction while the song plays. */
  songPosition(): number;

  dispose(): void;
}

export interface PlaybackOptions {
  audio: AudioEngine;
  project: ProjectStore;
  takes: Takes;
  notices: Notices;
  yieldToScreen: YieldToScreen;
  /** Takes a finished recording, whose first block starts at bar 0. */
  onRecorded(blocks: RecordedBlock[]): void;
}
