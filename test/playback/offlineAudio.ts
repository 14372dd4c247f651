import type { AudioEngine } from '@/src/audio/audioEngine';
import { createLiveEngine } from '@/src/audio/liveEngine';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import { LAUNCH_MARGIN_FRAMES } from '@/src/playback/margins';
import type { ProjectChoices } from '@/src/project/newProject';
import { FakeWebAudio } from '@/test/fakes/fakeWebAudio';

import { createPlaybackRig, type PlaybackRig } from './playbackRig';
import { renderGraph } from './renderGraph';

/**
 * The app's real engine and graph, for a test that acts at chosen times and then measures the
 * output. It needs jest's fake timers. Seconds count from the first sound that the test starts, so
 * at 120 BPM in 4/4 the bar lines are at 0, 2, 4 and so on.
 */
interface OfflineAudio {
  engine: AudioEngine;
  web: FakeWebAudio;
  msUntil(seconds: number): number;
  playUntil(seconds: number): Promise<void>;
  /** Lets time pass with no timer firing, as when Android pauses JavaScript in the background. */
  stallUntil(seconds: number): void;
  /** As a phone call does. */
  interrupt(): void;
  /** The output between two times, by default all that has been played. */
  render(fromSeconds?: number, toSeconds?: number): Promise<StereoAudio>;
}

function frameAt(seconds: number): number {
  return LAUNCH_MARGIN_FRAMES + Math.round(seconds * SAMPLE_RATE_HZ);
}

export function createOfflineAudio(): OfflineAudio {
  const web = new FakeWebAudio();
  let onLost: (() => void) | undefined;
  const engine = createLiveEngine(() => web, {
    async begin(listener) {
      onLost = listener;
    },
    async end() {
      onLost = undefined;
    },
  });
  const msUntil = (seconds: number): number =>
    Math.round(((frameAt(seconds) - web.currentFrame) * 1000) / SAMPLE_RATE_HZ);

  return {
    engine,
    web,
    msUntil,
    async playUntil(seconds) {
      await jest.advanceTimersByTimeAsync(0);
      await jest.advanceTimersByTimeAsync(msUntil(seconds));
    },
    stallUntil: (seconds) => jest.setSystemTime(Date.now() + msUntil(seconds)),
    interrupt: () => onLost?.(),
    render: (fromSeconds = 0, toSeconds) =>
      renderGraph(
        web,
        frameAt(fromSeconds),
        toSeconds === undefined ? web.currentFrame : frameAt(toSeconds),
      ),
  };
}

export type OfflineRig = OfflineAudio & PlaybackRig;

export function createOfflineRig(choices?: Partial<ProjectChoices>): OfflineRig {
  jest.useFakeTimers();
  // An earlier test's transport would otherwise keep counting bars.
  jest.clearAllTimers();
  const offline = createOfflineAudio();
  return { ...offline, ...createPlaybackRig(offline.engine, choices) };
}
