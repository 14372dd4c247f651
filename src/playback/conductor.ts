import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AudioEngine } from '@/src/audio/audioEngine';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import { explain } from '@/src/notices/explain';
import type { Notices } from '@/src/notices/notices';
import { changeClip } from '@/src/project/edits';
import { GRID_COLUMNS } from '@/src/project/limits';
import type { ProjectStore } from '@/src/project/projectStore';
import { isLoaded, timingOf, type LoadedClip } from '@/src/project/queries';
import type { RecordedBlock } from '@/src/project/song/songEditor';
import type { Takes } from '@/src/storage/takes';
import type { ReadonlyStore } from '@/src/work/stores';
import type { YieldToScreen } from '@/src/work/work';

import type { Material } from './barPlan';
import { createDeck } from './deck';
import { auditionVariation, carryOn, stop, type Intent } from './intents';
import { createSoundLoader } from './loadSound';
import {
  catchUp,
  clipsToLoad,
  isAtRest,
  nextChangeFrame,
  NOTHING_PLAYED,
  passagesOf,
  startWhatIsReady,
  type Performance,
} from './performance';
import { describePerformance, type PlaybackState } from './playbackState';
import { finishedBlocks } from './recording';
import { createSoundCache } from './soundCache';
import { dueParts, type Transport } from './transport';

const FRAMES_PER_MS = SAMPLE_RATE_HZ / 1000;
/** The audio clock moves in steps, so a timer can find it just short of its mark and wait again. */
const SHORTEST_WAIT_MS = 4;

export interface ConductorOptions {
  audio: AudioEngine;
  project: ProjectStore;
  takes: Takes;
  notices: Notices;
  yieldToScreen: YieldToScreen;
  /** Takes a finished recording, whose first block starts at bar 0. */
  onRecorded(blocks: RecordedBlock[]): void;
}

/** Holds the performance, and keeps the engine, the loaded sounds and the store in step with it. */
interface Conductor {
  store: ReadonlyStore<PlaybackState>;
  transport(): Transport;
  perform(intent: Intent): void;
  preload(clips: readonly LoadedClip[]): void;
  clipProgress(clipId: string): number | null;
  dispose(): void;
}

export function createConductor(options: ConductorOptions): Conductor {
  const { audio, project, takes, notices, yieldToScreen, onRecorded } = options;
  let performance = NOTHING_PLAYED;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isResuming = false;
  let isDisposed = false;

  const store = createStore(() => describePerformance(performance, 0));
  const decks = Array.from({ length: GRID_COLUMNS }, (_, col) =>
    createDeck(col, () => audio.currentFrame()),
  );
  const cache = createSoundCache({
    load: createSoundLoader(audio, takes, yieldToScreen),
    onLoaded: () => perform(carryOn),
    onFailed: failTake,
  });
  const stopListening = audio.onInterrupted(cutOff);

  function failTake({ audioPath, name }: LoadedClip, error: unknown): void {
    const failed = project
      .getState()
      .clips.filter((clip) => isLoaded(clip) && clip.audioPath === audioPath);
    const isVariation = performance.variation?.wanted.audioPath === audioPath;
    if (failed.length === 0 && !isVariation) return;
    if (isVariation) perform(auditionVariation(null));
    for (const { id } of failed) {
      project.editInBackground(changeClip(id, { state: 'failed', error: explain(error) }));
    }
    notices.show({ tone: 'problem', message: `“${name}” cannot be played. ${explain(error)}` });
  }

  /** For when the clock has stopped or is no longer ours, and no fade could finish. */
  function cutOff(): void {
    decks.forEach((deck) => deck.releaseAll());
    perform(stop);
  }

  async function resumeEngine(): Promise<void> {
    isResuming = true;
    try {
      await audio.resume();
    } catch (error) {
      cutOff();
      notices.show({ tone: 'problem', message: `Sound could not start. ${explain(error)}` });
    }
    perform(carryOn);
    isResuming = false;
  }

  function applied(intent: Intent, material: Material): Performance {
    const frame = audio.currentFrame();
    return intent(catchUp(performance, frame, material), material, frame);
  }

  function sound(intent: Intent, material: Material): void {
    // Making voices takes time, so a dry run makes them first and the clock is read again after.
    const due = dueParts(applied(intent, material).transport, material);
    due.forEach((part) => decks[part.clip.col].prepare(part));
    performance = startWhatIsReady(applied(intent, material), audio.currentFrame(), material);

    const passages = passagesOf(performance, material);
    decks.forEach((deck, col) => deck.follow(passages.filter(({ clip }) => clip.col === col)));
  }

  function waitForNextChange(): void {
    const frame = audio.currentFrame();
    const endFrames = decks.map((deck) => deck.nextEndFrame());
    const waitFrames = Math.min(nextChangeFrame(performance, frame), ...endFrames) - frame;
    if (waitFrames === Infinity) return;
    const waitMs = Math.max(SHORTEST_WAIT_MS, Math.ceil(waitFrames / FRAMES_PER_MS));
    timer = setTimeout(() => perform(carryOn), waitMs);
  }

  /** What has not changed keeps its identity, so that nothing redraws for it. */
  function publish(): void {
    const shown = store.getState();
    const state = describePerformance(performance, audio.currentFrame());
    if (shallow(state.clips, shown.clips)) state.clips = shown.clips;
    if (shallow(state.auditionClipIds, shown.auditionClipIds)) {
      state.auditionClipIds = shown.auditionClipIds;
    }
    if (!shallow(state, shown)) store.setState(state);
  }

  function perform(intent: Intent): void {
    if (isDisposed) return;
    const document = project.getState();
    const material = { document, soundOf: cache.get };
    clearTimeout(timer);
    if (audio.isRunning()) {
      sound(intent, material);
      waitForNextChange();
    } else {
      performance = applied(intent, material);
      if (isAtRest(performance)) decks.forEach((deck) => deck.releaseAll());
      else if (!isResuming) void resumeEngine();
    }
    audio.setIdle(isAtRest(performance));
    cache.need(clipsToLoad(performance, document), timingOf(document.project));

    const finished = performance.recording?.isFinished ? performance.recording : null;
    if (finished) performance = { ...performance, recording: null };
    publish();
    if (finished?.blocks.length) onRecorded(finishedBlocks(finished));
  }

  return {
    store,
    perform,
    transport: () => performance.transport,
    preload: (clips) => cache.preload(clips, timingOf(project.getState().project)),
    clipProgress(clipId) {
      const frame = audio.currentFrame();
      return decks.reduce<number | null>(
        (found, deck) => found ?? deck.progressOf(clipId, frame),
        null,
      );
    },
    dispose() {
      stopListening();
      cutOff();
      isDisposed = true;
      cache.clear();
    },
  };
}
