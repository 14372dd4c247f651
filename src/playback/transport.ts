/** The running transport as a pure value. Whatever depends on the time takes it as an argument. */
import { timingOf } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';

import { barAfter, firstBar, type Bar } from './barClock';
import { planNextBar, revisePlan, type BarPlan, type Material } from './barPlan';
import { isWaiting, SILENT, type Launcher } from './launcher';
import { LAUNCH_MARGIN_FRAMES } from './margins';

export type LauncherChange = (launcher: Launcher) => Launcher;

interface Rolling {
  phase: 'rolling';
  /** Still heard for the moment between the last chance to launch and the bar line. */
  previous: Bar | null;
  /** The bar that it is too late to launch into. */
  current: Bar;
  /** What follows if nothing more is asked. Null at the end of the song. */
  next: Bar | null;
}

export type Transport =
  | { phase: 'stopped' }
  /** Asked to start, and waiting for its first clips and for the engine. */
  | { phase: 'cueing'; current: BarPlan }
  | Rolling;

export const STOPPED: Transport = { phase: 'stopped' };

export function cue({ project }: ProjectDocument): Transport {
  // One bar before the phrase, so that a start with no clips counts it from the top too.
  const launcher = { ...SILENT, phraseBar: -1 };
  return { phase: 'cueing', current: { launcher, timing: timingOf(project), parts: [] } };
}

export function launcherOf(transport: Transport): Launcher {
  return transport.phase === 'stopped' ? SILENT : transport.current.launcher;
}

export function barsOf(transport: Transport): Bar[] {
  if (transport.phase !== 'rolling') return [];
  return [transport.previous, transport.current, transport.next].filter((bar) => bar !== null);
}

export function heardBar(transport: Transport, frame: number): Bar | null {
  if (transport.phase !== 'rolling') return null;
  const { previous, current } = transport;
  return previous && frame < current.startFrame ? previous : current;
}

function rolling(previous: Bar | null, current: Bar, material: Material): Rolling {
  const plan = planNextBar(current, material);
  return { phase: 'rolling', previous, current, next: plan && barAfter(current, plan) };
}

/** Applies a request, and whatever has changed in the project or has finished loading. */
export function revise(
  transport: Transport,
  change: LauncherChange,
  material: Material,
): Transport {
  if (transport.phase === 'stopped') return transport;
  const plan = revisePlan(transport.current, change(transport.current.launcher), material);
  if (transport.phase === 'cueing') return { phase: 'cueing', current: plan };
  return rolling(transport.previous, { ...transport.current, ...plan }, material);
}

/** Lets a column change to its clip's latest sound without waiting for the bar line. */
export function withoutHeldSound(transport: Transport, col: number): Transport {
  if (transport.phase !== 'rolling') return transport;
  const parts = transport.current.parts.filter(({ clip }) => clip.col !== col);
  return { ...transport, current: { ...transport.current, parts } };
}

/**
 * Starts a cued transport once its clips are ready. Until the first bar is heard more clips may
 * join it, because fingers that tap together never lift together.
 */
export function startIfReady(transport: Transport, frame: number, material: Material): Transport {
  if (transport.phase === 'stopped') return transport;
  if (transport.phase === 'cueing') {
    const plan = planNextBar(transport.current, material);
    if (!plan || isWaiting(plan.launcher)) return transport;
    return rolling(null, firstBar(plan, frame + LAUNCH_MARGIN_FRAMES), material);
  }
  const { current, next } = transport;
  const isUnheard = current.index === 0 && frame < current.startFrame;
  if (!isUnheard || !isWaiting(current.launcher) || next?.launcher.songBar !== null) {
    return transport;
  }
  const joined = revisePlan(next, { ...next.launcher, phraseBar: 0 }, material);
  return rolling(null, firstBar(joined, current.startFrame), material);
}

/** The transport one bar on, or null while `frame` has not got that far. */
export function turnBar(transport: Rolling, frame: number, material: Material): Transport | null {
  const { current, next } = transport;
  if (!next) return frame >= current.endFrame ? STOPPED : null;
  return frame + LAUNCH_MARGIN_FRAMES > next.startFrame ? rolling(current, next, material) : null;
}
