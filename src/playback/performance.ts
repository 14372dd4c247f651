/** Everything that is sounding or about to, as one pure value. */
import type { LoadedClip } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';

import {
  auditionEndFrame,
  auditionPassages,
  pruneAuditions,
  startAuditions,
  type Audition,
} from './auditions';
import type { Bar } from './barClock';
import { neededClips, type Material } from './barPlan';
import { passageOf, type Passage } from './deck';
import { SILENT, type Launcher } from './launcher';
import { recordBar, type Recording } from './recording';
import {
  barsOf,
  cue,
  heardBar,
  launcherOf,
  revise,
  startIfReady,
  STOPPED,
  turnBar,
  type LauncherChange,
  type Transport,
} from './transport';
import { startVariation, variationPassages, type Variation } from './variation';

export interface Performance {
  transport: Transport;
  auditions: readonly Audition[];
  variation: Variation | null;
  recording: Recording | null;
  /** The clips that Play brings back. */
  lastSet: Launcher['clipIds'];
  playheadBar: number;
}

export const NOTHING_PLAYED: Performance = {
  transport: STOPPED,
  auditions: [],
  variation: null,
  recording: null,
  lastSet: SILENT.clipIds,
  playheadBar: 0,
};

/** Notes a bar that has been played, in whole or in part. */
function afterBar(performance: Performance, bar: Bar): Performance {
  const { recording, lastSet } = performance;
  return {
    ...performance,
    recording: recording && recordBar(recording, bar),
    lastSet: bar.launcher.songBar === null ? bar.launcher.clipIds : lastSet,
  };
}

/** Steps over every bar line up to `frame`, however many went by while JavaScript was paused. */
export function catchUp(before: Performance, frame: number, material: Material): Performance {
  let performance = before;
  while (performance.transport.phase === 'rolling') {
    const transport = turnBar(performance.transport, frame, material);
    if (!transport) break;
    performance = { ...afterBar(performance, performance.transport.current), transport };
  }
  return performance;
}

/** Changes what a running transport plays. A stopped one stays as it is. */
export function request(
  performance: Performance,
  change: LauncherChange,
  material: Material,
): Performance {
  return { ...performance, transport: revise(performance.transport, change, material) };
}

/** A request that starts a stopped transport. Auditions end then, as they are not in its time. */
export function launch(
  performance: Performance,
  change: LauncherChange,
  material: Material,
): Performance {
  if (performance.transport.phase !== 'stopped') return request(performance, change, material);
  const recording = performance.recording && { ...performance.recording, nextBar: 0 };
  const cued = { ...performance, transport: cue(material.document), auditions: [], recording };
  return request(cued, change, material);
}

export function stopTransport(performance: Performance, frame: number): Performance {
  const bar = heardBar(performance.transport, frame);
  const playheadBar = bar?.launcher.songBar ?? performance.playheadBar;
  return { ...(bar ? afterBar(performance, bar) : performance), transport: STOPPED, playheadBar };
}

/** Starts whatever was only waiting for its sound, and drops the auditions that are over. */
export function startWhatIsReady(
  performance: Performance,
  frame: number,
  material: Material,
): Performance {
  const transport = startIfReady(performance.transport, frame, material);
  const waiting = pruneAuditions(performance.auditions, transport, frame, material);
  return {
    ...performance,
    transport,
    auditions: startAuditions(waiting, transport, frame, material),
    variation: performance.variation && startVariation(performance.variation, frame, material),
  };
}

export function isAtRest({ transport, auditions, variation }: Performance): boolean {
  return transport.phase === 'stopped' && auditions.length === 0 && variation === null;
}

export function clipsToLoad(performance: Performance, document: ProjectDocument): LoadedClip[] {
  const { transport, auditions, variation } = performance;
  return [
    ...neededClips(launcherOf(transport), document),
    ...(variation ? [variation.wanted] : []),
    ...auditions.map(({ clip }) => clip),
  ];
}

/**
 * What is still to be heard, in order of time. The last planned bar has no end, so that its clips
 * loop on by themselves if JavaScript is paused.
 */
export function passagesOf(performance: Performance, frame: number, material: Material): Passage[] {
  const { transport, auditions, variation } = performance;
  const launched = barsOf(transport)
    .filter(({ endFrame }) => endFrame > frame)
    .flatMap((bar) => bar.parts.map((part) => passageOf(part, bar)));
  const horizonFrame = transport.phase === 'rolling' ? transport.next?.endFrame : undefined;
  const openEnded = (passage: Passage): Passage =>
    passage.endFrame === horizonFrame ? { ...passage, endFrame: Infinity } : passage;
  return [...launched.map(openEnded), ...auditionPassages(auditions, transport)]
    .filter(({ clip }) => clip.col !== variation?.heard?.clip.col)
    .concat(variationPassages(variation, transport, material).map(openEnded))
    .sort((first, second) => first.place.frame - second.place.frame);
}

/** The next frame at which something changes by itself. */
export function nextChangeFrame({ transport, auditions }: Performance, frame: number): number {
  return Math.min(
    heardBar(transport, frame)?.endFrame ?? Infinity,
    ...auditions.map((audition) => auditionEndFrame(audition, transport)),
  );
}
