import { createStore } from 'zustand/vanilla';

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
import { subscribeToAll, type ReadonlyStore } from '@/src/work/stores';
import type { YieldToScreen } from '@/src/work/work';

import type { Material } from './barPlan';
import { createDeck, type Passage } from './deck';
import { audition, auditionVariation, carryOn, stop, type Intent } from './intents';
import { likelyClips } from './likelyClips';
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
import { describePerformance, reuseUnchanged, type PlaybackState } from './playbackState';
import { finishedBlocks } from './recording';
import { createSoundCache } from './soundCache';
import { launcherOf, type Transport } from './transport';

const FRAMES_PER_MS = SAMPLE_RATE_HZ / 1000;
/** The audio clock moves in steps, so a timer can find it just short of its mark and wait again. */
const SHORTEST_WAIT_MS = 4;

export interface ConductorOptions {
  audio: AudioEngine;
  project: ProjectStore;
  takes: Takes;
  notices: Notices;
  isInForeground: ReadonlyStore<boolean>;
  yieldToScreen: YieldToScreen;
  /** Takes a finished recording, whose first block starts at bar 0. */
  onRecorded(blocks: RecordedBlock[]): void;
}

/** Holds the performance, and keeps the engine, the loaded sounds and the store in step with it. */
interface Conductor {
  store: ReadonlyStore<PlaybackState>;
  transport(): Transport;
  perform(intent: Intent): void;
  audition(fresh: LoadedClip | Promise<LoadedClip | null>): Promise<void>;
  preload(clips: readonly LoadedClip[]): void;
  clipProgress(clipId: string): number | null;
  dispose(): void;
}

/** What an intent would lead to at one reading of the clock. */
interface Rehearsal {
  frame: number;
  outcome: Performance;
  passagesByCol: Passage[][];
}

export function createConductor(options: ConductorOptions): Conductor {
  const { audio, project, takes, notices, isInForeground, yieldToScreen, onRecorded } = options;
  let performance = NOTHING_PLAYED;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cutOffCount = 0;
  let isResuming = false;
  let isDisposed = false;

  const store = createStore(() => describePerformance(performance, 0));
  const decks = Array.from({ length: GRID_COLUMNS }, (_, col) => createDeck(col));
  const cache = createSoundCache({
    load: createSoundLoader(audio, takes, yieldToScreen),
    onLoaded: () => perform(carryOn),
    onFailed: failTake,
  });
  const subscriptions = [
    audio.onInterrupted(cutOff),
    subscribeToAll([isInForeground, store], restInBackground),
    takes.details.subscribe((details, before) => {
      Object.keys(before)
        .filter((audioPath) => !details[audioPath])
        .forEach(cache.forget);
    }),
  ];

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
    cutOffCount += 1;
    decks.forEach((deck) => deck.releaseAll());
    perform(stop);
  }

  /** Only the transport plays on there. Android pauses timers, so the engine would never rest. */
  function restInBackground(): void {
    if (isInForeground.getState() || store.getState().isRunning) return;
    cutOff();
    audio.giveOutputBack();
  }

  async function resumeEngine(): Promise<void> {
    isResuming = true;
    try {
      await audio.resume();
    } catch (error) {
      cutOff();
      notices.show({ tone: 'problem', message: `Sound could not start. ${explain(error)}` });
    }
    isResuming = false;
    perform(carryOn);
  }

  function rehearse(intent: Intent, material: Material): Rehearsal {
    const frame = audio.currentFrame();
    performance = catchUp(performance, frame, material);
    const outcome = startWhatIsReady(intent(performance, material, frame), frame, material);
    const passagesByCol: Passage[][] = decks.map(() => []);
    passagesOf(outcome, frame, material).forEach((passage) =>
      passagesByCol[passage.clip.col].push(passage),
    );
    return { frame, outcome, passagesByCol };
  }

  /** Making voices takes time, so they are made first and the clock is read again afterward. */
  function sound(intent: Intent, material: Material): void {
    const first = rehearse(intent, material);
    const made = decks.map((deck, col) => deck.prepare(first.passagesByCol[col], first.frame));
    const { frame, outcome, passagesByCol } = made.includes(true)
      ? rehearse(intent, material)
      : first;
    performance = outcome;
    decks.forEach((deck, col) => deck.follow(passagesByCol[col], frame));
    waitForNextChange();
  }

  function waitForEngine(intent: Intent, material: Material): void {
    const frame = audio.currentFrame();
    performance = intent(catchUp(performance, frame, material), material, frame);
    if (isAtRest(performance)) decks.forEach((deck) => deck.releaseAll());
    else if (!isResuming) void resumeEngine();
  }

  function waitForNextChange(): void {
    const frame = audio.currentFrame();
    const endFrames = decks.map((deck) => deck.nextEndFrame());
    const waitFrames = Math.min(nextChangeFrame(performance, frame), ...endFrames) - frame;
    if (waitFrames === Infinity) return;
    const waitMs = Math.max(SHORTEST_WAIT_MS, Math.ceil(waitFrames / FRAMES_PER_MS));
    timer = setTimeout(() => perform(carryOn), waitMs);
  }

  function perform(intent: Intent): void {
    if (isDisposed) return;
    const document = project.getState();
    const material = { document, soundOf: cache.get };
    clearTimeout(timer);
    if (audio.isRunning()) sound(intent, material);
    else waitForEngine(intent, material);
    audio.setIdle(isAtRest(performance));
    const likely = likelyClips(launcherOf(performance.transport), document);
    cache.need(clipsToLoad(performance, document), timingOf(document.project), likely);

    const finished = performance.recording?.isFinished ? performance.recording : null;
    if (finished) performance = { ...performance, recording: null };
    const state = describePerformance(performance, audio.currentFrame());
    store.setState((shown) => reuseUnchanged(state, shown), true);
    if (finished?.blocks.length) onRecorded(finishedBlocks(finished));
  }

  return {
    store,
    perform,
    transport: () => performance.transport,
    async audition(fresh) {
      const countWhenAsked = cutOffCount;
      const clip = await fresh;
      if (clip && cutOffCount === countWhenAsked) perform(audition(clip.id));
    },
    preload: (clips) => cache.preload(clips, timingOf(project.getState().project)),
    clipProgress(clipId) {
      const frame = audio.currentFrame();
      return decks.reduce<number | null>(
        (found, deck) => found ?? deck.progressOf(clipId, frame),
        null,
      );
    },
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cutOff();
      isDisposed = true;
      cache.clear();
    },
  };
}
