import type { Meters } from '@/src/audio/audioEngine';
import { mixOf } from '@/src/audio/mixRules';
import type { LoadedClip } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';
import type { ReadonlyStore } from '@/src/work/stores';

import { positionInBar, progressInBar, type TransportPosition } from './barClock';
import { createConductor, type ConductorOptions } from './conductor';
import * as intents from './intents';
import type { PlaybackState } from './playbackState';
import { heardBar } from './transport';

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

  /**
   * Plays a fresh clip once, as soon as it is made. It stays silent if its column, another row or
   * the song is playing by then, or if a call or lost headphones have come in between.
   */
  audition(fresh: LoadedClip | Promise<LoadedClip | null>): Promise<void>;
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

function changesMix(document: ProjectDocument, before: ProjectDocument): boolean {
  return (
    document.columns !== before.columns ||
    document.project.masterGainDb !== before.project.masterGainDb
  );
}

function changesPlan(document: ProjectDocument, before: ProjectDocument): boolean {
  return (
    document.clips !== before.clips ||
    document.blocks !== before.blocks ||
    document.project.bpm !== before.project.bpm ||
    document.project.loopRegion !== before.project.loopRegion
  );
}

export function createPlayback(options: ConductorOptions): Playback {
  const { audio, project } = options;
  const conductor = createConductor(options);
  const { perform } = conductor;

  audio.setMix(mixOf(project.getState()));
  const stopFollowing = project.subscribe((document, before) => {
    if (changesMix(document, before)) audio.setMix(mixOf(document));
    if (changesPlan(document, before)) perform(intents.carryOn);
  });

  return {
    store: conductor.store,
    meters: audio.meters,
    audition: conductor.audition,
    preload: conductor.preload,
    clipProgress: conductor.clipProgress,

    play: () => perform(intents.play),
    stop: () => perform(intents.stop),
    toggleClip(clipId) {
      const untapped = conductor.transport();
      perform(intents.toggleClip(clipId));
      return () => perform(intents.undoToggle(clipId, untapped));
    },
    launchScene: (row) => perform(intents.launchScene(row)),
    stopColumn: (col) => perform(intents.stopColumn(col)),
    stopAll: () => perform(intents.stopAll),
    auditionVariation: (variation) => perform(intents.auditionVariation(variation)),
    playSong: () => perform(intents.playSong),
    seek: (bar) => perform(intents.seek(bar)),
    setRecording: (isOn) => perform(isOn ? intents.startRecording : intents.endRecording),

    position() {
      const frame = audio.currentFrame();
      const bar = heardBar(conductor.transport(), frame);
      return bar && positionInBar(bar, frame);
    },
    songPosition() {
      const frame = audio.currentFrame();
      const bar = heardBar(conductor.transport(), frame);
      if (!bar || bar.launcher.songBar === null) return conductor.store.getState().playheadBar;
      return bar.launcher.songBar + progressInBar(bar, frame);
    },

    dispose() {
      stopFollowing();
      conductor.dispose();
    },
  };
}
