import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import { ExplainedError } from '@/src/notices/explain';
import { createTurnTaker } from '@/src/work/createTurnTaker';

import type { AudioEngine, Sound } from './audioEngine';
import { decodeTake } from './decodeTake';
import { createBuffer, createLiveGraph, type LiveGraph } from './liveGraph';
import { createMeters } from './meters';
import type { Mix } from './mixRules';
import type { LiveContext, WebAudio } from './webAudio';

/** After this much silence the output is given back, which saves the battery. */
const IDLE_MS = 45_000;
const START_POLL_MS = 5;
const START_TIMEOUT_MS = 2000;

/** The system's say over who may make sound. */
export interface AudioSession {
  /** Takes the output. `onLost` is called when a call or lost headphones take it away. */
  begin(onLost: () => void): Promise<void>;
  end(): Promise<void>;
}

/** Android's stream is still starting when `resume` resolves. */
async function startRendering(context: LiveContext): Promise<void> {
  await context.resume();
  for (let waitedMs = 0; context.state !== 'running'; waitedMs += START_POLL_MS) {
    if (waitedMs >= START_TIMEOUT_MS) throw new ExplainedError('The audio output did not respond.');
    await new Promise((resolve) => setTimeout(resolve, START_POLL_MS));
  }
}

/** The live graph, with the starting and stopping of its context. Nothing opens until it is needed. */
export function createLiveEngine(
  open: (sampleRateHz: number) => WebAudio,
  session?: AudioSession,
): AudioEngine {
  const listeners = new Set<() => void>();
  const takeTurn = createTurnTaker();
  let opened: WebAudio | undefined;
  let graph: LiveGraph | undefined;
  let mix: Mix | undefined;
  let hasOutput = false;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  const webAudio = (): WebAudio => (opened ??= open(SAMPLE_RATE_HZ));
  const isRunning = (): boolean => hasOutput && opened?.context.state === 'running';

  /** An Android stream whose headphones went while it was paused may never start again. */
  async function startNewContext(): Promise<void> {
    const dead = webAudio().context;
    opened = undefined;
    graph = undefined;
    await dead.close();
    await startRendering(webAudio().context);
  }

  async function takeOutput(): Promise<void> {
    if (!mix) throw new Error('The engine was resumed before it had a mix');
    await session?.begin(onLost);
    await startRendering(webAudio().context).catch(startNewContext);
    hasOutput = true;
    graph ??= createLiveGraph(webAudio(), mix);
    graph.setMix(mix);
  }

  /** An output that is still ours was only paused by the system, and its voices carry on. */
  function resume(): Promise<void> {
    return hasOutput ? startRendering(webAudio().context).catch(giveUp) : takeOutput();
  }

  function giveUp(error: unknown): never {
    giveOutputBack();
    throw error;
  }

  function giveOutputBack(): void {
    hasOutput = false;
    takeTurn(async () => {
      hasOutput = false;
      await opened?.context.suspend();
      await session?.end();
    }).catch(() => {
      // The system has taken the output already, and the next resume starts afresh.
    });
  }

  function onLost(): void {
    listeners.forEach((listener) => listener());
    giveOutputBack();
  }

  function createSound({ left, right }: StereoAudio, duckEnvelope: Float32Array | null): Sound {
    const clip = createBuffer(webAudio(), [left, right]);
    const envelope = duckEnvelope && createBuffer(webAudio(), [duckEnvelope]);
    return {
      frames: left.length,
      bytes: left.byteLength + right.byteLength + (duckEnvelope?.byteLength ?? 0),
      createVoice(col, gain) {
        if (!graph || !hasOutput) throw new Error('A voice was made before the engine was resumed');
        return graph.createVoice(col, gain, clip, envelope);
      },
    };
  }

  return {
    meters: createMeters(() => (hasOutput ? graph : undefined)),
    isRunning,
    createSound,
    giveOutputBack,
    decodeTake: (wav) => decodeTake(webAudio().context, wav),
    resume: () => takeTurn(resume),
    currentFrame: () => Math.round((opened?.context.currentTime ?? 0) * SAMPLE_RATE_HZ),
    setIdle(isIdle) {
      clearTimeout(idleTimer);
      if (isIdle && opened) idleTimer = setTimeout(giveOutputBack, IDLE_MS);
    },
    setMix(changed) {
      mix = changed;
      // The system pauses and restarts the output by itself when headphones are plugged in.
      if (hasOutput) graph?.setMix(mix);
    },
    onInterrupted(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
